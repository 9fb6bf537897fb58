import { formatAddress } from "./labels.js";
import { LIMITS } from "./limits.js";

const ACTIONS_BY_DIAGNOSIS = {
	"Flat battery": ["Jump start", "Battery replaced"],
	Puncture: ["Spare wheel fitted", "Tyre repaired"],
	"Out of fuel": ["Fuel supplied"],
	"Keys locked in": ["Vehicle unlocked"],
	"Wrong fuel": ["Tank drained", "Fuel supplied"],
	Overheating: ["Coolant topped up"],
	"Warning light": ["Fault codes read"],
	"Electrical fault": ["Fuse replaced", "Fault codes read"],
};

const COMMON_PARTS = ["Battery", "Fuse", "Bulb", "Tyre sealant", "Coolant", "Engine oil"];

/** Returns every action, beginning with those that suit the diagnosis. */
function getActionSuggestions(diagnosis) {
	const relatedActions = Object.entries(ACTIONS_BY_DIAGNOSIS)
		.filter(([name]) => diagnosis.toLowerCase().includes(name.toLowerCase()))
		.flatMap(([, actions]) => actions);
	const allActions = Object.values(ACTIONS_BY_DIAGNOSIS).flat();
	return [...new Set([...relatedActions, ...allActions, "Advised to visit a garage"])];
}

/** Returns the one-tap answers of a step field, given the form's current `values`. */
export function getStepSuggestions(field, mission, values) {
	const { destination, member } = mission;
	switch (field.name) {
		case "diagnosis":
			return Object.keys(ACTIONS_BY_DIAGNOSIS);
		case "actionTaken":
			return getActionSuggestions(values.diagnosis);
		case "parts":
			return COMMON_PARTS;
		case "deliveryAddress":
			return destination ? [formatAddress(destination) || destination.garageName] : [];
		case "recipientName":
			return [member.name];
		default:
			return [];
	}
}

export function hasLine(text, line) {
	return text.split("\n").some((candidate) => candidate.trim() === line);
}

/** Adds `line` below what is typed, or removes it when it is there. Other text is never lost. */
export function toggleLine(text, line) {
	if (hasLine(text, line)) {
		return text
			.split("\n")
			.filter((candidate) => candidate.trim() !== line)
			.join("\n");
	}
	const result = text.trim() === "" ? line : `${text.trimEnd()}\n${line}`;
	return result.length <= LIMITS.paragraphLength ? result : text;
}
