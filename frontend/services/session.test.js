import { createProblem } from "../jest/scriptedServer.js";
import { startPhone } from "../jest/startPhone.js";
import { DAY_MS } from "../utils/time.js";

async function startWithPendingWork() {
	const phone = await startPhone();
	phone.server.decide = () => ({ outcome: "retry" });
	for (let index = 0; index < 3; index += 1) {
		await phone.createMission();
	}
	phone.server.decide = () => ({ outcome: "applied" });
	return phone;
}

async function expireSession(phone) {
	phone.server.intercept = () => createProblem(401, "unauthenticated");
	await phone.settle();
	phone.server.intercept = () => null;
}

test("enters offline with a valid session", async () => {
	const phone = await startPhone();
	phone.device.setOnline(false);

	await phone.restart();

	expect(phone.services.profile.get().user.displayName).toBe("alex");
});

test("does not enter with an expired token", async () => {
	const phone = await startPhone();
	phone.device.setClockOffset(31 * DAY_MS);

	await phone.restart();

	expect(phone.app.session.get()).toEqual({ status: "signedOut", hasExpired: true });
});

test("signs out on a 401", async () => {
	const phone = await startPhone();
	await expireSession(phone);
	expect(phone.app.session.get()).toEqual({ status: "signedOut", hasExpired: true });
});

test.each([
	["a 401", expireSession],
	["a sign-out", (phone) => phone.app.session.signOut()],
])("sends pending work at the next sign-in after %s", async (_name, endSession) => {
	const phone = await startWithPendingWork();
	await endSession(phone);

	await phone.signIn("alex");

	expect(phone.server.missions.size).toBe(3);
});

test("neither shows nor sends another user's pending work", async () => {
	const phone = await startWithPendingWork();
	await phone.app.session.signOut();

	await phone.signIn("sam");

	expect(await phone.services.missions.countByTab({})).toEqual({ todo: 0, inProgress: 0, done: 0 });
	expect(phone.server.missions.size).toBe(0);
});

test("deletes the local data on a sign-out with nothing unsent", async () => {
	const phone = await startPhone();
	await phone.createMission();

	await phone.app.session.signOut();

	expect(phone.device.listDatabases()).toEqual(["device.db"]);
});

test("keeps a draft across a sign-out", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const expected = { amount: "45", method: "cash", reason: "Fuel" };
	await phone.services.payments.saveDraft(id, expected);

	await phone.app.session.signOut();
	await phone.signIn("alex");

	expect(await phone.services.payments.getDraft(id)).toEqual(expected);
});

test("stays signed out after a kill while the sign-out waits for a PDF", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const printingStarted = phone.stallPrinting();
	await phone.services.steps.arrive(id);
	await printingStarted;
	phone.app.session.signOut();
	await new Promise(setImmediate);

	await phone.restart();

	expect(phone.app.session.get().status).toBe("signedOut");
});

test("renews a token that is more than a day old", async () => {
	const phone = await startPhone();
	const { sync } = phone.services;

	phone.server.nextPage = { serverTime: new Date(sync.getServerTime() + 2 * DAY_MS).toISOString() };
	await phone.settle();

	expect(phone.server.listRequests("/auth/refresh")).toHaveLength(1);
});

test("stays signed in when the old token is refused during a renewal", async () => {
	const phone = await startPhone();
	const { renewSession, profile, sync } = phone.services;
	let resolveSession;
	renewSession(() => new Promise((resolve) => (resolveSession = resolve)));
	phone.server.intercept = ({ userName }) =>
		userName === "alex" ? createProblem(401, "unauthenticated") : null;
	await sync.requestCycle();

	resolveSession({ token: "renewed", expiresAt: "2027-03-01T00:00:00Z", user: profile.get().user });
	await new Promise(setImmediate);

	expect(phone.app.session.get().status).toBe("signedIn");
});

test("shows a change of availability made offline", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);

	await phone.services.availability.set("off");
	await phone.settle();

	expect(phone.services.profile.get().user.availability).toBe("off");
});
