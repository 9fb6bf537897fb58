import {
	fetchAppLink,
	fillInvitation,
	findCode,
	getInput,
	getOverrideOption,
	getRow,
	NEW_PASSWORD,
	openSettingsRow,
} from "./support/accounts.js";
import { getSyncBanner, signOut } from "./support/dashboard.js";
import { expect, getButton, goBack, openMission, signIn, test } from "./support/fixtures.js";

test("invitation: an invited technician joins by the e-mail's link and signs in", async ({
	company,
	openApp,
	inbox,
}) => {
	const email = `jo+tow@${company.domain}`;
	const { page: adminPage } = await openApp(company.admin);
	await openSettingsRow(adminPage, "Users");
	await fillInvitation(adminPage, { displayName: "Jo Reed", email: email.toUpperCase() });
	await getButton(adminPage, "Send invitation").click();
	await expect(getRow(adminPage, "Jo Reed")).toContainText(email);

	const message = await inbox.waitForMessage(email, /Invitation/);
	const { page, device } = await openApp(null);
	await expect(getButton(page, "Sign in")).toBeVisible();
	await device.openLink(await fetchAppLink(message));
	await getInput(page, "Choose a password").fill(NEW_PASSWORD);
	await getButton(page, "Join and sign in").click();

	await expect(page.getByText("No missions yet")).toBeVisible();
	await signOut(page);
	await signIn(page, { email, password: NEW_PASSWORD });
});

test("a resent invitation works only with its newest code, however it is typed", async ({
	company,
	openApp,
	inbox,
}) => {
	const email = `jo@${company.domain}`;
	const invitation = await company.admin.api.post("/invitations", {
		email,
		displayName: "Jo Reed",
		role: "technician",
	});
	const previousCode = findCode(await inbox.waitForMessage(email));
	await company.admin.api.post(`/invitations/${invitation.id}/resend`);
	await expect.poll(() => inbox.listMessages(email)).toHaveLength(2);
	const code = findCode(await inbox.waitForMessage(email));

	const { page } = await openApp(null);
	await getButton(page, "I have an invitation").click();
	await getInput(page, "E-mail that was invited").fill(email);
	await getInput(page, "Code").fill(previousCode);
	await getInput(page, "Choose a password").fill(NEW_PASSWORD);
	await getButton(page, "Join and sign in").click();
	await expect(
		page.getByText("That code is wrong, has expired or was already used."),
	).toBeVisible();

	await getInput(page, "Code").fill(code.toLowerCase().replace("-", " "));
	await getButton(page, "Join and sign in").click();
	await expect(page.getByText("No missions yet")).toBeVisible();
});

test("a password reset signs in and ends the session on another phone", async ({
	company,
	openApp,
	inbox,
}) => {
	const { email } = company.technician;
	const otherPhone = await openApp(company.technician);
	const { page } = await openApp(null);

	await getInput(page, "E-mail").fill(email);
	await getButton(page, "Forgotten your password?").click();
	await getButton(page, "Send code").click();
	await getInput(page, "Code").fill(findCode(await inbox.waitForMessage(email, /Reset/)));
	await getInput(page, "New password").fill(NEW_PASSWORD);
	await getButton(page, "Save and sign in").click();

	await expect(page.getByText("No missions yet")).toBeVisible();
	await expect(otherPhone.page.getByText("Your session has ended")).toBeVisible();
});

test("a password change keeps this phone signed in", async ({ company, openApp }) => {
	const { page } = await openApp(company.technician);
	await openSettingsRow(page, "Change password");

	await getInput(page, "Current password").fill(company.technician.password);
	await getInput(page, "New password").fill(NEW_PASSWORD);
	await getButton(page, "Save password").click();
	await expect(page.getByText("Password changed")).toBeVisible();
	await page.reload();

	await expect(getSyncBanner(page)).toContainText("Synced");
	await signOut(page);
	await signIn(page, { ...company.technician, password: NEW_PASSWORD });
});

test("a module change reaches a signed-in phone", async ({ company, seedMission, openApp }) => {
	const mission = await seedMission({ status: "in_progress" });
	const { page } = await openApp(company.technician);
	await openMission(page, mission);
	const paymentRow = getRow(page, "Payment");
	await expect(paymentRow).toBeVisible();
	const { page: adminPage } = await openApp(company.admin);

	await openSettingsRow(adminPage, "Company settings");
	await adminPage.getByRole("switch", { name: "Payments" }).click();
	await expect(paymentRow).toBeHidden();

	await goBack(adminPage);
	await getRow(adminPage, "Users").click();
	await getRow(adminPage, company.technician.displayName).click();
	await getOverrideOption(adminPage, "Payments", "Always on").click();
	await expect(paymentRow).toBeVisible();
});

test("deactivation signs the user out", async ({ company, openApp }) => {
	const { page } = await openApp(company.technician);
	const { page: adminPage } = await openApp(company.admin);
	await openSettingsRow(adminPage, "Users");

	await getRow(adminPage, company.technician.displayName).click();
	await getRow(adminPage, "Deactivate account").click();
	await getButton(adminPage, "Deactivate").click();

	await expect(page.getByText("Your session has ended")).toBeVisible();
});

test("an administrator who steps down leaves the administration screens", async ({
	company,
	openApp,
}) => {
	await company.admin.api.patch(`/users/${company.dispatcher.id}`, { role: "admin" });
	const { page } = await openApp(company.admin);
	await openSettingsRow(page, "Users");

	await getRow(page, company.admin.displayName).click();
	await page.getByRole("radio", { name: "Technician" }).click();
	await getButton(page, "Change role").click();

	await expect(getRow(page, "Change password")).toBeVisible();
	await expect(getRow(page, "Company settings")).toBeHidden();
});
