import { getSyncBanner, openSettings } from "./support/dashboard.js";
import { expect, expectHeading, getButton, test } from "./support/fixtures.js";
import { openPayments, takePayment } from "./support/payments.js";
import { openCollections, transferMission } from "./support/repeatWork.js";

const CASH_GROUP = /^Cash to hand in/;

async function expectCash(page, amount) {
	await expect(page.getByRole("group", { name: CASH_GROUP })).toContainText(amount);
}

test("collections: cash taken offline counts, and stays after its mission is transferred", async ({
	company,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({
		status: "in_progress",
		payments: [
			{ amountMinor: 1999 },
			{ amountMinor: 700, voidReason: "Wrong amount" },
			{ amountMinor: 9000, method: "card" },
		],
	});
	const { page, device } = await openApp(company.technician);
	await openPayments(page, mission);
	await getButton(page, "Take a payment").click();
	await device.setOnline(false);
	await takePayment(page, { amount: "45,50", method: "Cash" });
	await expectHeading(page, "Payment validated");
	await page.reload();

	await openCollections(page);
	await expectCash(page, "£65.49");
	await expect(page.getByText("with 1 payment not sent yet")).toBeVisible();
	await expect(page.getByText("£90.00")).toBeHidden();

	await transferMission(company, mission);
	await page.reload();
	await device.setOnline(true);
	await expect(getSyncBanner(page)).toHaveAccessibleName(/^Synced/);
	await expect(page.getByText(mission.reference)).toBeHidden();
	await device.setOnline(false);
	await openCollections(page);
	await expectCash(page, "£65.49");
});

test("collections: a new phone counts cash on a mission that was transferred earlier", async ({
	company,
	seedMission,
	openApp,
}) => {
	await transferMission(company, await seedMission({ payments: [{ amountMinor: 1999 }] }));
	const { page } = await openApp(company.technician);

	await openCollections(page);

	await expectCash(page, "£19.99");
});

test("collections: the administrator sees each technician's totals by method", async ({
	company,
	seedMission,
	openApp,
}) => {
	await seedMission({
		payments: [
			{ amountMinor: 1999 },
			{ amountMinor: 12000, method: "cheque" },
			{ amountMinor: 500, createdAt: "2020-01-06T12:00:00Z" },
		],
	});
	await seedMission({ assignee: company.secondTechnician, payments: [{ amountMinor: 4500 }] });
	const { page } = await openApp(company.admin);

	await openCollections(page, "Company collections");
	await page.getByRole("tab", { name: "This week" }).click();

	await expect(page.getByRole("group", { name: "Collected £184.99" })).toContainText("this week");
	await expect(page.getByRole("group", { name: "Alex Morgan" })).toContainText(
		/£139\.99.*Cash£19\.99.*Cheque£120\.00/,
	);
	await expect(page.getByRole("group", { name: "Sam Okafor" })).toContainText("Cash£45.00");
});

test("collections: hidden without the payments module", async ({ company, openApp }) => {
	await company.admin.api.patch(`/users/${company.technician.id}`, {
		moduleOverrides: { payments: false },
	});
	const { page } = await openApp(company.technician);

	await openSettings(page);

	await expectHeading(page, "Settings");
	await expect(getButton(page, /My collections/)).toBeHidden();
});
