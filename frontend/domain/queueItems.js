import { getMediaTitle } from "./gallery.js";
import { DOCUMENT_LABELS, PROBLEM_LABELS, STATUS_LABELS } from "./labels.js";
import { isMissionCreation } from "./missionView.js";
import { listRejectedInput } from "./rejectedInput.js";

const FINAL_CODES = ["mission_closed", "payment_read_only"];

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
	"media.create": (payload) => ({ title: getMediaTitle(payload), icon: "image-outline" }),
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
 * A status move, or a change to a record that is final, would only be rejected again.
 */
export function describeOperation(operation, company) {
	const { id, missionId, entity, op, payload, rejection, lastError, createdAt } = operation;
	return {
		id,
		source: "operation",
		missionId,
		createdAt,
		...OPERATION_DESCRIPTIONS[`${entity}.${op}`](payload),
		state: rejection ? "rejected" : lastError ? "retrying" : "waiting",
		error: rejection ?? (lastError && { code: lastError }),
		input: rejection ? listRejectedInput(operation, company) : [],
		canCorrect: Boolean(rejection) && isMissionCreation(operation),
		canRetry: Boolean(rejection) && op !== "transition" && !FINAL_CODES.includes(rejection.code),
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
		title: isDocument ? DOCUMENT_LABELS[upload.kind] : `${getMediaTitle(upload)} file`,
		icon: isDocument ? "document-text-outline" : "cloud-upload-outline",
		state: upload.state === "pending" ? pendingState : upload.state,
		error: upload.error,
		input: [],
		canCorrect: false,
		canRetry: upload.state === "rejected",
	};
}
