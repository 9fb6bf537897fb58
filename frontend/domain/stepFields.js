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
		{ name: "pickupOdometer", label: "Odometer", control: "odometer", isRequired: true },
		{ name: "fuelLevel", label: "Fuel level", control: "fuelGauge", isRequired: true },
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
