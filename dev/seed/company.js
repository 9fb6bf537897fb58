import { createPlatformClient, signIn } from "../stack/apiClient.js";

export const PASSWORD = "layby-dev-password";

/** The staff of every seeded company. Only the first technician has a card terminal. */
export const STAFF = {
	technician: { displayName: "Alex Morgan", mailbox: "alex", role: "technician" },
	secondTechnician: { displayName: "Sam Okafor", mailbox: "sam", role: "technician" },
	dispatcher: { displayName: "Dana Whitfield", mailbox: "dana", role: "dispatcher" },
	admin: { displayName: "Ruth Ainsworth", mailbox: "ruth", role: "admin" },
};

/**
 * Creates a company with its STAFF signed in. `domain` makes the company's e-mail addresses and
 * its terminal ID unique in the database.
 */
export async function createCompany({ apiUrl, operator, domain, currency = "GBP" }) {
	const name = "Northgate Recovery";
	const platformEmail = `platform@${domain}`;
	const { id, platformApiKey } = await operator.createCompany({ name, currency, platformEmail });
	const terminalId = `T100-${domain.split(".")[0]}`;

	async function createUser({ displayName, mailbox, role = "technician" }) {
		const credentials = { email: `${mailbox}@${domain}`, password: PASSWORD };
		await operator.createUser({ companyId: id, displayName, role, ...credentials });
		return signIn(apiUrl, credentials);
	}

	const users = Object.fromEntries(
		await Promise.all(
			Object.entries(STAFF).map(async ([key, person]) => [key, await createUser(person)]),
		),
	);
	await operator.setCardTerminal(users.technician.id, terminalId);
	await users.admin.api.patch("/company", {
		contact: {
			address: "Unit 4, Cross Green Way, Leeds LS9 0SE",
			phone: "0113 496 0142",
			email: `office@${domain}`,
		},
	});

	return {
		id,
		name,
		domain,
		currency,
		platformEmail,
		platformApiKey,
		terminalId,
		platform: createPlatformClient(apiUrl, platformApiKey),
		createUser,
		...users,
	};
}
