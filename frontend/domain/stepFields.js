import { joinDetails } from "../utils/text.js";
import { LIMITS } from "./limits.js";

/** The value of an odometer or fuel gauge that cannot be read, as with a flat battery. */
export const UNREADABLE = "unreadable";

export const CHECKLIST_ITEMS = [
	{ name: "sceneSafe", label: "Scene made safe" },
	{ name: "keysReceived", label: "Keys received" },
	{ name: "belongingsNoted", label: "Belongings removed or noted" },
	{ name: "towingMethodFollowed", label: "Maker’s towing method followed" },
	{ name: "gearboxAndBrakeSet", label: "Gearbox and parking brake set" },
	{ name: "wheelsStrapped", label: "Wheels strapped" },
	{ name: "lightsAndHeightChecked", label: "Lights and height checked" },
];

/**
 * One table per type drives the form, its validation, the finish requirements and the PDFs.
 * Fields with the same `section` share a card. `isPickupCondition` puts one on the pickup record.
 */
export const STEP_FIELDS = {
	repair: [
		{
			name: "diagnosis",
			label: "Diagnosis",
			control: "paragraph",
			isRequired: true,
			placeholder: "What was wrong?",
		},
		{
			name: "actionTaken",
			label: "Action taken",
			control: "paragraph",
			isRequired: true,
			placeholder: "What did you do?",
		},
		{ name: "parts", label: "Parts used", control: "parts", isRequired: false },
		{ name: "isFixed", label: "Vehicle fixed", control: "yesNo", isRequired: true },
	],
	tow: [
		{
			name: "pickupOdometer",
			label: "Odometer",
			control: "odometer",
			isRequired: true,
			section: "At pickup",
			isPickupCondition: true,
		},
		{
			name: "fuelLevel",
			label: "Fuel level",
			control: "fuelGauge",
			isRequired: true,
			section: "At pickup",
			isPickupCondition: true,
		},
		{
			name: "loadingChecklist",
			label: "Loading checklist",
			control: "checklist",
			isRequired: true,
		},
	],
	redelivery: [
		{
			name: "deliveryAddress",
			label: "Delivery address",
			control: "line",
			isRequired: true,
			section: "Handover",
			icon: "location-outline",
		},
		{
			name: "recipientName",
			label: "Recipient",
			control: "line",
			isRequired: true,
			section: "Handover",
			icon: "person-outline",
		},
		{
			name: "deliveryOdometer",
			label: "Odometer",
			control: "odometer",
			isRequired: true,
			section: "At delivery",
		},
	],
};

/** Returns the type's fields as `[{title, fields}]`. A field without a section is its own. */
export function getStepSections(type) {
	const fields = STEP_FIELDS[type];
	const titles = fields.map((field) => field.section ?? field.label);
	return [...new Set(titles)].map((title) => ({
		title,
		fields: fields.filter((_, index) => titles[index] === title),
	}));
}

/** Zero and "No" are answers; blank text and an incomplete checklist are not. */
export function isAnswered(field, value) {
	if (value == null) {
		return false;
	}
	if (field.control === "checklist") {
		return CHECKLIST_ITEMS.every((item) => value[item.name] != null);
	}
	return typeof value !== "string" || value.trim() !== "";
}

export function getMissingStepFields({ type, typeData }) {
	return STEP_FIELDS[type].filter(
		(field) => field.isRequired && !isAnswered(field, typeData[field.name]),
	);
}

function countAnsweredItems(checklist) {
	return CHECKLIST_ITEMS.filter((item) => checklist?.[item.name] != null).length;
}

const CHECKLIST_ANSWER_LABELS = {
	done: { label: "Done", icon: "checkmark", tone: "success" },
	notApplicable: { label: "Not applicable", tone: "neutral" },
};

export function getChecklistAnswerLabel(answer) {
	return CHECKLIST_ANSWER_LABELS[answer] ?? { label: "Not recorded", tone: "warning" };
}

const FUEL_LEVEL_NAMES = { 0: "Empty", 2: "A quarter", 4: "Half", 6: "Three quarters", 8: "Full" };

/** Returns "5/8", or "4/8 · Half" for a level that has a name. */
export function formatFuelLevel(level) {
	return joinDetails(`${level}/${LIMITS.fuelLevel}`, FUEL_LEVEL_NAMES[level]);
}

/** Returns a field's answer as one text, or null when there is none. */
export function formatStepValue(field, value, distanceUnit) {
	if (value == null) {
		return null;
	}
	if (value === UNREADABLE && ["odometer", "fuelGauge"].includes(field.control)) {
		return "Unreadable";
	}
	switch (field.control) {
		case "odometer":
			return `${value.toLocaleString()} ${distanceUnit}`;
		case "fuelGauge":
			return formatFuelLevel(value);
		case "yesNo":
			return value ? "Yes" : "No";
		case "checklist":
			return `${countAnsweredItems(value)} of ${CHECKLIST_ITEMS.length}`;
		case "parts":
			return value.map((part) => `${part.quantity} × ${part.name}`).join("\n") || null;
		default:
			return value.trim() || null;
	}
}
