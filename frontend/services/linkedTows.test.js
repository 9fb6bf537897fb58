import { MISSION_INPUT, startPhone } from "../jest/startPhone.js";

const GARAGE = { garageName: "Calder Motors", address: "", email: "", lat: null, lng: null };

let phone;

beforeEach(async () => {
	phone = await startPhone();
});

function createTow(repairId) {
	return phone.services.linkedTows.create(repairId, GARAGE);
}

function listCreatedTypes() {
	return phone.server.appliedOperations
		.filter(({ op }) => op === "create")
		.map(({ payload }) => payload.type);
}

test("copies the member, vehicle, pickup and diagnosis offline", async () => {
	await phone.setOnline(false);
	const repairId = await phone.createMission();
	await phone.services.missions.update(repairId, { typeData: { diagnosis: "Clutch failed" } });

	const tow = await phone.getMission(await createTow(repairId));

	const { member, vehicle, pickup } = MISSION_INPUT;
	expect(tow).toMatchObject({ type: "tow", status: "accepted", member, vehicle, pickup });
	expect(tow).toMatchObject({ repairMissionId: repairId, destination: GARAGE });
	expect(tow.notes).toBe("Not fixed on site. Diagnosis: Clutch failed");
});

test("creates one tow from two simultaneous calls", async () => {
	const repairId = await phone.createMission();

	const [firstId, secondId] = await Promise.all([createTow(repairId), createTow(repairId)]);
	await phone.settle();

	expect(secondId).toBe(firstId);
	expect(listCreatedTypes()).toEqual(["repair", "tow"]);
});

test("creates another tow after the first is cancelled", async () => {
	const repairId = await phone.createMission();
	const cancelledId = await createTow(repairId);
	await phone.settle();
	phone.server.updateMission(cancelledId, {
		status: "cancelled",
		closedAt: "2027-01-10T14:00:00Z",
	});
	await phone.settle();

	const towId = await createTow(repairId);

	expect(towId).not.toBe(cancelledId);
	expect(await phone.services.linkedTows.getTow(repairId)).toMatchObject({ id: towId });
});

test("remembers a tow that has gone to someone else", async () => {
	const repairId = await phone.createMission();
	const towId = await createTow(repairId);
	await phone.settle();
	phone.server.nextPage = { removedIds: [towId] };
	await phone.settle();

	expect(await createTow(repairId)).toBe(towId);
});

test("holds a tow back until the server has its repair", async () => {
	phone.server.decide = ({ payload }) => ({
		outcome: payload.type === "repair" ? "retry" : "applied",
	});
	await createTow(await phone.createMission());
	await phone.settle();
	expect(listCreatedTypes()).toEqual([]);

	phone.server.decide = () => ({ outcome: "applied" });
	await phone.services.sync.syncNow();

	expect(listCreatedTypes()).toEqual(["repair", "tow"]);
});

test("sends a tow again without a link that the server refused", async () => {
	const repairId = await phone.createMission();
	phone.server.decide = ({ payload }) =>
		payload.repairMissionId
			? { outcome: "rejected", code: "validation_failed", errors: [{ field: "repairMissionId" }] }
			: { outcome: "applied" };
	const towId = await createTow(repairId);
	await phone.settle();

	await phone.services.missions.update(towId, {});
	await phone.settle();

	expect(phone.server.missions.get(towId)).toMatchObject({ repairMissionId: null });
});

test("refuses a mission that is not a repair", async () => {
	const towId = await phone.createMission({ type: "tow", destination: GARAGE });

	await expect(createTow(towId)).rejects.toMatchObject({ code: "not_found" });
});
