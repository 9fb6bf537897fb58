import { DOCUMENT_LABELS, MEDIA_CATEGORY_LABELS, PROBLEM_LABELS, STATUS_LABELS } from "./labels.js";
import { isMissionCreation } from "./missionView.js";

function describeMedia({ kind, category }) {
	const label = MEDIA_CATEGORY_LABELS[category];
	return kind === "photo" ? `${label} photo` : label;
}

const OPERATION_DESCRIPTIONS = {
	"mission.create": () => ({ title: "New mission", icon: "add-circle-outline" }),
	"mission.update": (payload) => ({
		title: payload.typeData ? "Step details" : "Mission details",
		icon: "create-outline",
	}),
	"mission.transition": ({ toStatus }) => ({
		title: `Status: ${STATUS_LABELS[toStatus].label}`,
		icon: STATUS_LABELS[toStatus].icon,
	}),
	"missionEvent.create": ({ problem }) => ({
		title: `Problem: ${PROBLEM_LABELS[problem]}`,
		icon: "warning-outline",
	}),
	"media.create": (payload) => ({ title: describeMedia(payload), icon: "image-outline" }),
	"media.update": () => ({ title: "Photo annotations", icon: "brush-outline" }),
	"media.delete": () => ({ title: "Deleted picture", icon: "trash-outline" }),
	"dropOff.create": () => ({ title: "Night drop-off", icon: "moon-outline" }),
	"dropOff.resend": () => ({ title: "Signing link", icon: "mail-outline" }),
	"payment.create": () => ({ title: "Payment", icon: "wallet-outline" }),
	"payment.update": () => ({ title: "Voided payment", icon: "wallet-outline" }),
	"user.update": () => ({ title: "Availability", icon: "person-outline" }),
};

/**
 * Describes a queued operation for the user. `state` is "waiting", "retrying" or "rejected".
 * A rejected status move cannot be retried, because the mission has moved on.
 */
export function describeOperation(operation) {
	const { id, missionId, entity, op, payload, rejection, lastError, createdAt } = operation;
	return {
		id,
		source: "operation",
		missionId,
		createdAt,
		...OPERATION_DESCRIPTIONS[`${entity}.${op}`](payload),
		state: rejection ? "rejected" : lastError ? "retrying" : "waiting",
		error: rejection ?? (lastError && { code: lastError }),
		canCorrect: Boolean(rejection) && isMissionCreation(operation),
		canRetry: Boolean(rejection) && op !== "transition",
	};
}

/** Describes a queued file for the user. `state` can also be "unconfirmed". */
export function describeUpload(upload) {
	const isDocument = upload.entity === "document";
	const pendingState = upload.error ? "retrying" : "waiting";
	return {
		id: upload.id,
		source: "upload",
		missionId: upload.missionId,
		createdAt: upload.createdAt,
		title: isDocument ? DOCUMENT_LABELS[upload.kind] : `${describeMedia(upload)} file`,
		icon: isDocument ? "document-text-outline" : "cloud-upload-outline",
		state: upload.state === "pending" ? pendingState : upload.state,
		error: upload.error,
		canCorrect: false,
		canRetry: upload.state === "rejected",
	};
}
