import { PASSWORD, STAFF } from "../seed/company.js";
import { SEED_DOMAIN } from "../seed/index.js";

function printRows(title, rows) {
	console.log(`\n${title}`);
	rows.forEach(([label, value]) => console.log(`  ${label.padEnd(20)}${value}`));
}

/** Prints `[label, address]` rows, then the seeded logins. */
export function printSummary(addressRows) {
	printRows("Layby is running. Ctrl-C stops everything.", addressRows);
	printRows(
		`Logins, all with the password ${PASSWORD}`,
		Object.values(STAFF).map(({ role, mailbox }) => [role, `${mailbox}@${SEED_DOMAIN}`]),
	);
}
