import { START_TIME_MS } from "../jest/scriptedServer.js";
import { startPhone } from "../jest/startPhone.js";

async function startOnSite() {
	const phone = await startPhone();
	const id = await phone.createMission();
	await phone.services.steps.arrive(id);
	await phone.settle();
	const [pickup] = (await phone.getMission(id)).documents;
	return { phone, id, pickup };
}

function listRecipients(server) {
	return server.listRequests("/documents").map(({ body }) => body.getAll("recipients"));
}

test("holds the pickup record until the user answers", async () => {
	const { phone } = await startOnSite();
	expect(listRecipients(phone.server)).toEqual([]);
});

test.each([
	{ answer: "amelia@example.com", expected: ["amelia@example.com"] },
	{ answer: "corrected@example.com", expected: ["corrected@example.com"] },
	{ answer: null, expected: [] },
])(
	"sends the pickup record to $expected after the answer $answer",
	async ({ answer, expected }) => {
		const { phone, pickup } = await startOnSite();

		await phone.services.documents.confirmPickup(pickup, answer);
		await phone.settle();

		expect(listRecipients(phone.server)).toEqual([expected]);
	},
);

test("prints a corrected address in the PDF", async () => {
	const { phone, pickup } = await startOnSite();

	await phone.services.documents.confirmPickup(pickup, "corrected@example.com");
	await phone.settle();

	expect(phone.device.printedHtml.at(-1)).toContain("corrected@example.com");
});

test("sends an unanswered pickup record to the platform only when the mission closes", async () => {
	const { phone, id } = await startOnSite();

	const closedAt = new Date(START_TIME_MS).toISOString();
	phone.server.updateMission(id, { status: "cancelled", closedAt });
	await phone.settle();

	expect(listRecipients(phone.server)).toEqual([[]]);
});

test("sends an unanswered pickup record to the platform only when the mission leaves", async () => {
	const { phone, id } = await startOnSite();

	phone.server.nextPage = { removedIds: [id] };
	await phone.settle();

	expect(listRecipients(phone.server)).toEqual([[]]);
});

async function arriveWithRejection() {
	const phone = await startPhone();
	const id = await phone.createMission();
	await phone.setOnline(false);
	await phone.services.steps.arrive(id);
	const [pickup] = (await phone.getMission(id)).documents;
	phone.server.decide = () => ({ outcome: "rejected", code: "stale_assignment" });
	await phone.setOnline(true);
	return { phone, pickup };
}

test("sends an unanswered pickup record to the platform only when its arrival is rejected", async () => {
	const { phone } = await arriveWithRejection();
	expect(listRecipients(phone.server)).toEqual([[]]);
});

test("refuses to open a document that a rejection took off the mission", async () => {
	const { phone, pickup } = await arriveWithRejection();
	await expect(phone.services.documents.view(pickup)).rejects.toMatchObject({ code: "not_found" });
});

test("retries a failed PDF build", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	jest.spyOn(phone.app.adapters.printing, "createPdf").mockRejectedValueOnce(new Error("failed"));
	await phone.services.steps.arrive(id);
	await phone.settle();

	phone.device.advanceTime(10_000);
	await phone.settle();

	expect((await phone.getMission(id)).documents[0].upload.isBuilt).toBe(true);
});

test("retries a PDF build that never answers", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const printingStarted = phone.stallPrinting();
	await phone.services.steps.arrive(id);
	phone.services.sync.requestBuilds();
	await printingStarted;

	phone.device.advanceTime(120_000);
	await phone.settle();
	phone.device.advanceTime(10_000);
	await phone.settle();

	expect((await phone.getMission(id)).documents[0].upload.isBuilt).toBe(true);
});

describe("a photo that cannot be decoded", () => {
	const decodeError = Object.assign(new Error("decode failed"), { code: "unsupported_file_type" });

	async function startWithPhoto() {
		const phone = await startPhone();
		const id = await phone.createMission();
		await phone.addPhoto(id);
		return { phone, id, resize: jest.spyOn(phone.app.adapters.images, "resize") };
	}

	async function arriveAndRetry(phone, id) {
		await phone.services.steps.arrive(id);
		for (let retryCount = 0; retryCount < 6; retryCount += 1) {
			await phone.settle();
			await phone.services.sync.syncNow();
		}
	}

	test("is embedded when a later build can decode it", async () => {
		const { phone, id, resize } = await startWithPhoto();
		resize.mockRejectedValueOnce(decodeError);

		await arriveAndRetry(phone, id);

		expect(phone.device.printedHtml).toEqual([expect.stringContaining("data:image/jpeg")]);
	});

	test("does not block the PDF for good", async () => {
		const { phone, id, resize } = await startWithPhoto();
		resize.mockRejectedValue(decodeError);

		await arriveAndRetry(phone, id);

		expect((await phone.getMission(id)).documents[0].upload.isBuilt).toBe(true);
	});
});

test("reports an unexpected failure of a PDF build", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const expected = new TypeError("web view is gone");
	jest.spyOn(phone.app.adapters.printing, "createPdf").mockRejectedValueOnce(expected);

	await phone.services.steps.arrive(id);
	await phone.settle();

	expect(phone.device.crashReports).toEqual([expected]);
});

test("finishes a PDF build that a kill interrupted", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	jest.spyOn(phone.app.adapters.printing, "createPdf").mockReturnValue(new Promise(() => {}));
	await phone.services.steps.arrive(id);

	await phone.restart();

	expect((await phone.getMission(id)).documents[0].upload.isBuilt).toBe(true);
});

test("rebuilds a resent pickup record with the current photos", async () => {
	const { phone, id, pickup } = await startOnSite();
	await phone.services.documents.confirmPickup(pickup, null);
	await phone.addPhoto(id);

	await phone.services.documents.resend(pickup, { recipients: [], patch: {} });
	await phone.settle();

	expect(phone.device.printedHtml.at(-1)).toContain("data:image/jpeg;base64,");
});

test("resends a finished mission's report without building it again", async () => {
	const { phone, id } = await startOnSite();
	await phone.completeRepair(id);
	await phone.services.steps.finish(id);
	await phone.settle();
	const buildCount = phone.device.printedHtml.length;
	const report = (await phone.getMission(id)).documents.at(-1);

	await phone.services.documents.resend(report, { recipients: ["new@example.com"], patch: {} });
	await phone.settle();

	expect(listRecipients(phone.server).at(-1)).toEqual(["new@example.com"]);
	expect(phone.device.printedHtml).toHaveLength(buildCount);
});

test("embeds photos and signatures in a report built offline", async () => {
	const phone = await startPhone();
	await phone.setOnline(false);
	const id = await phone.createMission();
	await phone.completeRepair(id);

	await phone.services.steps.finish(id);
	await phone.settle();

	const imageTypes = phone.device.printedHtml.at(-1).match(/(?<=data:image\/)(jpeg|png)/g);
	expect(imageTypes).toEqual(["jpeg", "jpeg", "jpeg", "jpeg", "png", "png"]);
});

test("opens a PDF after the documents directory moves", async () => {
	const { phone, pickup } = await startOnSite();
	await phone.device.moveDocumentsDirectory();

	await phone.services.documents.view(pickup);

	expect(phone.device.viewedPdfs).toHaveLength(1);
});
