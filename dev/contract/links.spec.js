import { randomUUID } from "node:crypto";
import { readSampleFile } from "../seed/evidence.js";
import { seedMission as seedCompanyMission } from "../seed/mission.js";
import { createApiClient } from "../stack/apiClient.js";
import { expect, expectProblem, expectRejection, test } from "./fixtures.js";
import { buildMediaCreate, buildOperation, pullMissions, pushOne } from "./operations.js";

const SIGNATURE = {
	signerName: "Pat Calder",
	strokes: [[100, 400, 400, 200, 700, 600, 1000, 300]],
};

function buildDropOff(mission, email) {
	return buildOperation("dropOff", "create", randomUUID(), {
		missionId: mission.id,
		vehicleLocation: "Forecourt, bay 2",
		keyLocation: "Key drop box",
		email,
		at: new Date().toISOString(),
	});
}

/** Leaves a delivered vehicle, with its photo, and returns the mission and the garage's address. */
async function dropOffVehicle(company) {
	const { technician } = company;
	const mission = await seedCompanyMission(company, { status: "delivered" });
	const photo = buildMediaCreate(mission, { category: "dropOff" });
	const email = `${randomUUID()}@example.com`;
	await pushOne(technician, photo);
	await technician.api.upload(
		"/media",
		{ mediaId: photo.entityId },
		await readSampleFile("front.jpg"),
	);
	await pushOne(technician, buildDropOff(mission, email));
	return { mission, email };
}

async function signFromMail(inbox, email) {
	const [url] = (await inbox.waitForMessage(email)).text.match(/http\S+\/sign\/\S+/);
	return createApiClient(url).post("", SIGNATURE);
}

test("issues a link to the company's page", async ({ company, technician, seedMission }) => {
	const { id } = await seedMission();
	const { url } = await technician.api.post(`/missions/${id}/tracking-links`);
	expect(await (await fetch(url)).text()).toContain(company.name);
});

test("issues no link for another technician's mission", async ({ company, seedMission }) => {
	const path = `/missions/${(await seedMission()).id}/tracking-links`;
	await expectProblem(company.secondTechnician.api.post(path), 404, "not_found");
});

test("rejects a drop-off before delivery", async ({ technician, seedMission }) => {
	const operation = buildDropOff(await seedMission({ status: "loaded" }), "garage@example.com");
	expectRejection(await pushOne(technician, operation), "invalid_transition");
});

test("rejects a drop-off without its photo", async ({ technician, seedMission }) => {
	const operation = buildDropOff(await seedMission({ status: "delivered" }), "garage@example.com");
	expectRejection(await pushOne(technician, operation), "validation_failed");
});

test("makes the technician available after a drop-off", async ({ newCompany }) => {
	await dropOffVehicle(newCompany);
	expect((await pullMissions(newCompany.technician)).user.availability).toBe("available");
});

test("stores the signature made through the mailed link", async ({ company, platform, inbox }) => {
	const { mission, email } = await dropOffVehicle(company);

	await signFromMail(inbox, email);

	expect(await platform.getMission(mission.id)).toMatchObject({
		dropOff: { signedAt: expect.any(String) },
		media: [{}, { signer: "garage", signerName: "Pat Calder", uploadState: "uploaded" }],
	});
});

test("accepts one signature through a link", async ({ company, inbox }) => {
	const { email } = await dropOffVehicle(company);
	await signFromMail(inbox, email);
	await expectProblem(signFromMail(inbox, email), 404, "not_found");
});

test("ends a link when another address gets one", async ({ company, technician, inbox }) => {
	const { mission, email } = await dropOffVehicle(company);
	await inbox.waitForMessage(email);
	const payload = { missionId: mission.id, email: "night@example.com" };

	await pushOne(technician, buildOperation("dropOff", "resend", randomUUID(), payload));

	await expectProblem(signFromMail(inbox, email), 404, "not_found");
});
