import { randomUUID } from "node:crypto";
import { createFieldProblem } from "./problem.js";

export function getCurrencyDigits(currency) {
	if (!Intl.supportedValuesOf("currency").includes(currency)) {
		throw createFieldProblem("currency", "is not an ISO 4217 code");
	}
	const format = new Intl.NumberFormat("en", { style: "currency", currency });
	return format.resolvedOptions().maximumFractionDigits;
}

export function addUser(state, { companyId, email, displayName, role, password }) {
	const user = {
		id: randomUUID(),
		companyId,
		displayName,
		email,
		role,
		moduleOverrides: {},
		availability: "available",
		lastLocation: null,
		isActive: true,
		hasCardTerminal: false,
		internal: { password, resetCode: null, lastOnlineAt: null, sockets: new Set() },
	};
	state.users.push(user);
	state.companies.get(companyId).internal.users.push(user);
	return user;
}

export function findUser(company, userId) {
	return company.internal.users.find((user) => user.id === userId);
}

export function getAssignee(company, userId) {
	const user = findUser(company, userId);
	if (!user?.isActive) {
		throw createFieldProblem("assigneeId", "is not an active user of the company");
	}
	return user;
}

export function sortByName(records) {
	return records.toSorted((first, second) => first.displayName.localeCompare(second.displayName));
}

/** The `layby` subcommands that seeding needs, with the signatures of dev/stack/operator.js. */
export function createOperator(state) {
	return {
		async createCompany({ name, currency, platformEmail }) {
			const company = {
				id: randomUUID(),
				name,
				modules: { payments: true, dispatch: true, sketches: true, paperForm: true },
				platformEmail,
				currency,
				currencyDigits: getCurrencyDigits(currency),
				distanceUnit: "km",
				contact: { address: "", phone: "", email: "" },
				internal: {
					users: [],
					missions: new Map(),
					changeSequence: 0,
					resultsByOperationId: new Map(),
					filesByKey: new Map(),
					documentIdsBySendId: new Map(),
					cardAttemptIds: new Set(),
				},
			};
			const platformApiKey = randomUUID();
			state.companies.set(company.id, company);
			state.callersByCredential.set(platformApiKey, { company });
			return { id: company.id, platformApiKey };
		},

		createUser: async (fields) => ({ id: addUser(state, fields).id }),

		async setCardTerminal(userId) {
			state.users.find((user) => user.id === userId).hasCardTerminal = true;
		},
	};
}
