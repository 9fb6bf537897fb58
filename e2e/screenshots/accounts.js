import {
	fetchAppLink,
	fillInvitation,
	findInvitationUrl,
	getInput,
	getOverrideOption,
	getRow,
	NEW_PASSWORD,
	openSettingsRow,
} from "../support/accounts.js";
import { capture, expect, getButton, goBack, test } from "../support/fixtures.js";

const LONG_NAME = "Maximiliana Wolfeschlegelsteinhausen-Featherstonehaugh";

async function closeSheet(page) {
	await page.mouse.click(180, 4);
	await expect(page.getByRole("dialog")).toBeHidden();
}

test("signed-out account screens", async ({ company, openApp, inbox, page: mailPage }) => {
	const { page, device } = await openApp(null);
	await getInput(page, "E-mail").fill(company.technician.email);
	await getButton(page, "Forgotten your password?").click();
	await capture(page, "forgot-password");

	await device.setOnline(false);
	await getButton(page, "Send code").click();
	await expect(page.getByText("No connection")).toBeVisible();
	await capture(page, "forgot-password-offline");

	await device.setOnline(true);
	await getButton(page, "Send code").click();
	await getInput(page, "Code").fill("7K4M-92QD");
	await getInput(page, "New password").fill(NEW_PASSWORD);
	await getButton(page, "Save and sign in").click();
	await expect(page.getByText("That code is wrong")).toBeVisible();
	await capture(page, "forgot-password-code-refused");

	await goBack(page);
	await goBack(page);
	await getButton(page, "I have an invitation").click();
	await getButton(page, "Join and sign in").click();
	await capture(page, "invitation-invalid");

	const email = `jo@${company.domain}`;
	await company.admin.api.post("/invitations", {
		email,
		displayName: "Jo Reed",
		role: "technician",
	});
	const message = await inbox.waitForMessage(email);
	await device.openLink(await fetchAppLink(message));
	await capture(page, "invitation-from-link");

	await mailPage.setContent(message.html);
	await capture(mailPage, "mail-invitation");

	await mailPage.goto(findInvitationUrl(message));
	await capture(mailPage, "invitation-page");
});

test("document e-mail", async ({ seedMission, inbox, page }) => {
	const mission = await seedMission({ status: "on_site" });
	await page.setContent((await inbox.waitForMessage(mission.member.email)).html);
	await capture(page, "mail-pickup-record");
});

test("change password", async ({ company, openApp }) => {
	const { page } = await openApp(company.technician);
	await openSettingsRow(page, "Change password");
	await capture(page, "change-password");

	await getInput(page, "New password").fill("é".repeat(40));
	await getButton(page, "Save password").click();
	await capture(page, "change-password-invalid");
});

test("company settings", async ({ company, openApp }) => {
	await company.admin.api.patch("/company", { modules: { sketches: false } });
	const { page, device } = await openApp(company.admin);
	await openSettingsRow(page, "Company settings");
	await capture(page, "company-settings");
	await capture(page, "company-settings-details", {
		prepare: () => page.getByRole("radio", { name: "Miles" }).scrollIntoViewIfNeeded(),
	});

	await getRow(page, "Currency").click();
	await getInput(page, "Currency").fill("UKP");
	await getButton(page, "Save").click();
	await expect(page.getByText("isn’t a currency")).toBeVisible();
	await capture(page, "company-settings-currency-refused");

	await closeSheet(page);
	await device.setOnline(false);
	await capture(page, "company-settings-offline", {
		prepare: () => page.getByText("Changes here need").scrollIntoViewIfNeeded(),
	});
});

test("users", async ({ company, database, openApp }) => {
	const { api } = company.admin;
	const invite = (displayName, mailbox) =>
		api.post("/invitations", {
			displayName,
			email: `${mailbox}@${company.domain}`,
			role: "technician",
		});
	await invite("Jo Reed", "jo.reed");
	const expired = await invite(LONG_NAME, "maximiliana.wolfeschlegelsteinhausen");
	await database.query("UPDATE invitations SET expires_at = '2020-01-01' WHERE id = $1", [
		expired.id,
	]);
	await api.patch(`/users/${company.secondTechnician.id}`, { isActive: false });
	await api.patch(`/users/${company.technician.id}`, { moduleOverrides: { payments: false } });
	const { page } = await openApp(company.admin);
	await openSettingsRow(page, "Users");
	await expect(getRow(page, "Jo Reed")).toBeVisible();
	await capture(page, "users");

	await getRow(page, "Jo Reed").click();
	await capture(page, "users-invitation");
	await closeSheet(page);

	await fillInvitation(page, company.technician);
	await getButton(page, "Send invitation").click();
	await expect(page.getByText("already belongs")).toBeVisible();
	await capture(page, "users-invite-refused");
	await closeSheet(page);

	await getRow(page, company.admin.displayName).click();
	await capture(page, "user-last-administrator");
	await goBack(page);
	await getRow(page, company.secondTechnician.displayName).click();
	await capture(page, "user-deactivated");
	await goBack(page);

	await getRow(page, company.technician.displayName).click();
	await capture(page, "user");
	await capture(page, "user-modules", {
		prepare: () => getOverrideOption(page, "Sketches", "Default").scrollIntoViewIfNeeded(),
	});
	await getRow(page, "Deactivate account").click();
	await capture(page, "user-deactivate");
});

test("users before the list arrives", async ({ company, openApp }) => {
	const { page, device } = await openApp(company.admin);
	const heldRequest = new Promise((resolve) => page.route("**/users", resolve));
	await openSettingsRow(page, "Users");
	await capture(page, "users-loading");

	await (await heldRequest).abort();
	await device.setOnline(false);
	await expect(getButton(page, "Try again")).toBeVisible();
	await capture(page, "users-offline");
});
