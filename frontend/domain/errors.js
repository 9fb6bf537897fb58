/** A refusal or failure with a stable `code`, from the server or from a rule on the phone. */
export class AppError extends Error {
	constructor(code, message, { fieldErrors = [], status, retryAfterMs, cause } = {}) {
		super(message, { cause });
		this.name = "AppError";
		this.code = code;
		this.fieldErrors = fieldErrors;
		this.status = status;
		this.retryAfterMs = retryAfterMs;
	}
}

/** Whether sending the same request again can succeed. */
export function isTemporaryError(error) {
	const isRefusal = error.status >= 400 && error.status < 500;
	return !isRefusal || [401, 408, 429].includes(error.status);
}

const MESSAGES = {
	already_in_company: "That address already belongs to someone in your company.",
	annotations_too_large: "This drawing is too detailed to save. Undo a few strokes and try again.",
	card_attempt_unresolved: "A card payment on this mission is still being checked.",
	card_terminal_missing: "You have no card terminal. Ask your company to assign one.",
	file_missing: "The file is no longer on this phone.",
	file_not_ready: "The PDF hasn’t been made yet. Try again in a moment.",
	finish_requirements_missing: "Some photos, signatures or details are still missing.",
	forbidden: "Your account isn’t allowed to do that.",
	geo_no_result: "No address was found there.",
	geo_unavailable: "Address lookup isn’t available right now.",
	internal_error: "The server had a problem. Try again in a moment.",
	invalid_code: "That code is wrong, has expired or was already used.",
	invalid_credentials: "The e-mail or password is wrong.",
	invalid_transition: "The mission has already moved on.",
	last_administrator: "The company needs at least one active administrator.",
	link_failed: "No app on this phone can open that.",
	location_refused: "Location is switched off for Layby. Type the address instead.",
	location_unavailable: "Your position couldn’t be found. Type the address instead.",
	media_limit_reached:
		"A mission holds 60 photos, sketches and signatures, with room kept for the required ones. Delete one to add another.",
	mission_closed: "The mission is closed and can’t be changed.",
	module_disabled: "Your company has switched this feature off.",
	network_unreachable: "No connection to the server. Check your signal and try again.",
	not_found: "This is no longer available to you.",
	payload_too_large: "That is too large to send.",
	payment_read_only: "This payment can no longer be changed.",
	rate_limited: "Too many attempts. Wait a few minutes and try again.",
	send_limit_reached:
		"The link has been sent 10 times, which is the limit. The garage can still sign on this phone.",
	service_unavailable: "The server is busy. Try again in a moment.",
	signature_missing: "A name and a signature are needed.",
	stale_assignment: "The mission is now with someone else.",
	storage_full: "This phone’s storage is full. Free some space and try again.",
	superseded: "Someone else changed the same details, and their version was kept.",
	target_unavailable: "That technician isn’t available.",
	transfer_ended: "This transfer has already ended.",
	transfer_pending: "A transfer is already waiting for an answer.",
	unauthenticated: "Your session has ended. Sign in again.",
	unsupported_file_type: "That file isn’t a picture that Layby can read.",
	validation_failed: "Some details weren’t accepted.",
};

const FIELD_LABELS = {
	amountMinor: "amount",
	assigneeId: "technician",
	destination: "garage",
	"destination.address": "garage’s address",
	"destination.email": "garage’s e-mail",
	"destination.garageName": "garage’s name",
	"member.email": "member’s e-mail",
	"member.name": "member’s name",
	"member.phone": "member’s phone number",
	notes: "notes",
	pickup: "pickup address",
	"pickup.address": "pickup address",
	recipients: "e-mail address",
	"vehicle.plate": "plate",
};

/** Whether the app has words for the error. Native modules give their faults a `code` too. */
export function isExpectedError(error) {
	return error.code in MESSAGES;
}

/** Words any error, or a `{code, fieldErrors}` rejection, for the user. */
export function describeError(error) {
	const message = MESSAGES[error?.code] ?? "Something went wrong. Try again.";
	const fieldLabel = FIELD_LABELS[error?.fieldErrors?.[0]?.field];
	return fieldLabel ? `${message} Check the ${fieldLabel}.` : message;
}

/** Words a failure to read the phone's own data. Reinstalling would delete unsent work. */
export function describeStorageError(error) {
	return error.code === "storage_full"
		? describeError(error)
		: "Layby can’t read its saved data. If this keeps happening, restart your phone. Don’t reinstall: unsent work would be lost.";
}
