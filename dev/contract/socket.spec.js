import { once } from "node:events";
import { expect, test } from "./fixtures.js";
import { buildTransition, offerTransfer, pushOne } from "./operations.js";

function expectEvent({ messages }, type, mission) {
	return expect.poll(() => messages).toContainEqual({ type, data: { missionId: mission.id } });
}

test("refuses a socket without a valid token", async ({ openSocket }) => {
	await expect(openSocket({ token: "invalid" })).rejects.toThrow("401");
});

test("answers a ping after a malformed message", async ({ technician, openSocket }) => {
	const { socket, messages, send } = await openSocket(technician);
	socket.send("not JSON");
	send({ type: "ping" });
	await expect.poll(() => messages).toContainEqual({ type: "pong" });
});

test("sends mission:assigned to the assignee", async ({ technician, openSocket, seedMission }) => {
	const connection = await openSocket(technician);
	await expectEvent(connection, "mission:assigned", await seedMission({ status: "assigned" }));
});

test("sends mission:updated on a cancellation", async ({ company, openSocket, seedMission }) => {
	const mission = await seedMission({ status: "assigned" });
	const connection = await openSocket(company.technician);
	await company.platform.cancelMission(mission.id, "Fixed");
	await expectEvent(connection, "mission:updated", mission);
});

test("sends mission:updated to a dispatcher", async ({ company, openSocket, seedMission }) => {
	const connection = await openSocket(company.dispatcher);
	await expectEvent(connection, "mission:updated", await seedMission());
});

test("sends transfer:request to the target", async ({ company, openSocket, seedMission }) => {
	const connection = await openSocket(company.secondTechnician);
	const mission = await seedMission();
	await offerTransfer(company, mission);
	await expectEvent(connection, "transfer:request", mission);
});

test("sends transfer:expired to the target", async ({ company, openSocket, seedMission }) => {
	const connection = await openSocket(company.secondTechnician);
	const mission = await seedMission();
	await offerTransfer(company, mission);
	await pushOne(company.technician, buildTransition(mission, "en_route"));
	await expectEvent(connection, "transfer:expired", mission);
});

test("sends nothing of another technician's mission", async ({
	company,
	openSocket,
	seedMission,
}) => {
	const connection = await openSocket(company.secondTechnician);
	const hidden = await seedMission({ status: "assigned" });

	// Events arrive in order, so this one shows that the earlier mission's was never sent.
	const own = await seedMission({ status: "assigned", assignee: company.secondTechnician });
	await expectEvent(connection, "mission:assigned", own);

	expect(JSON.stringify(connection.messages)).not.toContain(hidden.id);
});

for (const [type, lat] of [
	["location", 53.81],
	["mission:event", 53.82],
]) {
	test(`stores the position of a ${type} message`, async ({ company, technician, openSocket }) => {
		const { send } = await openSocket(technician);
		send({ type, data: { lat, lng: -1.5, at: new Date().toISOString() } });

		await expect
			.poll(async () => (await company.dispatcher.api.get("/technicians")).technicians[0])
			.toMatchObject({ id: technician.id, lastLocation: { lat, lng: -1.5 } });
	});
}

test("closes a deactivated user's socket with code 1008", async ({ newCompany, openSocket }) => {
	const { socket } = await openSocket(newCompany.technician);
	const closed = once(socket, "close");

	await newCompany.admin.api.patch(`/users/${newCompany.technician.id}`, { isActive: false });

	expect((await closed)[0]).toBe(1008);
});
