import { drawSignature } from "../support/evidence.js";
import {
	capture,
	expect,
	expectHeading,
	getButton,
	goBack,
	openMission,
	test,
} from "../support/fixtures.js";
import {
	backdateCardAttempts,
	fillPaymentForm,
	getPaymentRow,
	openPaymentForm,
	openPayments,
	takePayment,
} from "../support/payments.js";

const LONG_REASON =
	"Recovery from a ditch with the winch, two hours of waiting time and a second journey to collect the trailer";

test("taking cash", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page, device } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await capture(page, "payment-form-blank");
	await page.getByRole("textbox", { name: "Amount" }).fill("1,250");
	await getButton(page, "Review with the member").click();
	await capture(page, "payment-form-errors");
	await device.setOnline(false);
	await fillPaymentForm(page, { method: "Cash" });
	await capture(page, "payment-form-offline");
	await getButton(page, "Discard draft").click();
	await capture(page, "payment-form-discard");
	await getButton(page, "Keep it").click();

	await getButton(page, "Review with the member").click();
	await getButton(page, "Validate payment").click();
	await capture(page, "payment-review-unsigned");
	await drawSignature(page);
	await capture(page, "payment-review-signed");
	await getButton(page, "Validate payment").click();
	await expectHeading(page, "Payment validated");
	await capture(page, "payment-validated");

	await getButton(page, "Void").click();
	await getButton(page, "Wrong amount").click();
	await capture(page, "payment-void");
	await getButton(page, "Void payment").click();
	await expectHeading(page, "Payment voided");
	await capture(page, "payment-voided");
});

test("the list", async ({ company, seedMission, openApp }) => {
	const payments = [
		{},
		{ amountMinor: 1_000_000, method: "transfer", reason: LONG_REASON },
		{ amountMinor: 1999, method: "cheque", reason: "Fuel", voidReason: "Wrong amount" },
		{ amountMinor: 12_900, method: "card", reason: "Parts" },
	];
	const mission = await seedMission({ status: "in_progress", payments });
	const finishedMission = await seedMission({ status: "finished", payments: [{}] });
	const { page, device } = await openApp(company.technician);
	await openPayments(page, mission);
	await getButton(page, "Take a payment").click();
	await fillPaymentForm(page, { amount: "30", method: "Cash", reason: "Labour" });
	await goBack(page);
	await expect(getButton(page, "Continue the draft")).toBeVisible();
	await capture(page, "payments-list");

	await getButton(page, /Bank transfer/).click();
	await capture(page, "payment-long-text");
	await goBack(page);
	await device.setOnline(false);
	await getButton(page, /£129\.00/).click();
	await capture(page, "card-offline");

	await page.reload();
	await openMission(page, finishedMission, "Done");
	const paymentRow = getButton(page, /£45\.00.*Cash/);
	await capture(page, "payments-section", { prepare: () => paymentRow.scrollIntoViewIfNeeded() });
	await paymentRow.click();
	await capture(page, "payment-read-only");
});

test("no terminal", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "in_progress", assignee: company.secondTechnician });
	const { page } = await openApp(company.secondTechnician);
	await openPaymentForm(page, mission);
	await capture(page, "payment-form-no-terminal");
});

test("the card reader", async ({ company, seedMission, openApp, terminal }) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await takePayment(page, { amount: "129", method: "Card", reason: "Parts" });
	await expectHeading(page, "Waiting for the card");
	await capture(page, "card-waiting");

	for (const [outcome, heading, name] of [
		["decline", "Card declined", "card-declined"],
		["cancel", "Card payment cancelled", "card-cancelled"],
	]) {
		await terminal.answerPayment(outcome);
		await expectHeading(page, heading);
		await capture(page, name);
		await getButton(page, "Try again").click();
	}

	await terminal.answerPayment("dropConnection");
	await expectHeading(page, "Checking the result");
	await capture(page, "card-checking");
	await terminal.answerPayment("approve");
	await expectHeading(page, "Card approved");
	await capture(page, "card-approved");
});

test("an unknown card outcome", async ({ company, database, seedMission, openApp, terminal }) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await takePayment(page, { amount: "129", method: "Card", reason: "Parts" });
	await terminal.answerPayment("loseRecord");
	await backdateCardAttempts(database, company);
	await expectHeading(page, "Needs an administrator");
	await capture(page, "card-unknown");
	await goBack(page);
	await getPaymentRow(page).click();
	await capture(page, "payments-blocked");

	const admin = await openApp(company.admin);
	await getButton(admin.page, "Settings").click();
	await admin.device.setOnline(false);
	await getButton(admin.page, /Card checks/).click();
	await expectHeading(admin.page, "You’re offline");
	await capture(admin.page, "card-checks-offline");
	await admin.device.setOnline(true);
	await getButton(admin.page, "Try again").click();
	await expect(getButton(admin.page, "Charged")).toBeVisible();
	await capture(admin.page, "card-checks");
	await getButton(admin.page, "Charged").click();
	await capture(admin.page, "card-checks-charged");
	await getButton(admin.page, "Cancel").click();
	await getButton(admin.page, "Not charged").click();
	await capture(admin.page, "card-checks-not-charged");
	await getButton(admin.page, "Record as not charged").click();
	await expectHeading(admin.page, "Nothing to check");
	await capture(admin.page, "card-checks-empty");
});
