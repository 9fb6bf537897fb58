import { joinDetails } from "../utils/text.js";
import { formatAddress, PAYMENT_METHOD_LABELS } from "./labels.js";
import { formatPaymentAmount } from "./payments.js";
import { formatStepValue, STEP_FIELDS } from "./stepFields.js";

const TEXT_LABELS = {
	"member.name": "Member’s name",
	"member.phone": "Member’s phone",
	"member.email": "Member’s e-mail",
	"vehicle.plate": "Plate",
	"vehicle.make": "Make",
	"vehicle.model": "Model",
	"vehicle.vin": "VIN",
	notes: "Notes",
};

const OTHER_LABELS = {
	reason: "Reason",
	voidReason: "Voided because",
	vehicleLocation: "Vehicle",
	keyLocation: "Keys",
	email: "Garage’s e-mail",
	signerName: "Signed by",
};

/** Keyed by the dotted paths that the server uses for superseded fields. */
const PATCH_FIELDS = [
	...Object.entries(TEXT_LABELS).map(([path, label]) => ({ path, label, format: (text) => text })),
	{ path: "pickup", label: "Pickup", format: formatAddress },
	{
		path: "destination",
		label: "Garage",
		format: (garage) => joinDetails(garage.garageName, formatAddress(garage), garage.email),
	},
	...Object.values(STEP_FIELDS)
		.flat()
		.map((field) => ({
			path: `typeData.${field.name}`,
			label: field.label,
			format: (value, distanceUnit) => formatStepValue(field, value, distanceUnit),
		})),
];

function listPatchInput({ payload, rejection }, { distanceUnit }) {
	const isLost = (path) =>
		rejection.code !== "superseded" || rejection.fieldErrors.some(({ field }) => field === path);
	return PATCH_FIELDS.flatMap(({ path, label, format }) => {
		const value = path.split(".").reduce((parent, name) => parent?.[name], payload);
		return value === undefined || !isLost(path)
			? []
			: [{ label, text: (value !== null && format(value, distanceUnit)) || "Cleared" }];
	});
}

function describePayment(payment, { currencyDigits }) {
	const amount = formatPaymentAmount({ ...payment, currencyDigits });
	return {
		label: "Amount",
		text: joinDetails(amount, PAYMENT_METHOD_LABELS[payment.method].label),
	};
}

/** Returns `{label, text}` for each value that the user entered in a rejected operation. */
export function listRejectedInput(operation, company) {
	const { entity, op, payload } = operation;
	if (entity === "mission" && op === "update") {
		return listPatchInput(operation, company);
	}
	const texts = Object.entries(OTHER_LABELS)
		.filter(([name]) => payload[name])
		.map(([name, label]) => ({ label, text: payload[name] }));
	return entity === "payment" ? [describePayment(payload, company), ...texts] : texts;
}
