import { joinDetails } from "../utils/text.js";
import { PROBLEM_LABELS, STATUS_LABELS } from "./labels.js";
import { STEP_FIELDS } from "./stepFields.js";

const MOVE_TITLES = {
	accepted: "Mission accepted",
	en_route: "On the way",
	on_site: "Arrived on site",
	in_progress: "Work started",
	loaded: "Vehicle loaded",
	delivered: "Vehicle delivered",
	finished: "Mission finished",
	refused: "Mission refused",
	cancelled: "Cancelled by the platform",
};

const CREATION_TITLES = {
	platform: "Sent by the platform",
	phone: "Created from a phone call",
	road: "Created on the road",
};

const TRANSFER_OUTCOMES = {
	accepted: { title: "Transfer accepted", tone: "info" },
	declined: { title: "Transfer declined", tone: "warning" },
	expired: { title: "Transfer expired", tone: "warning" },
};

const CHANGE_LABELS = {
	member: "Member",
	vehicle: "Vehicle",
	pickup: "Pickup address",
	destination: "Garage",
	notes: "Notes",
};

function describeCreation(event, mission) {
	return {
		title: CREATION_TITLES[mission.source],
		detail: joinDetails(event.userName, event.targetName && `Assigned to ${event.targetName}`),
		icon: "add",
		tone: "neutral",
	};
}

function describeTransition(event) {
	const detail = joinDetails(event.userName, event.reason);
	const { icon, tone } = STATUS_LABELS[event.toStatus];
	if (event.toStatus === "transferring") {
		const title = event.targetName ? `Transfer offered to ${event.targetName}` : "Transfer offered";
		return { title, detail, icon, tone };
	}
	if (event.fromStatus === "transferring" && event.toStatus !== "cancelled") {
		const outcome = TRANSFER_OUTCOMES[event.transferState];
		if (outcome) {
			const name = event.targetName ?? event.userName;
			const isUnanswered = event.transferState === "expired" && name;
			return {
				...outcome,
				detail: isUnanswered ? `Not answered by ${name}` : joinDetails(name),
				icon: STATUS_LABELS.transferring.icon,
			};
		}
	}
	if (event.toStatus === "assigned") {
		return {
			title: event.targetName ? `Assigned to ${event.targetName}` : "Mission assigned",
			detail: event.userName ? `By ${event.userName}` : "By the platform",
			icon: "person-add",
			tone: "neutral",
		};
	}
	return { title: MOVE_TITLES[event.toStatus], detail, icon, tone };
}

function describeProblem(event) {
	const problem = PROBLEM_LABELS[event.problem];
	return {
		title: problem ? `Problem reported: ${problem.toLowerCase()}` : "Problem reported",
		detail: joinDetails(event.userName, event.reason),
		icon: "warning",
		tone: "warning",
	};
}

function describeRejectedTransition(event) {
	return {
		title: `${MOVE_TITLES[event.toStatus] ?? "Step"} (not applied)`,
		detail: joinDetails(event.userName, event.reason),
		icon: "time",
		tone: "neutral",
	};
}

function describeRejectedUpdate(event, mission) {
	const { typeData, ...details } = event.changes ?? {};
	const labels = [
		...Object.keys(details).map((name) => CHANGE_LABELS[name]),
		...STEP_FIELDS[mission.type]
			.filter((field) => typeData?.[field.name] !== undefined)
			.map((field) => field.label),
	];
	return {
		title: "Details changed (not applied)",
		detail: joinDetails(event.userName, labels.filter(Boolean).join(", ")),
		icon: "time",
		tone: "neutral",
	};
}

function describeDropOff(event) {
	return {
		title: "Night drop-off",
		detail: joinDetails(
			event.userName,
			`Vehicle: ${event.vehicleLocation}`,
			`Keys: ${event.keyLocation}`,
		),
		icon: "moon",
		tone: "info",
	};
}

function describeOnlineSignature(event) {
	return {
		title: "Garage signed online",
		detail: event.signerName,
		icon: "create",
		tone: "success",
	};
}

// An installed app can meet an event type that a newer server has introduced.
function describeUnknownEvent(event) {
	return {
		title: "Mission updated",
		detail: joinDetails(event.userName),
		icon: "ellipse",
		tone: "neutral",
	};
}

const DESCRIBERS = {
	created: describeCreation,
	transition: describeTransition,
	problemReported: describeProblem,
	rejectedTransition: describeRejectedTransition,
	rejectedUpdate: describeRejectedUpdate,
	dropOffRecorded: describeDropOff,
	dropOffSigned: describeOnlineSignature,
};

/** Returns `{title, detail, icon, tone}` for a MissionEvent. `detail` may be empty. */
export function describeEvent(event, mission) {
	const description = (DESCRIBERS[event.type] ?? describeUnknownEvent)(event, mission);
	return event.isLate
		? { ...description, detail: joinDetails(description.detail, "Received late") }
		: description;
}
