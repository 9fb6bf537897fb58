import { openSettings } from "./dashboard.js";
import { expectHeading, getButton } from "./phone.js";

export const NEW_PASSWORD = "a long passphrase";

export function findCode(message) {
	return message.text.match(/\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/)[0];
}

export function findInvitationUrl(message) {
	return message.text.match(/http\S+\/invitation\?\S+/)[0];
}

/** Finds a text or password input of the screen or sheet in front. */
export function getInput(page, label) {
	return page.getByLabel(label, { exact: true }).and(page.locator("input:visible"));
}

export function getRow(page, title) {
	return page.getByRole("button", { name: title });
}

/** Opens "Company settings", "Users" or "Change password" from the dashboard. */
export async function openSettingsRow(page, title) {
	await openSettings(page);
	await getRow(page, title).click();
	await expectHeading(page, title);
}

export async function fillInvitation(page, { displayName, email }) {
	await getButton(page, "Invite someone").click();
	await getInput(page, "Name").fill(displayName);
	await getInput(page, "E-mail").fill(email);
}

export function getOverrideOption(page, moduleLabel, name) {
	return page.getByRole("radiogroup", { name: moduleLabel }).getByRole("radio", { name });
}

/** Fetches the web page that an invitation e-mail links to, and returns its link into the app. */
export async function fetchAppLink(message) {
	const response = await fetch(findInvitationUrl(message));
	return (await response.text()).match(/href="(layby:[^"]+)"/)[1].replaceAll("&amp;", "&");
}
