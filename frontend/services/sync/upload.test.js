import { createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";

const SIDES = ["front", "rear", "left", "right"];

function listUploadedIds(server) {
	return server.listRequests("/media").map(({ body }) => body.get("mediaId"));
}

async function listUploadStates(phone, id) {
	return (await phone.getMission(id)).media.map((media) => media.uploadState);
}

async function takePhotosOffline() {
	const phone = await startPhone();
	await phone.setOnline(false);
	const id = await phone.createMission();
	const mediaIds = [];
	for (const side of SIDES) {
		mediaIds.push(await phone.addPhoto(id, side));
	}
	return { phone, id, mediaIds };
}

test("uploads four offline photos after the app is killed", async () => {
	const { phone, mediaIds } = await takePhotosOffline();

	await phone.restart();
	await phone.setOnline(true);

	expect(listUploadedIds(phone.server)).toEqual(mediaIds);
});

test.each(["clearCacheDirectory", "moveDocumentsDirectory"])(
	"uploads photos after %s",
	async (deviceMethod) => {
		const { phone, mediaIds } = await takePhotosOffline();

		await phone.device[deviceMethod]();
		await phone.setOnline(true);

		expect(listUploadedIds(phone.server)).toEqual(mediaIds);
	},
);

test("uploads no file before its record is applied", async () => {
	const { phone } = await takePhotosOffline();
	phone.server.decide = () => ({ outcome: "retry" });

	await phone.setOnline(true);

	expect(listUploadedIds(phone.server)).toEqual([]);
});

describe("when the second upload gets a 500", () => {
	async function failSecondUpload() {
		const { phone, id, mediaIds } = await takePhotosOffline();
		phone.server.intercept = ({ url, body }) =>
			url === "/media" && body.get("mediaId") === mediaIds[1]
				? createProblem(500, "internal_error")
				: null;
		await phone.setOnline(true);
		return { phone, id };
	}

	test("uploads the others", async () => {
		const { phone, id } = await failSecondUpload();
		expect(await listUploadStates(phone, id)).toEqual([
			"uploaded",
			"failed",
			"uploaded",
			"uploaded",
		]);
	});

	test("sends a later status", async () => {
		const { phone, id } = await failSecondUpload();

		await phone.services.steps.arrive(id);
		await phone.settle();

		expect(phone.server.missions.get(id).status).toBe("on_site");
	});

	test("retries it after the backoff", async () => {
		const { phone, id } = await failSecondUpload();
		phone.server.intercept = () => null;

		phone.device.advanceTime(10_000);
		await phone.settle();

		expect((await listUploadStates(phone, id))[1]).toBe("uploaded");
	});
});

test("sends a status while an upload hangs", async () => {
	const { phone, id } = await takePhotosOffline();
	phone.server.intercept = ({ url }) => (url === "/media" ? new Promise(() => {}) : null);
	phone.device.setOnline(true);
	await phone.services.sync.syncNow();

	await phone.services.steps.arrive(id);
	await phone.services.sync.requestCycle();

	expect(phone.server.missions.get(id).status).toBe("on_site");
});

test("moves a permanently refused file to Needs attention", async () => {
	const { phone } = await takePhotosOffline();
	phone.server.intercept = ({ url }) =>
		url === "/media" ? createProblem(413, "payload_too_large") : null;

	await phone.setOnline(true);

	expect(await phone.services.queue.count()).toEqual({ pendingCount: 0, attentionCount: 4 });
});

test("cancels the upload of a deleted photo", async () => {
	const { phone, id, mediaIds } = await takePhotosOffline();
	await phone.services.media.remove({ id: mediaIds[0], missionId: id });

	await phone.setOnline(true);

	expect(listUploadedIds(phone.server)).toEqual(mediaIds.slice(1));
});
