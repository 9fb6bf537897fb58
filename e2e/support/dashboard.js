import { getButton } from "./phone.js";

export function getTab(page, name) {
	return page.getByRole("tab", { name });
}

export function getSyncBanner(page) {
	return getButton(page, /^(Synced|Offline|Can’t sync|Fetching|\d+ (pending|need))/);
}

export function openSettings(page) {
	return getButton(page, "Settings").click();
}

export async function signOut(page) {
	await openSettings(page);
	await getButton(page, "Sign out").click();
	await getButton(page.getByRole("dialog"), "Sign out").click();
}

/** Makes the server refuse every token issued to `user` so far. */
export function revokeTokens(database, user) {
	return database.query("UPDATE users SET token_version = token_version + 1 WHERE id = $1", [
		user.id,
	]);
}
