import { randomInt } from "node:crypto";

import { TYPE_LABELS } from "../../../frontend/domain/labels.js";
import { hasDestination } from "../../../frontend/domain/status.js";
import { LEEDS_STREETS } from "../leedsStreets.js";
import { html } from "../page.js";

const MEMBER_NAMES = ["Hannah Okafor", "Tom Whitfield", "Aisha Rahman", "Gareth Pugh", "Mei Lin"];
const VEHICLES = [
	["YK21 RWD", "Ford", "Focus"],
	["LS68 HNB", "Volkswagen", "Golf"],
	["YE19 TZC", "Nissan", "Qashqai"],
	["MF72 KPA", "Kia", "Niro"],
];
const GARAGE_NAMES = ["Aire Valley Motors", "Northside Auto Centre", "Calder Service Garage"];
const NOTES = [
	"Will not start. Lights work, engine clicks.",
	"Front tyre is flat and there is no spare.",
	"Lost power and pulled over. Warning light is on.",
];

function pickRandom(values) {
	return values[randomInt(values.length)];
}

function createSampleAddress() {
	const { road, postcode } = pickRandom(LEEDS_STREETS);
	return `${randomInt(1, 200)} ${road}, Leeds ${postcode}`;
}

/** Returns values for the form, keyed by field name. A name is the field's path in the API. */
export function createSampleFields() {
	const name = pickRandom(MEMBER_NAMES);
	const [plate, make, model] = pickRandom(VEHICLES);
	return {
		reference: `RA-${randomInt(100_000, 1_000_000)}`,
		"member.name": name,
		"member.phone": `07700 900${randomInt(100, 1000)}`,
		"member.email": `${name.toLowerCase().replace(" ", ".")}@example.com`,
		"vehicle.plate": plate,
		"vehicle.make": make,
		"vehicle.model": model,
		"pickup.address": createSampleAddress(),
		"destination.garageName": pickRandom(GARAGE_NAMES),
		"destination.address": createSampleAddress(),
		"destination.email": "service@garage.example",
		notes: pickRandom(NOTES),
	};
}

function toLocation(address) {
	const street = LEEDS_STREETS.find(({ postcode }) => address.includes(postcode));
	return { address, lat: street?.lat, lng: street?.lng };
}

/** Converts the submitted form to the body of `POST /platform/missions`. */
export function toMissionInput(fields) {
	const input = {};
	for (const [path, value] of Object.entries(fields)) {
		const [name, property] = path.split(".");
		input[name] = property ? { ...input[name], [property]: value } : value;
	}
	return {
		...input,
		assigneeId: input.assigneeId || null,
		pickup: toLocation(input.pickup.address),
		destination: hasDestination(input.type)
			? { ...input.destination, ...toLocation(input.destination.address) }
			: null,
	};
}

function renderField(name, label, className) {
	return html`<label class="${className}">${label}<input name="${name}" /></label>`;
}

export function renderMissionForm() {
	const typeOptions = Object.entries(TYPE_LABELS).map(
		([type, { label }]) => html`<option value="${type}">${label}</option>`,
	);
	const fields = [
		["member.name", "Member"],
		["member.phone", "Phone"],
		["member.email", "E-mail"],
		["vehicle.plate", "Plate"],
		["vehicle.make", "Make"],
		["vehicle.model", "Model"],
		["pickup.address", "Pickup address", "full-width"],
		["destination.garageName", "Garage", "destination"],
		["destination.address", "Garage address", "destination"],
		["destination.email", "Garage e-mail", "destination"],
		["notes", "Notes", "full-width"],
	];
	return html`<form id="mission-form" action="/missions">
		<h2 class="full-width">New mission</h2>
		${renderField("reference", "Reference")}
		<label
			>Type<select name="type">
				${typeOptions}
			</select></label
		>
		<label>Technician<select name="assigneeId"></select></label>
		${fields.map((field) => renderField(...field))}
		<p class="form-error full-width" role="alert"></p>
		<footer class="full-width">
			<button type="button" id="close-dialog">Close</button>
			<button class="primary">Send mission</button>
		</footer>
	</form>`;
}
