import { randomUUID } from "node:crypto";
import { expect, expectProblem, test } from "./fixtures.js";
import { sendDocument } from "./operations.js";

function createAddress() {
	return `${randomUUID()}@example.com`;
}

function pollDocuments(platform, missionId) {
	return expect.poll(async () => (await platform.getMission(missionId)).documents);
}

/** Returns the pickup record of a new mission whose member has the address `email`. */
async function seedPickupRecord(seedMission, email = createAddress()) {
	return (await seedMission({ status: "on_site", member: { email } })).documents[0];
}

test("e-mails the PDF to the member", async ({ seedMission, inbox }) => {
	const email = createAddress();
	const { reference } = await seedMission({ status: "on_site", member: { email } });

	expect(await inbox.waitForMessage(email)).toMatchObject({
		subject: `Vehicle pickup record · ${reference} · KX21 RPL`,
		attachments: [{ contentType: "application/pdf" }],
	});
});

test("marks the report sent for its three recipients", async ({ company, seedMission }) => {
	const { id, member, destination } = await seedMission({ status: "finished" });

	const deliveries = [company.platformEmail, member.email, destination.email].map((recipient) => ({
		recipient,
		state: "sent",
	}));
	await pollDocuments(company.platform, id).toMatchObject([
		{ kind: "pickup" },
		{ kind: "report", sendState: "sent", deliveries },
	]);
});

test("starts no delivery for a replayed sendId", async ({ technician, platform, seedMission }) => {
	const document = await seedPickupRecord(seedMission);
	await pollDocuments(platform, document.missionId).toMatchObject([{ sendState: "sent" }]);
	const [expected] = (await platform.getMission(document.missionId)).documents;

	expect(await sendDocument(technician, document, { sendId: document.sendId })).toEqual(expected);
});

test("resends to a corrected address", async ({ technician, seedMission, inbox }) => {
	const email = createAddress();
	await sendDocument(technician, await seedPickupRecord(seedMission), { recipients: [email] });
	expect((await inbox.waitForMessage(email)).attachments).toHaveLength(1);
});

test("names an address that the mail server refuses", async ({ platform, seedMission, inbox }) => {
	const recipient = createAddress();
	await inbox.refuseAddress(recipient, "permanent");

	const { missionId } = await seedPickupRecord(seedMission, recipient);

	await pollDocuments(platform, missionId).toMatchObject([
		{ sendState: "failed", deliveries: [{ state: "sent" }, { recipient, isRefused: true }] },
	]);
});

for (const [description, recipients] of [
	["an invalid address", ["amelia@"]],
	["a third address", ["a@example.com", "b@example.com", "c@example.com"]],
]) {
	test(`refuses ${description}`, async ({ technician, seedMission }) => {
		const request = sendDocument(technician, await seedPickupRecord(seedMission), { recipients });
		await expectProblem(request, 422, "validation_failed");
	});
}

test("sends a PDF without a move to the platform only", async ({ company, seedMission }) => {
	const { id: missionId } = await seedMission({ status: "cancelled" });
	const document = { id: randomUUID(), missionId, kind: "pickup" };

	const actual = await sendDocument(company.technician, document, {
		recipients: [createAddress()],
	});

	expect(actual).toMatchObject({ isLate: true, recipients: [company.platformEmail] });
});

test("hides a document from another technician", async ({ company, seedMission }) => {
	const request = sendDocument(company.secondTechnician, await seedPickupRecord(seedMission));
	await expectProblem(request, 404, "not_found");
});
