import { startPhone } from "../jest/startPhone.js";

async function startMission(options, changes) {
	const phone = await startPhone(options);
	return { phone, steps: phone.services.steps, id: await phone.createMission(changes) };
}

test("writes both events when arriving on an accepted mission", async () => {
	const { phone, steps, id } = await startMission();

	await steps.arrive(id);

	const { events } = await phone.getMission(id);
	expect(events.map((event) => event.toStatus)).toEqual(["accepted", "en_route", "on_site"]);
});

test("creates one pickup record on a double tap", async () => {
	const { phone, steps, id } = await startMission();

	await Promise.all([steps.arrive(id), steps.arrive(id)]);

	expect((await phone.getMission(id)).documents).toHaveLength(1);
});

test("creates no second pickup record after a transfer", async () => {
	const { phone, steps, id } = await startMission();
	await steps.arrive(id);
	await phone.settle();
	phone.server.updateMission(id, { status: "accepted", assignmentVersion: 2 });
	await phone.settle();

	await steps.arrive(id);

	expect((await phone.getMission(id)).documents).toHaveLength(1);
});

test("stamps an event with the recent position", async () => {
	const { phone, steps, id } = await startMission({ position: { lat: 53.1, lng: -1.2 } });
	await phone.services.position.refresh();

	await steps.arrive(id);

	expect((await phone.getMission(id)).events.at(-1)).toMatchObject({ lat: 53.1, lng: -1.2 });
});

test("saves Arrived without coordinates when GPS never answers", async () => {
	const { phone, steps, id } = await startMission({ isGpsSilent: true });
	phone.services.position.refresh();

	await steps.arrive(id);

	expect((await phone.getMission(id)).events.at(-1)).toMatchObject({
		toStatus: "on_site",
		lat: null,
	});
});

test("navigates to the garage once the vehicle is loaded", async () => {
	const destination = {
		garageName: "Calder Motors",
		address: "Dewsbury Road",
		lat: 53.7,
		lng: -1.6,
	};
	const { phone, steps, id } = await startMission({}, { type: "tow", destination });
	await steps.arrive(id);
	await steps.startWork(id);
	await steps.loadVehicle(id);

	await steps.navigate(await phone.getMission(id));

	expect(phone.device.navigationTargets).toEqual([
		{ address: "Dewsbury Road", lat: 53.7, lng: -1.6 },
	]);
});

test("refuses a move that skips a step", async () => {
	const { steps, id } = await startMission();
	await expect(steps.startWork(id)).rejects.toMatchObject({ code: "invalid_transition" });
});

test("refuses Finish while a requirement is missing", async () => {
	const { steps, id } = await startMission();
	await steps.arrive(id);
	await steps.startWork(id);

	await expect(steps.finish(id)).rejects.toMatchObject({ code: "finish_requirements_missing" });
});

test("sorts a mission with a reported problem last", async () => {
	const { phone, steps, id: olderId } = await startMission();
	phone.device.advanceTime(1000);
	const newerId = await phone.createMission();

	await steps.reportProblem(newerId, { problem: "vehicleGone" });

	const missions = await phone.services.missions.list({ tab: "inProgress", limit: 10 });
	expect(missions.map(({ id }) => id)).toEqual([olderId, newerId]);
});
