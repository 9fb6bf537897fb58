import { z } from "zod";
import {
	createRequiredLineSchema,
	optionalEmailSchema,
	optionalLineSchema,
	optionalPhoneSchema,
	requiredEmailSchema,
} from "./input.js";
import { ROLE_LABELS } from "./labels.js";

export const MODULE_LABELS = {
	payments: { label: "Payments", icon: "card-outline", summary: "Collect from members" },
	dispatch: {
		label: "Dispatch",
		icon: "swap-horizontal",
		summary: "Assign and transfer work",
	},
	sketches: { label: "Sketches", icon: "brush-outline", summary: "Draw scene or damage" },
	paperForm: {
		label: "Paper forms",
		icon: "document-outline",
		summary: "Photograph and send",
	},
};

export const ROLE_SUMMARIES = {
	technician: "Works on their own missions.",
	dispatcher: "Also sees and assigns every mission, when Dispatch is on.",
	admin: "Does what a dispatcher does, and manages users and company settings.",
};

export const UNKNOWN_CURRENCY_MESSAGE = "That isn’t a currency code. Use one such as GBP or EUR.";

/** The company's text settings. `address`, `phone` and `email` are those of its `contact`. */
export const companySettingSchemas = {
	name: createRequiredLineSchema("Enter the company’s name."),
	platformEmail: requiredEmailSchema,
	currency: optionalLineSchema.toUpperCase().regex(/^[A-Z]{3}$/, UNKNOWN_CURRENCY_MESSAGE),
	address: optionalLineSchema,
	phone: optionalPhoneSchema,
	email: optionalEmailSchema,
};

export function getCompanySetting(company, name) {
	return company.contact[name] ?? company[name];
}

/** Returns the body of the request that sets one text setting. `contact` is sent whole. */
export function createCompanyPatch(company, name, value) {
	return name in company.contact
		? { contact: { ...company.contact, [name]: value } }
		: { [name]: value };
}

export function isLastAdministrator(users, user) {
	const administrators = users.filter(({ role, isActive }) => role === "admin" && isActive);
	return administrators.length === 1 && administrators[0].id === user.id;
}

export const invitationSchema = z.object({
	displayName: createRequiredLineSchema("Enter their name."),
	email: requiredEmailSchema,
	role: z.enum(Object.keys(ROLE_LABELS)),
});

/** Returns `overrides` with one module set. A null `value` restores the company default. */
export function setModuleOverride(overrides, moduleName, value) {
	return Object.fromEntries(
		Object.entries({ ...overrides, [moduleName]: value }).filter(([, isOn]) => isOn !== null),
	);
}
