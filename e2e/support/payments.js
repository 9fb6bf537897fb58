import { drawSignature } from "./evidence.js";
import { expectHeading, getButton, openMission } from "./fixtures.js";

export function getPaymentRow(page) {
	return getButton(page, /^\W*Payment/);
}

/** Opens the list of a mission that has a payment. */
export async function openPayments(page, mission) {
	await openMission(page, mission);
	await getPaymentRow(page).click();
	await expectHeading(page, "Payments");
}

/** Opens the form of a mission that has no payment. */
export async function openPaymentForm(page, mission) {
	await openMission(page, mission);
	await getPaymentRow(page).click();
	await expectHeading(page, "New payment");
}

export async function fillPaymentForm(page, { amount = "45.00", method, reason = "Call-out fee" }) {
	await page.getByRole("textbox", { name: "Amount" }).fill(amount);
	await page.getByRole("combobox", { name: "Payment method" }).selectOption({ label: method });
	await page.getByRole("textbox", { name: "Reason" }).fill(reason);
}

/** Goes from the payment form to the member's review. */
export async function reviewPayment(page, fields) {
	await fillPaymentForm(page, fields);
	await getButton(page, "Review with the member").click();
	await expectHeading(page, "Check and sign");
}

export async function takePayment(page, fields) {
	await reviewPayment(page, fields);
	await drawSignature(page);
	await getButton(page, "Validate payment").click();
}

/** Makes the company's card attempts old enough for the server to stop waiting for a result. */
export async function backdateCardAttempts(database, company) {
	await database.query(
		"UPDATE card_attempts SET created_at = created_at - interval '10 minutes' WHERE company_id = $1",
		[company.id],
	);
}
