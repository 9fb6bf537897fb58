import { startPhone } from "../jest/startPhone.js";

test("reduces a photo to 1600 pixels on its long edge", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();

	await phone.addPhoto(id);

	expect((await phone.getMission(id)).media).toMatchObject([{ width: 1600, height: 1200 }]);
});

test("stores no record when the disk is full", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const { uri } = await phone.device.takePicture();
	phone.device.setDiskFull(true);

	await expect(phone.services.media.addPhoto(id, { uri, category: "front" })).rejects.toMatchObject(
		{
			code: "storage_full",
		},
	);

	expect((await phone.getMission(id)).media).toEqual([]);
});

test("refuses a file that is not an image", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	const uri = phone.device.writeTemporaryFile(new Blob(["plain text"]));

	await expect(phone.services.media.addPhoto(id, { uri, category: "front" })).rejects.toMatchObject(
		{
			code: "unsupported_file_type",
		},
	);
});

test("replaces a signer's earlier signature", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	await phone.addSignature(id, "member", "Amelia Hart");
	await phone.settle();

	await phone.addSignature(id, "member", "Tom Hart");
	await phone.settle();

	expect(phone.server.missions.get(id).media).toMatchObject([{ signerName: "Tom Hart" }]);
});

test("refuses annotations over 256 KiB", async () => {
	const phone = await startPhone();
	const missionId = await phone.createMission();
	const id = await phone.addPhoto(missionId);
	const annotations = [{ tool: "pen", color: "#000000", size: 4, path: "L1 1".repeat(70_000) }];

	await expect(
		phone.services.media.saveAnnotations({ id, missionId }, annotations),
	).rejects.toMatchObject({ code: "annotations_too_large" });
});

test("opens a photo after the documents directory moves", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	await phone.addPhoto(id);
	await phone.device.moveDocumentsDirectory();

	const uri = await phone.services.media.getUri((await phone.getMission(id)).media[0]);

	expect(phone.device.readFile(uri).type).toBe("image/jpeg");
});

test("refuses a photo after Finish", async () => {
	const phone = await startPhone();
	const id = await phone.createMission();
	await phone.completeRepair(id);
	await phone.services.steps.finish(id);

	await expect(phone.addPhoto(id)).rejects.toMatchObject({ code: "mission_closed" });
});
