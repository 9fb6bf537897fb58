import {
	createFinishedMission,
	createSampleMedia,
	createSamplePayment,
	createSampleSignature,
	SAMPLE_COMPANY,
} from "../jest/documentSamples.js";
import { getDocumentMedia } from "./documentMedia.js";
import { renderDocumentHtml } from "./renderDocumentHtml.js";

const IMAGE = "data:image/jpeg;base64,AAAA";
const ARROW = { tool: "arrow", color: "#FF3B30", size: 12, path: "M10 20 L300 400" };

function renderDocument(kind, mission, overrides) {
	return renderDocumentHtml({
		kind,
		mission,
		company: SAMPLE_COMPANY,
		images: Object.fromEntries(mission.media.map((media) => [media.id, IMAGE])),
		generatedAt: "2027-01-10T15:30:00Z",
		...overrides,
	});
}

function extractText(source) {
	return source.replace(/<head>.*<\/head>|<[^>]*>/gs, " ").replace(/\s+/g, " ");
}

describe("pickup record", () => {
	test.each([
		"Northgate Recovery",
		"LB-7K4M-92QD",
		"Amelia Hart",
		"KX21 RPL",
		"A61 Harrogate Road",
		"Position on arrival: 53.89912, -1.51204",
		"Technician Sam Okafor",
		"Service Towing",
		"Calder Motors",
		"Fuel level 5/8",
	])("shows %s", (expected) => {
		expect(extractText(renderDocument("pickup", createFinishedMission("tow")))).toContain(expected);
	});

	test("says when no condition is recorded", () => {
		const actual = renderDocument("pickup", createFinishedMission("tow", { typeData: {} }));
		expect(actual).toContain("No condition has been recorded yet");
	});

	test("gives the arrival time its zone", () => {
		const actual = extractText(renderDocument("pickup", createFinishedMission("repair")));
		expect(actual).toMatch(/Arrived \d\d[:.]\d\d( [AP]M)? (?![AP]M)[A-Z]{3}/);
	});
});

describe("report", () => {
	test.each([
		["repair", "Terminal clamp × 2 Vehicle fixed Yes"],
		["tow", "Belongings removed or noted Not applicable"],
		["redelivery", "Recipient Joan Price Odometer Unreadable"],
	])("shows the step data of a %s", (type, expected) => {
		expect(extractText(renderDocument("report", createFinishedMission(type)))).toContain(expected);
	});

	test("shows a payment and leaves out a draft", () => {
		const payments = [
			createSamplePayment(),
			createSamplePayment({ state: "draft", reason: "Unconfirmed" }),
		];
		const actual = renderDocument("report", createFinishedMission("tow", { payments }));
		expect(actual).toMatch(/45[.,]50/);
		expect(actual).not.toContain("Unconfirmed");
	});

	test("draws annotations in the photo's own coordinates", () => {
		const media = [createSampleMedia("a", { width: 1200, height: 1600, annotations: [ARROW] })];
		const actual = renderDocument("report", createFinishedMission("tow", { media }));
		expect(actual).toContain('viewBox="0 0 1200 1600"');
		expect(actual).toContain(`d="${ARROW.path}"`);
	});

	test("does not draw a sketch's strokes over its picture", () => {
		const sketch = createSampleMedia("a", { kind: "sketch", annotations: [ARROW] });
		const actual = renderDocument("report", createFinishedMission("tow", { media: [sketch] }));
		expect(actual).not.toContain(ARROW.path);
	});

	test("says when a picture is not on the phone", () => {
		const mission = createFinishedMission("tow", { media: [createSampleMedia("a")] });
		expect(renderDocument("report", mission, { images: {} })).toContain("not on the phone");
	});
});

test.each(["pickup", "report"])("prints markup as text in the %s document", (kind) => {
	const text = `</style>"'><marquee>`;
	const label = { tool: "text", color: "#FFFFFF", size: 40, x: 1, y: 1, text };
	const mission = createFinishedMission("repair", {
		reference: text,
		member: { name: text, phone: text, email: text },
		vehicle: { plate: text, make: text, model: text, vin: text },
		pickup: { address: text },
		destination: { garageName: text, address: text, email: text },
		notes: text,
		typeData: { diagnosis: text, actionTaken: text, parts: [{ name: text, quantity: 1 }] },
		media: [
			createSampleMedia("a", { annotations: [label] }),
			createSampleSignature("member", text),
		],
		payments: [createSamplePayment({ reason: text, state: "voided", voidReason: text })],
	});
	const company = { name: text, contact: { address: text, phone: text, email: text } };

	const actual = renderDocument(kind, mission, { company });

	expect(actual).not.toContain("<marquee");
	expect(actual).toContain("&lt;/style&gt;&quot;&#39;&gt;&lt;marquee&gt;");
});

describe("getDocumentMedia", () => {
	const mission = createFinishedMission("repair", {
		payments: [createSamplePayment()],
		media: [
			createSampleMedia("damage", { category: "damage" }),
			createSampleMedia("front"),
			createSampleMedia("form", { kind: "paperForm", category: "paperForm" }),
			{ ...createSampleSignature("member", "Replaced"), id: "replaced" },
			createSampleSignature("member", "Amelia Hart"),
			createSampleSignature("member", "Amelia Hart", "payment"),
		],
	});

	test.each([
		["pickup", ["front", "damage"]],
		["report", ["front", "damage", "payment-member", "mission-member"]],
	])("lists what the %s document embeds", (kind, expectedIds) => {
		expect(getDocumentMedia(kind, mission).map((media) => media.id)).toEqual(expectedIds);
		expect(renderDocument(kind, mission).match(/<img/g)).toHaveLength(expectedIds.length);
	});
});

describe("night drop-off", () => {
	const dropOff = {
		vehicleLocation: "Bay <3>",
		keyLocation: "Key drop box",
		at: "2027-01-10T02:10:00Z",
		signedAt: "2027-01-10T08:05:00Z",
		delivery: { recipient: "pat@example.com" },
	};
	const events = [{ type: "dropOffSigned", at: dropOff.signedAt, signerName: "Pat Calder" }];
	const mission = createFinishedMission("tow", { dropOff, events });
	const reportText = extractText(renderDocument("report", mission));

	test("shows where the vehicle and the keys are", () => {
		expect(reportText).toContain("Vehicle location Bay &lt;3&gt; Key location Key drop box");
	});

	test("names the garage's signer and the link's recipient", () => {
		expect(reportText).toMatch(/Garage signed online Pat Calder .* pat@example.com/);
	});

	test("does not describe a handover", () => {
		expect(reportText).toContain("towed and left at the garage out of hours");
	});
});
