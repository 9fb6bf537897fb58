import { createMissionRecord, receiveMission } from "../jest/dispatchSamples.js";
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
