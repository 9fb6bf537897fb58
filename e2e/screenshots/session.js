import { getSyncBanner, openSettings, revokeTokens } from "../support/dashboard.js";
import { capture, expect, getButton, goBack, signIn, test } from "../support/fixtures.js";
import { fillMissionForm, openNewMission } from "../support/forms.js";
import { submitSignIn } from "../support/phone.js";

test("sign-in", async ({ company, database, openApp }) => {
	const { page, device } = await openApp(null);
	await expect(getButton(page, "Sign in")).toBeVisible();
	await capture(page, "sign-in");

	await getButton(page, "Sign in").click();
	await capture(page, "sign-in-invalid");

	await submitSignIn(page, { email: company.technician.email, password: "not the password" });
	await expect(page.getByText("The e-mail or password is wrong.")).toBeVisible();
	await capture(page, "sign-in-refused");

	await signIn(page, company.technician);
	await device.setOnline(false);
	await revokeTokens(database, company.technician);
	await device.setOnline(true);
	await expect(page.getByText("Your session has ended")).toBeVisible();
	await capture(page, "sign-in-expired");
});

test("settings", async ({ company, openApp }) => {
	const { page, device } = await openApp(company.admin);
	await expect(getSyncBanner(page)).toContainText("Synced");
	await openSettings(page);
	await capture(page, "settings");
	await capture(page, "settings-account", {
		prepare: () => page.getByText(/^Layby \d/).scrollIntoViewIfNeeded(),
	});

	await getButton(page, "Sign out").click();
	await capture(page, "settings-sign-out");

	await getButton(page, "Stay signed in").click();
	await device.setOnline(false);
	await page.getByRole("radio", { name: "Off duty" }).click();
	await getButton(page, "Sign out").first().click();
	await expect(page.getByText("1 item hasn’t been sent")).toBeVisible();
	await capture(page, "settings-sign-out-unsent");
});

test("sign-out with a draft", async ({ company, openApp }) => {
	const { page } = await openApp(company.technician);
	await openNewMission(page);
	await fillMissionForm(page, { name: "Amelia Hart" });
	await goBack(page);
	await openSettings(page);
	await getButton(page, "Sign out").click();
	await expect(page.getByText("You have an unfinished draft")).toBeVisible();
	await capture(page, "settings-sign-out-draft");
});
