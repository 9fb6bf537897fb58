import { drawSignature } from "./support/evidence.js";
import { expect, expectHeading, getButton, goBack, openMission, test } from "./support/fixtures.js";
import {
	fillPaymentForm,
	getPaymentRow,
	openPaymentForm,
	openPayments,
	reviewPayment,
	takePayment,
} from "./support/payments.js";

function pollPayments(platform, mission) {
	return expect.poll(async () => (await platform.getMission(mission.id)).payments);
}

test("acceptance 9: the Payment button is hidden when the module is off for the user", async ({
	company,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page, device } = await openApp(company.technician);
	await openMission(page, mission);
	await expect(getButton(page, /Payment/)).toBeVisible();

	await company.admin.api.patch(`/users/${company.technician.id}`, {
		moduleOverrides: { payments: false },
	});
	await device.setActive(false);
	await device.setActive(true);

	await expect(getButton(page, /Payment/)).toBeHidden();
	await expect(getButton(page, /Signatures/)).toBeVisible();
});

test("acceptance 10: a cash payment of 45.00 is validated only once the member has signed", async ({
	company,
	seedMission,
	openApp,
	platform,
}) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await reviewPayment(page, { amount: "45.00", method: "Cash" });

	await getButton(page, "Validate payment").click();
	await expect(page.getByText("Sign in the box first.")).toBeVisible();
	expect((await platform.getMission(mission.id)).payments).toEqual([]);

	await drawSignature(page);
	await getButton(page, "Validate payment").click();
	await expectHeading(page, "Payment validated");
	await pollPayments(platform, mission).toMatchObject([
		{ amountMinor: 4500, currency: "GBP", method: "cash", state: "validated" },
	]);
});

test("cash taken offline survives a restart and reaches the platform with its signature", async ({
	company,
	seedMission,
	openApp,
	platform,
}) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page, device } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await device.setOnline(false);
	await takePayment(page, { amount: "45,50", method: "Cash" });
	await expectHeading(page, "Payment validated");

	await page.reload();
	await expect(getButton(page, /Offline · 3 pending/)).toBeVisible();
	await device.setOnline(true);

	await expect(getButton(page, /Synced/)).toBeVisible();
	const { payments, media } = await platform.getMission(mission.id);
	expect(payments).toMatchObject([{ amountMinor: 4550, state: "validated" }]);
	expect(media).toMatchObject([
		{ id: payments[0].memberSignatureId, category: "payment", uploadState: "uploaded" },
	]);
});

test("Done after the first payment returns to the mission", async ({
	company,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await takePayment(page, { method: "Cash" });

	await getButton(page, "Done").click();

	await expect(getPaymentRow(page)).toContainText("£45.00 collected");
});

test("a draft payment survives a restart", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await fillPaymentForm(page, { amount: "19,99", method: "Cheque", reason: "Fuel" });
	await goBack(page);
	await expect(getPaymentRow(page)).toContainText("1 to complete");

	await page.reload();
	await openPaymentForm(page, mission);
	await getButton(page, "Review with the member").click();

	await expect(page.getByText("£19.99").filter({ visible: true })).toBeVisible();
	await expect(page.getByText("Cheque · Fuel")).toBeVisible();
});

test("changing the amount clears the member's signature", async ({
	company,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page } = await openApp(company.technician);
	await openPaymentForm(page, mission);
	await reviewPayment(page, { amount: "45", method: "Cash" });
	await drawSignature(page);

	await goBack(page);
	await getButton(page, "Discard").click();
	await page.getByRole("textbox", { name: "Amount" }).fill("450");
	await getButton(page, "Review with the member").click();
	await getButton(page, "Validate payment").click();

	await expect(page.getByText("£450.00").filter({ visible: true })).toBeVisible();
	await expect(page.getByText("Sign in the box first.")).toBeVisible();
});

test("a payment is voided with a reason", async ({ company, seedMission, openApp, platform }) => {
	const mission = await seedMission({ status: "in_progress", payments: [{}] });
	const { page } = await openApp(company.technician);
	await openPayments(page, mission);
	await getButton(page, /£45\.00/).click();

	await getButton(page, "Void").click();
	await getButton(page, "Wrong amount").click();
	await getButton(page, "Void payment").click();

	await expectHeading(page, "Payment voided");
	await pollPayments(platform, mission).toMatchObject([
		{ state: "voided", voidReason: "Wrong amount" },
	]);
});

test("Finish warns about a card that was not charged and opens it", async ({
	company,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({
		status: "delivered",
		isComplete: true,
		payments: [{ method: "card" }],
	});
	const { page } = await openApp(company.technician);
	await openMission(page, mission);

	await getButton(page, /^Finish/).click();
	await getButton(page, /Card payment of £45\.00/).click();

	await expectHeading(page, "Not charged yet");
});
