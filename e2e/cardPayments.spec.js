import { drawSignature } from "./support/evidence.js";
import { expect, expectHeading, getButton, test as baseTest } from "./support/fixtures.js";
import {
	backdateCardAttempts,
	openPaymentForm,
	openPayments,
	reviewPayment,
	takePayment,
} from "./support/payments.js";

const test = baseTest.extend({
	mission: async ({ seedMission }, provide) =>
		provide(await seedMission({ status: "in_progress" })),

	/** The technician's phone, on the mission's payment form. */
	async phone({ company, mission, openApp }, provide) {
		const phone = await openApp(company.technician);
		await openPaymentForm(phone.page, mission);
		await provide(phone);
	},
});

async function listTerminalResults(terminal) {
	return (await terminal.getState()).payments.map(({ result }) => result);
}

test("card payment: an approved card is captured with the terminal's reference", async ({
	phone: { page },
	mission,
	terminal,
	platform,
}) => {
	await takePayment(page, { amount: "45,50", method: "Card" });
	await expectHeading(page, "Waiting for the card");
	await terminal.answerPayment("approve");

	await expectHeading(page, "Card approved");
	await expect(getButton(page, "Void")).toBeHidden();
	const { payments: charges } = await terminal.getState();
	expect(charges).toMatchObject([{ amount: 45.5, currency: "GBP", result: "Approved" }]);
	expect((await platform.getMission(mission.id)).payments).toMatchObject([
		{ state: "captured", providerRef: charges[0].providerRef },
	]);
});

test("card payment: a declined card can be tried again", async ({ phone: { page }, terminal }) => {
	await takePayment(page, { method: "Card" });
	await terminal.answerPayment("decline");
	await expectHeading(page, "Card declined");

	await getButton(page, "Try again").click();
	await terminal.answerPayment("approve");

	await expectHeading(page, "Card approved");
	expect(await listTerminalResults(terminal)).toEqual(["Refusal", "Approved"]);
});

test("card payment: cancelling aborts it on the terminal", async ({
	phone: { page },
	terminal,
}) => {
	await takePayment(page, { method: "Card" });
	await terminal.waitForPayment();

	await getButton(page, "Cancel card payment").click();

	await expectHeading(page, "Card payment cancelled");
	expect(await listTerminalResults(terminal)).toEqual(["Aborted"]);
});

test("card payment: a double tap on Validate or Try again sends one request each", async ({
	phone: { page },
	mission,
	terminal,
	platform,
}) => {
	await reviewPayment(page, { method: "Card" });
	await drawSignature(page);
	await getButton(page, "Validate payment").dblclick();
	await terminal.answerPayment("decline");
	await getButton(page, "Try again").dblclick();
	await terminal.answerPayment("approve");

	await expectHeading(page, "Card approved");
	expect(await listTerminalResults(terminal)).toEqual(["Refusal", "Approved"]);
	expect((await platform.getMission(mission.id)).payments).toHaveLength(1);
});

test("card payment: a lost answer from the terminal is checked, not sent again", async ({
	phone: { page },
	terminal,
}) => {
	await takePayment(page, { method: "Card" });
	await terminal.answerPayment("dropConnection");
	await expectHeading(page, "Checking the result");
	await expect(getButton(page, "Try again")).toBeHidden();

	await terminal.answerPayment("approve");

	await expectHeading(page, "Card approved");
	expect(await listTerminalResults(terminal)).toEqual(["Approved"]);
});

test("card payment: a lost answer from the server blocks other payments until the phone reconnects", async ({
	phone: { page, device },
	mission,
	terminal,
}) => {
	await terminal.setDefaultOutcome("approve");
	await page.route("**/card-attempts", async (route) => {
		await device.setOnline(false);
		await route.fetch();
		await route.abort();
	});
	await takePayment(page, { method: "Card" });
	await expectHeading(page, "Checking the result");

	await page.reload();
	await openPayments(page, mission);
	await expect(getButton(page, "Take a payment")).toBeDisabled();
	await device.setOnline(true);

	await expect(getButton(page, /£45\.00.*Paid/)).toBeVisible();
	expect(await listTerminalResults(terminal)).toEqual(["Approved"]);
});

test("card payment: a restart resumes the waiting attempt", async ({
	phone: { page },
	mission,
	terminal,
}) => {
	await takePayment(page, { method: "Card" });
	await terminal.waitForPayment();

	await page.reload();
	await openPayments(page, mission);
	await getButton(page, /£45\.00/).click();
	await expectHeading(page, "Waiting for the card");
	await terminal.answerPayment("approve");

	await expectHeading(page, "Card approved");
	expect(await listTerminalResults(terminal)).toEqual(["Approved"]);
});

test("card payment: an administrator records an outcome that the terminal cannot report", async ({
	phone: { page },
	company,
	database,
	openApp,
	terminal,
}) => {
	await takePayment(page, { method: "Card" });
	await terminal.answerPayment("loseRecord");
	await backdateCardAttempts(database, company);
	await expectHeading(page, "Needs an administrator");

	const { page: adminPage } = await openApp(company.admin);
	await getButton(adminPage, "Settings").click();
	await getButton(adminPage, /Card checks/).click();
	await getButton(adminPage, "Charged").click();
	await adminPage.getByRole("textbox", { name: "Reference on the receipt" }).fill("PSP 4471");
	await getButton(adminPage, "Record as charged").click();

	await expectHeading(adminPage, "Nothing to check");
	await expectHeading(page, "Card approved");
	await expect(page.getByText("PSP 4471")).toBeVisible();
	expect(await listTerminalResults(terminal)).toEqual(["Approved"]);
});

test("card payment: it is unavailable offline, with the reason", async ({
	phone: { page, device },
}) => {
	await device.setOnline(false);

	await expect(page.getByText("Card needs a connection.")).toBeVisible();
	await expect(page.getByRole("option")).toHaveText(["Choose", "Cash", "Cheque", "Bank transfer"]);
});

test("the terminal page approves a waiting payment", async ({
	phone,
	page: terminalPage,
	company,
	stack,
}) => {
	await takePayment(phone.page, { method: "Card" });
	await terminalPage.goto(stack.cardTerminalsUrl);

	await getButton(
		terminalPage.locator("section", { hasText: company.terminalId }),
		"Approve",
	).click();

	await expectHeading(phone.page, "Card approved");
});
