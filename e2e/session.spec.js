import { getSyncBanner, getTab, revokeTokens, signOut } from "./support/dashboard.js";
import { expect, getButton, signIn, test } from "./support/fixtures.js";
import { submitSignIn } from "./support/phone.js";

test("refuses a wrong password inline and keeps what was typed", async ({ company, openApp }) => {
	const { page } = await openApp(null);
	const emailField = page.getByRole("textbox", { name: "E-mail" });

	await submitSignIn(page, { email: company.technician.email, password: "not the password" });

	await expect(page.getByRole("alert")).toContainText("The e-mail or password is wrong.");
	await expect(emailField).toHaveValue(company.technician.email);
});

test("accepts an e-mail address with capitals and spaces", async ({ company, openApp }) => {
	const { email, password } = company.technician;

	const { page } = await openApp({ email: ` ${email.toUpperCase()} `, password });

	await expect(page.getByText("No missions yet")).toBeVisible();
});

test("enters offline with cached missions", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission();
	const { page, device } = await openApp(company.technician);
	await expect(getSyncBanner(page)).toContainText("Synced");

	await device.setOnline(false);
	await page.reload();

	await expect(getSyncBanner(page)).toContainText("Offline");
	await expect(page.getByText(mission.reference)).toBeVisible();
});

test("signs out on a 401 and sends the unsent work after the next sign-in", async ({
	company,
	database,
	platform,
	seedMission,
	openApp,
}) => {
	const mission = await seedMission({ status: "assigned" });
	const { page, device } = await openApp(company.technician);
	await expect(page.getByText(mission.reference)).toBeVisible();
	await device.setOnline(false);
	await getButton(page, "Accept").click();
	await expect(getSyncBanner(page)).toContainText("1 pending");

	await revokeTokens(database, company.technician);
	await device.setOnline(true);
	await expect(page.getByText("Your session has ended")).toBeVisible();
	await signIn(page, company.technician);

	await expect.poll(async () => (await platform.getMission(mission.id)).status).toBe("accepted");
});

test("shows nothing of one user to the next", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission();
	const { page } = await openApp(company.technician);
	await expect(getTab(page, "In progress, 1")).toBeVisible();

	await signOut(page);
	await signIn(page, company.secondTechnician);

	await expect(page.getByText("No missions yet")).toBeVisible();
	await expect(page.getByText(mission.reference)).toBeHidden();
});
