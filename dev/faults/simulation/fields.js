const STEP_FIELDS = { repair: "diagnosis", tow: "pickupOdometer", redelivery: "recipientName" };
const STOP = { address: "A61 Harrogate Road", lat: 53.87, lng: -1.53 };

/** Edits concentrate on a few fields, so that writers conflict. */
export const DETAIL_PATHS = ["notes", "member.name"];

export function getStepPath(mission) {
	return `typeData.${STEP_FIELDS[mission.type]}`;
}

/** The path "annotations.<mediaId>" is the text of that photo's annotation. */
export function getFieldValue(mission, path) {
	const [name, key] = path.split(".");
	if (name === "annotations") {
		const media = mission.media.find(({ id }) => id === key);
		return media && (media.annotations[0]?.text ?? null);
	}
	return (key ? mission[name][key] : mission[name]) ?? null;
}

/** Records an edit of one field to a value that is unique in the history. */
export function recordEdit({ ledger, phone, mission }, path, save) {
	const number = ledger.createUniqueNumber();
	const value = path.endsWith("Odometer") ? number : `Value ${number}`;
	const [name, key] = path.split(".");
	const previousValue = getFieldValue(mission, path);
	const write = { kind: "edit", phone, missionId: mission.id, path, value, previousValue };
	return ledger.recordWrite(write, async () => {
		await save({ [name]: key ? { [key]: value } : value }, value);
	});
}

export function createEmail({ ledger, company }) {
	return `person${ledger.createUniqueNumber()}@${company.domain}`;
}

export function createGarage(context) {
	return { ...STOP, garageName: "Calder Motors", email: createEmail(context) };
}

export function createMissionInput(context) {
	const type = context.pick(["repair", "repair", "tow", "redelivery"]);
	return {
		type,
		member: { name: "Amelia Hart", phone: "07700 900412", email: createEmail(context) },
		vehicle: { plate: "KX21 RPL", make: "VW", model: "Golf", vin: null },
		pickup: STOP,
		destination: type === "repair" ? null : createGarage(context),
		notes: "",
	};
}
