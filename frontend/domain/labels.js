/** `tone` is a theme tone: "warning" needs an answer, "info" is under way. Icons are Ionicons. */
export const STATUS_LABELS = {
	assigned: { label: "New", icon: "notifications", tone: "warning" },
	accepted: { label: "Accepted", icon: "checkmark", tone: "info" },
	en_route: { label: "En route", icon: "navigate", tone: "info" },
	on_site: { label: "On site", icon: "location", tone: "info" },
	in_progress: { label: "Working", icon: "build", tone: "info" },
	loaded: { label: "Loaded", icon: "car", tone: "info" },
	delivered: { label: "Delivered", icon: "flag", tone: "info" },
	finished: { label: "Finished", icon: "checkmark-circle", tone: "success" },
	cancelled: { label: "Cancelled", icon: "close-circle", tone: "danger" },
	refused: { label: "Refused", icon: "close-circle", tone: "danger" },
	transferring: { label: "Transfer", icon: "swap-horizontal", tone: "warning" },
};

const UNASSIGNED_LABEL = { label: "Unassigned", icon: "person-add", tone: "warning" };

const PROBLEM_LABEL = { label: "Problem", icon: "warning", tone: "warning" };

export function getStatusLabel(mission) {
	if (mission.problemReportedAt && !mission.closedAt && mission.status !== "transferring") {
		return PROBLEM_LABEL;
	}
	return mission.status === "assigned" && !mission.assigneeId
		? UNASSIGNED_LABEL
		: STATUS_LABELS[mission.status];
}

export const TYPE_LABELS = {
	repair: { label: "On-site repair", icon: "construct", detailsTitle: "Repair details" },
	tow: { label: "Towing", icon: "car", detailsTitle: "Towing details" },
	redelivery: { label: "Redelivery", icon: "key", detailsTitle: "Redelivery details" },
};

export const SOURCE_LABELS = { platform: "Platform", phone: "Phone call", road: "On the road" };

export const AVAILABILITY_LABELS = {
	available: { label: "Available", tone: "success" },
	busy: { label: "Busy", tone: "warning" },
	off: { label: "Off duty", tone: "neutral" },
};

export const ROLE_LABELS = {
	technician: "Technician",
	dispatcher: "Dispatcher",
	admin: "Administrator",
};

export const MEDIA_CATEGORY_LABELS = {
	front: "Front",
	rear: "Rear",
	left: "Left",
	right: "Right",
	damage: "Damage",
	dropOff: "Drop-off",
	other: "Other",
	paperForm: "Paper form",
	blank: "Sketch",
	vehicleOutline: "Vehicle sketch",
	mission: "Signature",
	payment: "Payment signature",
};

export const SIGNER_LABELS = { technician: "Technician", member: "Member", garage: "Garage" };

export const DOCUMENT_LABELS = { pickup: "Vehicle pickup record", report: "Intervention report" };

export const PROBLEM_LABELS = {
	vehicleGone: "Vehicle gone",
	memberAbsent: "Member absent",
	unsafe: "Unsafe to work",
	createdByMistake: "Created by mistake",
};

export const PAYMENT_METHOD_LABELS = {
	card: { label: "Card", icon: "card" },
	cash: { label: "Cash", icon: "cash" },
	cheque: { label: "Cheque", icon: "document-text" },
	transfer: { label: "Bank transfer", icon: "business" },
};

export const PAYMENT_STATE_LABELS = {
	draft: { label: "Draft", icon: "create", tone: "warning" },
	validated: { label: "Validated", icon: "checkmark-circle", tone: "success" },
	captured: { label: "Paid", icon: "checkmark-circle", tone: "success" },
	failed: { label: "Failed", icon: "alert-circle", tone: "danger" },
	voided: { label: "Voided", icon: "ban", tone: "neutral" },
};

/** Returns make and model as one phrase, which is empty when both are unknown. */
export function formatVehicle({ make, model }) {
	return `${make} ${model}`.trim();
}

/** Returns the address, or the coordinates when there is none. */
export function formatAddress({ address, lat, lng }) {
	return address || (lat == null ? "" : formatCoordinates({ lat, lng }));
}

export function formatCoordinates({ lat, lng }) {
	return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
