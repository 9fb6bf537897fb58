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

/** One table per type drives the form, its validation, the finish requirements and the PDFs. */
export const STEP_FIELDS = {
	repair: [
		{ name: "diagnosis", label: "Diagnosis", control: "paragraph", isRequired: true },
		{ name: "actionTaken", label: "Action taken", control: "paragraph", isRequired: true },
		{ name: "parts", label: "Parts used", control: "parts", isRequired: false },
		{ name: "isFixed", label: "Vehicle fixed", control: "yesNo", isRequired: true },
	],
	tow: [
		{
			name: "pickupOdometer",
			label: "Odometer",
			control: "odometer",
			isRequired: true,
			isPickupCondition: true,
		},
		{
			name: "fuelLevel",
			label: "Fuel level",
			control: "fuelGauge",
			isRequired: true,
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
		{ name: "deliveryAddress", label: "Delivery address", control: "line", isRequired: true },
		{ name: "recipientName", label: "Recipient", control: "line", isRequired: true },
		{ name: "deliveryOdometer", label: "Odometer", control: "odometer", isRequired: true },
	],
};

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

export function countAnsweredItems(checklist) {
	return CHECKLIST_ITEMS.filter((item) => checklist?.[item.name] != null).length;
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
			return value.map((part) => `${part.quantity} × ${part.name}`).join(", ") || null;
		default:
			return value.trim() || null;
	}
}
