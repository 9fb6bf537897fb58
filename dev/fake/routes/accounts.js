import { randomUUID } from "node:crypto";
import { codeRedemptionSchema } from "../../../frontend/domain/accounts.js";
import { normalizeEmail } from "../../../frontend/domain/input.js";
import { createReference } from "../../../frontend/domain/reference.js";
import { issueSession, revokeSessions } from "../authentication.js";
import { addUser } from "../companies.js";
import { createFieldProblem, Problem, requireEmail } from "../problem.js";

/** Returns `XXXX-XXXX`, in the alphabet of a mission reference. */
export function generateCode() {
	return createReference(randomUUID()).replace("LB-", "");
}

function isSameCode(typedCode, code) {
	const { data } = codeRedemptionSchema.shape.code.safeParse(typedCode);
	return Boolean(code) && data === code.replace("-", "");
}

function checkNewPassword(password) {
	const { error } = codeRedemptionSchema.shape.password.safeParse(password);
	if (error) {
		throw createFieldProblem("password", error.issues[0].message);
	}
}

function createCodeProblem() {
	return new Problem("invalid_code", "the code is wrong, expired or already used");
}

function findUserByEmail(state, typedEmail) {
	return state.users.find((user) => user.email === normalizeEmail(typedEmail));
}

function replacePassword(state, user, password) {
	Object.assign(user.internal, { password, resetCode: null });
	revokeSessions(state, user);
	return issueSession(state, user);
}

export const accountHandlers = {
	login({ state, body }) {
		const user = findUserByEmail(state, body.email);
		if (!user?.isActive || user.internal.password !== body.password) {
			throw new Problem("invalid_credentials", "email or password is incorrect");
		}
		return issueSession(state, user);
	},

	refreshSession: ({ state, user }) => issueSession(state, user),

	changePassword({ state, user, body }) {
		if (body.currentPassword !== user.internal.password) {
			throw createFieldProblem("currentPassword", "is incorrect");
		}
		checkNewPassword(body.password);
		return replacePassword(state, user, body.password);
	},

	requestPasswordReset({ state, body }) {
		const user = findUserByEmail(state, requireEmail(body.email, "email"));
		if (user?.isActive) {
			user.internal.resetCode = generateCode();
			state.sendMail({
				to: user.email,
				subject: "Reset your Layby password",
				text: `Enter this code in the Layby app: ${user.internal.resetCode}`,
			});
		}
	},

	confirmPasswordReset({ state, body }) {
		checkNewPassword(body.password);
		const user = findUserByEmail(state, body.email);
		if (!user?.isActive || !isSameCode(body.code, user.internal.resetCode)) {
			throw createCodeProblem();
		}
		return replacePassword(state, user, body.password);
	},

	acceptInvitation({ state, body }) {
		checkNewPassword(body.password);
		const invitation = state.invitations.find(
			({ email, internal }) =>
				email === normalizeEmail(body.email) && isSameCode(body.code, internal.code),
		);
		if (!invitation || findUserByEmail(state, body.email)) {
			throw createCodeProblem();
		}
		state.invitations = state.invitations.filter((other) => other !== invitation);
		const { companyId } = invitation.internal;
		return issueSession(
			state,
			addUser(state, { ...invitation, companyId, password: body.password }),
		);
	},
};
