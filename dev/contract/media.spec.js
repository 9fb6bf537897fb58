import { randomUUID } from "node:crypto";
import { readSampleFile } from "../seed/evidence.js";
import { expect, expectProblem, expectRejection, test } from "./fixtures.js";
import {
	buildMediaChange,
	buildMediaCreate,
	completeTransfer,
	pushAll,
	pushOne,
} from "./operations.js";

const ARROW = { tool: "arrow", color: "#F5281B", size: 12, path: "M10 10 L400 300" };

async function createRecord(user, mission, changes) {
	const operation = buildMediaCreate(mission, changes);
	await pushOne(user, operation);
	return operation.entityId;
}

async function uploadSample(user, mediaId, fileName = "front.jpg") {
	return user.api.upload("/media", { mediaId }, await readSampleFile(fileName));
}

test.describe("records", () => {
	test("stores a record before its file", async ({ technician, seedMission }) => {
		const { mission } = await pushOne(technician, buildMediaCreate(await seedMission()));
		expect(mission.media).toMatchObject([
			{ uploadState: "pending", remoteKey: null, isLate: false },
		]);
	});

	test("replaces a photo's annotations", async ({ technician, seedMission }) => {
		const [photo] = (await seedMission({ photos: ["front"] })).media;
		const operation = buildMediaChange("update", photo, { annotations: [ARROW] });
		expect((await pushOne(technician, operation)).mission.media[0].annotations).toEqual([ARROW]);
	});

	test("deletes a photo", async ({ technician, seedMission }) => {
		const [photo] = (await seedMission({ photos: ["front"] })).media;
		const { mission } = await pushOne(technician, buildMediaChange("delete", photo));
		expect(mission.media).toEqual([]);
	});

	test("rejects a category of another kind", async ({ technician, seedMission }) => {
		const operation = buildMediaCreate(await seedMission(), { category: "blank" });
		expectRejection(await pushOne(technician, operation), "validation_failed");
	});

	test("rejects a signature without a stroke", async ({ technician, seedMission }) => {
		const record = {
			kind: "signature",
			category: "mission",
			signer: "member",
			signerName: "Amelia",
		};
		const result = await pushOne(technician, buildMediaCreate(await seedMission(), record));
		expect(result).toMatchObject({ outcome: "rejected", errors: [{ field: "annotations" }] });
	});

	test("reserves 7 of a tow's 60 media for Finish", async ({ technician, seedMission }) => {
		const mission = await seedMission();
		const operations = Array.from({ length: 54 }, () =>
			buildMediaCreate(mission, { category: "other" }),
		);

		const { results, missions } = await pushAll(technician, operations);

		expect(missions[0].media).toHaveLength(53);
		expectRejection(results.at(-1), "media_limit_reached");
	});

	test("marks a former assignee's photo late", async ({ company, platform, seedMission }) => {
		const mission = await seedMission();
		await completeTransfer(company, mission);

		await uploadSample(company.technician, await createRecord(company.technician, mission));

		const { media } = await platform.getMission(mission.id);
		expect(media).toMatchObject([{ isLate: true, uploadState: "uploaded" }]);
	});

	test("rejects a deletion after cancellation", async ({ technician, seedMission }) => {
		const [photo] = (await seedMission({ status: "cancelled", photos: ["front"] })).media;
		expectRejection(await pushOne(technician, buildMediaChange("delete", photo)), "mission_closed");
	});
});

test.describe("files", () => {
	test("serves the uploaded bytes", async ({ technician, seedMission }) => {
		const [{ remoteKey }] = (await seedMission({ photos: ["front"] })).media;
		const expected = Buffer.from(await (await readSampleFile("front.jpg")).arrayBuffer());
		expect(expected.equals(await technician.api.get(`/files/${remoteKey}`))).toBe(true);
	});

	test("keeps the first file of a record", async ({ technician, seedMission }) => {
		const [{ id, remoteKey }] = (await seedMission({ photos: ["front"] })).media;
		expect(await uploadSample(technician, id, "rear.jpg")).toEqual({ remoteKey });
	});

	test("refuses a file without a record", async ({ technician }) => {
		await expectProblem(uploadSample(technician, randomUUID()), 404, "not_found");
	});

	test("refuses a file that is no image", async ({ technician, seedMission }) => {
		const mediaId = await createRecord(technician, await seedMission());
		const request = uploadSample(technician, mediaId, "document.pdf");
		await expectProblem(request, 422, "unsupported_file_type");
	});

	test("refuses an image over 8 MiB", async ({ technician, seedMission }) => {
		const mediaId = await createRecord(technician, await seedMission());
		const file = new File([await readSampleFile("front.jpg"), Buffer.alloc(8 << 20)], "large.jpg");
		await expectProblem(
			technician.api.upload("/media", { mediaId }, file),
			413,
			"payload_too_large",
		);
	});

	test("hides a file from another technician", async ({ company, seedMission }) => {
		const [{ remoteKey }] = (await seedMission({ photos: ["front"] })).media;
		await expectProblem(company.secondTechnician.api.get(`/files/${remoteKey}`), 404, "not_found");
	});

	test("hides a file from another company's platform", async ({ newCompany, seedMission }) => {
		const [{ remoteKey }] = (await seedMission({ photos: ["front"] })).media;
		await expectProblem(newCompany.platform.downloadFile(remoteKey), 404, "not_found");
	});

	test("e-mails a paper form to the platform", async ({ company, seedMission, inbox }) => {
		const mission = await seedMission();
		const record = { kind: "paperForm", category: "paperForm" };
		await uploadSample(company.technician, await createRecord(company.technician, mission, record));

		const pattern = new RegExp(`^Paper form for regularisation · ${mission.reference}`);
		const { attachments } = await inbox.waitForMessage(company.platformEmail, pattern);
		expect(attachments).toMatchObject([{ contentType: "image/jpeg" }]);
	});
});
