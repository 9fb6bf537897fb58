import { randomBytes } from "node:crypto";
import { expect, test as baseTest } from "@playwright/test";
import { createCompany } from "../../dev/seed/company.js";
import { seedMission } from "../../dev/seed/mission.js";
import { createDatabasePool } from "../../dev/stack/database.js";
import { createOperator } from "../../dev/stack/operator.js";
import { createInboxClient } from "./inbox.js";
import { openPhone, signIn } from "./phone.js";
import { createTerminalClient } from "./terminal.js";

export { expect };
export { capture } from "./capture.js";
export { expectHeading, getButton, goBack, openMission, signIn } from "./phone.js";

// Playwright reads a fixture's dependencies from its first parameter, which must be a pattern.
/* eslint no-empty-pattern: ["error", { allowObjectPatternsAsParameters: true }] */
export const test = baseTest.extend({
	/** The addresses and server environment of the run's stack. */
	stack: [({}, provide) => provide(JSON.parse(process.env.LAYBY_STACK)), { scope: "worker" }],

	/** A `pg` pool on the stack's database. */
	database: [
		async ({ stack }, provide) => {
			const pool = createDatabasePool(stack.environment.DATABASE_URL);
			await provide(pool);
			await pool.end();
		},
		{ scope: "worker" },
	],

	operator: ({ stack }, provide) => provide(createOperator(stack.environment)),

	/** The test's own company, with `technician`, `secondTechnician`, `dispatcher` and `admin`. */
	async company({ stack, operator }, provide) {
		const domain = `${randomBytes(3).toString("hex")}.example`;
		await provide(await createCompany({ apiUrl: stack.apiUrl, operator, domain }));
	},

	platform: ({ company }, provide) => provide(company.platform),

	seedMission: ({ company }, provide) => provide((options) => seedMission(company, options)),

	inbox: ({ stack }, provide) => provide(createInboxClient(stack.inboxUrl)),

	/** The card terminal of `company.technician`. */
	terminal: ({ stack, company }, provide) =>
		provide(createTerminalClient(stack.cardTerminalsUrl, company.terminalId)),

	/**
	 * `openApp(user, switches)` opens another phone and returns `{page, device}`. A null `user`
	 * stays on Sign-in. `page.reload()` restarts the app. An uncaught error fails the test.
	 */
	async openApp({ browser, stack }, provide) {
		const phones = [];
		await provide(async (user, switches = {}) => {
			const phone = await openPhone(browser, stack, switches);
			phones.push(phone);
			if (user) {
				await signIn(phone.page, user);
			}
			return phone;
		});
		await Promise.all(phones.map(({ page }) => page.context().close()));
		expect(
			phones.flatMap(({ pageErrors }) => pageErrors),
			"uncaught page errors",
		).toEqual([]);
	},
});
