import { randomUUID } from "node:crypto";
import { isLastAdministrator } from "../../../frontend/domain/administration.js";
import { DAY_MS } from "../../../frontend/utils/time.js";
import { requireAdmin, revokeSessions } from "../authentication.js";
import { findUser, getCurrencyDigits, sortByName } from "../companies.js";
import {
	parseOptionalEmail,
	Problem,
	requireEmail,
	requireFound,
	requireLine,
} from "../problem.js";
import { closeSockets } from "../socket.js";
import { generateCode } from "./accounts.js";

const INVITATION_LIFETIME_MS = 7 * DAY_MS;

function listInvitations({ state, company }) {
	return state.invitations.filter(({ internal }) => internal.companyId === company.id);
}

function getInvitation(context) {
	const { invitationId } = context.parameters;
	const invitation = listInvitations(context).find(({ id }) => id === invitationId);
	return requireFound(invitation, "invitation");
}

function sendInvitation({ state, company }, invitation) {
	const code = generateCode();
	invitation.internal = { companyId: company.id, code };
	invitation.expiresAt = new Date(Date.now() + INVITATION_LIFETIME_MS).toISOString();
	const query = new URLSearchParams({ email: invitation.email, code });
	state.sendMail({
		to: invitation.email,
		subject: `Invitation to join ${company.name} on Layby`,
		text: `Enter the code ${code} in the Layby app, or open layby://invitation?${query}`,
	});
	return invitation;
}

export const administrationHandlers = {
	updateCompany(context) {
		requireAdmin(context);
		const { company, body } = context;
		const { name, platformEmail, distanceUnit, contact, ...others } = { ...company, ...body };
		const currency = others.currency.trim().toUpperCase();
		Object.assign(company, {
			name: requireLine(name, "name"),
			platformEmail: requireEmail(platformEmail, "platformEmail"),
			currency,
			currencyDigits: getCurrencyDigits(currency),
			distanceUnit,
			modules: { ...company.modules, ...body.modules },
			contact: { ...contact, email: parseOptionalEmail(contact.email, "contact.email") },
		});
		company.internal.users.forEach(closeSockets);
		return company;
	},

	listUsers(context) {
		requireAdmin(context);
		return {
			users: sortByName(context.company.internal.users),
			invitations: sortByName(listInvitations(context)),
		};
	},

	updateUser(context) {
		requireAdmin(context);
		const { state, company, parameters, body } = context;
		const user = requireFound(findUser(company, parameters.userId), "user");
		const { role, isActive, moduleOverrides } = { ...user, ...body };
		if (isLastAdministrator(company.internal.users, user) && (role !== "admin" || !isActive)) {
			throw new Problem("last_administrator", "the company needs an active administrator");
		}
		Object.assign(user, { role, isActive, moduleOverrides });
		if (!isActive) {
			revokeSessions(state, user);
		}
		closeSockets(user);
		return user;
	},

	createInvitation(context) {
		requireAdmin(context);
		const { state, company, body } = context;
		const email = requireEmail(body.email, "email");
		const displayName = requireLine(body.displayName, "displayName");
		if (company.internal.users.some((user) => user.email === email)) {
			throw new Problem("already_in_company", "email belongs to a user of this company");
		}
		let invitation = listInvitations(context).find((other) => other.email === email);
		if (!invitation) {
			invitation = { id: randomUUID(), email };
			state.invitations.push(invitation);
		}
		return sendInvitation(context, Object.assign(invitation, { displayName, role: body.role }));
	},

	resendInvitation(context) {
		requireAdmin(context);
		return sendInvitation(context, getInvitation(context));
	},

	revokeInvitation(context) {
		requireAdmin(context);
		const invitation = getInvitation(context);
		context.state.invitations = context.state.invitations.filter((other) => other !== invitation);
	},
};
