import {
	ALEX,
	createMissionRecord,
	getServerInstant,
	receiveMission,
	scriptServer,
} from "../jest/dispatchSamples.js";
import { startPhone } from "../jest/startPhone.js";
import { HOUR_MS, SECOND_MS } from "../utils/time.js";

const NEW_MISSION = createMissionRecord({ status: "assigned", assigneeId: ALEX.id });

async function setAvailability(phone, availability) {
	scriptServer(phone, { user: { availability } });
	await phone.services.availability.set(availability);
	await phone.settle();
}

function listReports({ device }) {
	return device.socketMessages.filter(({ type }) => type === "location").map(({ data }) => data);
}

describe("tracking", () => {
	test("reports the position with no view mounted", async () => {
		const phone = await startPhone({ position: { lat: 53.8, lng: -1.5 } });
		expect(listReports(phone)).toEqual([{ lat: 53.8, lng: -1.5, at: getServerInstant() }]);
	});

	test("sends at most one report in 15 seconds", async () => {
		const phone = await startPhone({ position: { lat: 0, lng: 0 } });
		for (const lat of [1, 2, 3, 4]) {
			phone.device.advanceTime(5 * SECOND_MS);
			phone.device.setPosition({ lat, lng: 0 });
		}
		expect(listReports(phone).map(({ lat }) => lat)).toEqual([0, 3]);
	});

	test("dates a report on the server's clock when the phone's is fast", async () => {
		const phone = await startPhone({ clockOffsetMs: 2 * HOUR_MS });
		phone.device.setPosition({ lat: 54, lng: -1 });
		await phone.settle();
		expect(listReports(phone).at(-1)).toEqual({ lat: 54, lng: -1, at: getServerInstant() });
	});

	test("sends the latest position after a reconnection", async () => {
		const phone = await startPhone();
		await phone.setOnline(false);
		phone.device.setPosition({ lat: 54, lng: -1 });
		await phone.setOnline(true);
		expect(listReports(phone).at(-1)).toMatchObject({ lat: 54, lng: -1 });
	});

	test("leaves no location subscription off duty", async () => {
		const phone = await startPhone();
		await setAvailability(phone, "off");
		expect(phone.device.isTracking()).toBe(false);
	});

	test("resumes when the user is back on duty", async () => {
		const phone = await startPhone();
		await setAvailability(phone, "off");
		await setAvailability(phone, "busy");
		expect(phone.device.isTracking()).toBe(true);
	});

	test("leaves no location subscription after sign-out", async () => {
		const phone = await startPhone();
		await phone.app.session.signOut();
		expect(phone.device.isTracking()).toBe(false);
		expect(phone.device.countLocationListeners()).toBe(0);
	});

	test("ends an earlier process's tracking when the session expired meanwhile", async () => {
		const phone = await startPhone();
		await phone.app.adapters.tokenStorage.clear();
		await phone.restart();
		expect(phone.device.isTracking()).toBe(false);
	});

	test("shows no system prompt by itself", async () => {
		const { device } = await startPhone({ permissions: { location: "undetermined" } });
		expect(device.permissionRequests).toEqual([]);
	});

	test("starts when the permission was granted in Settings", async () => {
		const phone = await startPhone({ permissions: { location: "blocked" } });
		phone.device.setPermission("location", "granted");
		phone.device.setActive(true);
		await phone.settle();
		expect(phone.device.isTracking()).toBe(true);
	});
});

describe("notifications", () => {
	test("announces a new mission once", async () => {
		const phone = await startPhone();
		await receiveMission(phone, NEW_MISSION);
		await receiveMission(phone, { ...NEW_MISSION, notes: "Behind the pub" });
		expect(phone.device.notifications).toEqual([
			{ title: "New mission", body: "On-site repair · A61 Harrogate Road", missionId: "mission-1" },
		]);
	});

	test("are dismissed on sign-out", async () => {
		const phone = await startPhone();
		await receiveMission(phone, NEW_MISSION);
		await phone.app.session.signOut();
		expect(phone.device.notifications).toEqual([]);
	});

	test("stays silent off duty", async () => {
		const phone = await startPhone();
		await setAvailability(phone, "off");
		await receiveMission(phone, NEW_MISSION);
		expect(phone.device.notifications).toEqual([]);
	});
});
