import { getDropOffStage, getSigningLinkState } from "../domain/dropOff.js";
import { getServerInstant, scriptServer } from "../jest/dispatchSamples.js";
import {
	createDeliveredMission,
	DROP_OFF_DETAILS,
	recordDropOff,
	signThroughLink,
	updateDropOff,
} from "../jest/dropOffSamples.js";
import { startPhone } from "../jest/startPhone.js";

async function startDelivery() {
	const phone = await startPhone();
	return { phone, id: await createDeliveredMission(phone) };
}

async function startDropOff() {
	const { phone, id } = await startDelivery();
	await recordDropOff(phone, id);
	return { phone, id };
}

function listDropOffOperations(phone) {
	return phone.server.appliedOperations.filter(({ entity }) => entity === "dropOff");
}

test("keeps an offline drop-off across a restart and sends it on reconnection", async () => {
	const { phone, id } = await startDelivery();
	await phone.setOnline(false);
	await recordDropOff(phone, id);

	await phone.restart();
	expect(getDropOffStage(await phone.getMission(id))).toBe("waiting");
	await phone.setOnline(true);

	expect(listDropOffOperations(phone)).toMatchObject([{ op: "create", payload: DROP_OFF_DETAILS }]);
});

test("sends a drop-off after its photo, also when that photo was retaken offline", async () => {
	const { phone, id } = await startDelivery();
	await phone.setOnline(false);
	const replacesId = await phone.addPhoto(id, "dropOff");
	await phone.services.links.recordDropOff(id, DROP_OFF_DETAILS);
	const { uri } = await phone.device.takePicture();

	await phone.services.media.addPhoto(id, { uri, category: "dropOff" }, { replacesId });
	await phone.setOnline(true);

	const operations = phone.server.appliedOperations.filter(
		({ entity, payload }) => entity === "dropOff" || payload.category === "dropOff",
	);
	expect(operations.map(({ entity }) => entity)).toEqual(["media", "dropOff", "media"]);
});

test("records one drop-off on a double tap", async () => {
	const { phone, id } = await startDropOff();

	await phone.services.links.recordDropOff(id, DROP_OFF_DETAILS);
	await phone.settle();

	expect(listDropOffOperations(phone)).toHaveLength(1);
});

test("refuses a drop-off once the garage has signed", async () => {
	const { phone, id } = await startDelivery();
	await phone.addSignature(id, "garage");

	await expect(phone.services.links.recordDropOff(id, DROP_OFF_DETAILS)).rejects.toMatchObject({
		code: "invalid_transition",
	});
});

test("blocks Finish while the garage has not signed", async () => {
	const { phone, id } = await startDropOff();

	await expect(phone.services.steps.finish(id)).rejects.toMatchObject({
		code: "finish_requirements_missing",
	});
});

test("notifies once when the garage's signature arrives", async () => {
	const { phone, id } = await startDropOff();

	await signThroughLink(phone, id);
	await updateDropOff(phone, id, {});

	expect(phone.device.notifications).toMatchObject([
		{ title: "Calder Motors has signed", body: "You can finish the mission now.", missionId: id },
	]);
});

test("queues a refused link again to a corrected address", async () => {
	const { phone, id } = await startDropOff();
	await updateDropOff(phone, id, { delivery: { state: "failed", isRefused: true } });
	await phone.setOnline(false);

	await phone.services.links.resendSigningLink(id, "pat@example.com");

	expect(await phone.getMission(id)).toMatchObject({
		destination: { garageName: "Calder Motors", email: "pat@example.com" },
		dropOff: { sendCount: 2, delivery: { recipient: "pat@example.com", state: "queued" } },
	});
});

test("reports a link as expired from its expiry time", () => {
	const dropOff = { delivery: { state: "sent" }, linkExpiresAt: getServerInstant(60) };
	const expiryMs = Date.parse(dropOff.linkExpiresAt);

	const actual = [expiryMs - 1, expiryMs].map((nowMs) => getSigningLinkState(dropOff, nowMs));

	expect(actual).toEqual(["sent", "expired"]);
});

test("opens a mission that was stored without the drop-off properties", async () => {
	const { phone, id } = await startDelivery();
	await phone.setOnline(false);
	const expected = await phone.getMission(id);
	await phone.services.database.write((connection) =>
		connection.exec(`UPDATE missions SET summary = json_remove(summary, '$.dropOffStage'),
			record = json_remove(record, '$.dropOff'), server_record = json_remove(server_record, '$.dropOff')`),
	);

	await phone.restart();

	expect(await phone.getMission(id)).toEqual(expected);
	await recordDropOff(phone, id);
	expect(await phone.services.missions.list({ tab: "inProgress", limit: 1 })).toMatchObject([
		{ dropOffStage: "waiting" },
	]);
});

test("hands a new link to the share sheet", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const response = { status: 200, data: { url: "https://layby.example/track/TOKEN" } };
	scriptServer(phone, { responses: { [`/missions/${id}/tracking-links`]: response } });

	await phone.services.links.shareTrackingLink(id);

	expect(phone.device.sharedTexts).toMatchObject([
		{ text: expect.stringMatching(/ https:\/\/layby\.example\/track\/TOKEN$/) },
	]);
});
