import { STATUS_CODES } from "node:http";
import { normalizeEmail, normalizeLine } from "../../frontend/domain/input.js";

/** Any other code is a conflict with the record's state. */
const STATUS_BY_CODE = {
	unauthenticated: 401,
	invalid_credentials: 401,
	forbidden: 403,
	module_disabled: 403,
	not_found: 404,
	geo_no_result: 404,
	payload_too_large: 413,
	validation_failed: 422,
	invalid_code: 422,
	unsupported_file_type: 422,
	rate_limited: 429,
	internal_error: 500,
	service_unavailable: 503,
};

export class Problem extends Error {
	constructor(code, detail, errors) {
		super(detail);
		Object.assign(this, { code, errors, status: STATUS_BY_CODE[code] ?? 409 });
	}
}

export function createFieldProblem(field, message) {
	return new Problem("validation_failed", `${field}: ${message}`, [{ field, message }]);
}

export function sendProblem(response, { status, code, message, errors }) {
	response
		.status(status)
		.type("application/problem+json")
		.json({ title: STATUS_CODES[status], status, code, detail: message, errors });
}

export function requireFound(record, name) {
	if (!record) {
		throw new Problem("not_found", `${name} not found`);
	}
	return record;
}

/** Returns the normalised text, which must not be blank. */
export function requireLine(text, field) {
	const line = normalizeLine(text ?? "");
	if (!line) {
		throw createFieldProblem(field, "is required");
	}
	return line;
}

export function requireEmail(text, field) {
	const email = normalizeEmail(text);
	if (!email) {
		throw createFieldProblem(field, "is not an e-mail address");
	}
	return email;
}

export function parseOptionalEmail(text, field) {
	return normalizeLine(text ?? "") && requireEmail(text, field);
}
