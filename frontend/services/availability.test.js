import { createMissionRecord, receiveMission } from "../jest/dispatchSamples.js";
import { createProblem } from "../jest/scriptedServer.js";
import { startPhone } from "../jest/startPhone.js";

let phone;

beforeEach(async () => {
	phone = await startPhone();
});

async function getAvailability() {
	await phone.settle();
	return phone.services.profile.get().user.availability;
}

test("becomes busy on creating a mission offline", async () => {
	await phone.setOnline(false);
	await phone.createMission();
	expect(await getAvailability()).toBe("busy");
});

test("becomes busy on accepting a mission offline", async () => {
	const record = createMissionRecord({ status: "assigned" });
	await receiveMission(phone, record);
	await phone.setOnline(false);

	await phone.services.steps.accept(record.id);

	expect(await getAvailability()).toBe("busy");
});

test("becomes available once no mission occupies the user", async () => {
	await phone.setOnline(false);
	const finishedId = await phone.createMission();
	const abandonedId = await phone.createMission();

	await phone.completeRepair(finishedId);
	await phone.services.steps.finish(finishedId);
	expect(await getAvailability()).toBe("busy");

	await phone.services.steps.reportProblem(abandonedId, { problem: "vehicleGone" });
	expect(await getAvailability()).toBe("available");
});

test("stays off duty on creating a mission", async () => {
	await phone.setOnline(false);
	await phone.services.availability.set("off");
	await phone.createMission();
	expect(await getAvailability()).toBe("off");
});

describe("with an unsent manual change", () => {
	async function createMissionAfterChoosing(availability) {
		await phone.setOnline(false);
		await phone.services.availability.set("off");
		await phone.services.availability.set(availability);
		return phone.createMission();
	}

	test("becomes busy on creating a mission", async () => {
		await createMissionAfterChoosing("available");
		expect(await getAvailability()).toBe("busy");
	});

	test("becomes busy on accepting a mission", async () => {
		const record = createMissionRecord({ status: "assigned" });
		await receiveMission(phone, record);
		await phone.setOnline(false);
		await phone.services.availability.set("available");

		await phone.services.steps.accept(record.id);

		expect(await getAvailability()).toBe("busy");
	});

	test("stays busy after a restart", async () => {
		await createMissionAfterChoosing("available");
		await phone.restart();
		expect(await getAvailability()).toBe("busy");
	});

	test("becomes available once no mission occupies the user", async () => {
		const missionId = await createMissionAfterChoosing("busy");
		await phone.services.steps.reportProblem(missionId, { problem: "vehicleGone" });
		expect(await getAvailability()).toBe("available");
	});

	test("shows a later manual change", async () => {
		await createMissionAfterChoosing("available");
		await phone.services.availability.set("available");
		expect(await getAvailability()).toBe("available");
	});

	test("sends only the manual changes", async () => {
		await createMissionAfterChoosing("available");

		await phone.setOnline(true);

		const operations = phone.server.appliedOperations.filter(({ entity }) => entity === "user");
		expect(operations.map(({ payload }) => payload.availability)).toEqual(["off", "available"]);
	});

	test("stays busy when the push succeeds and the pull fails", async () => {
		await createMissionAfterChoosing("available");
		phone.server.intercept = ({ url }) =>
			url === "/missions" ? createProblem(503, "service_unavailable") : null;

		await phone.setOnline(true);

		expect(await getAvailability()).toBe("busy");
	});
});
