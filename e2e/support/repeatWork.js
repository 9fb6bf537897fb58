import { randomUUID } from "node:crypto";
import { openSettings } from "./dashboard.js";
import { expectHeading, getButton } from "./phone.js";

export async function openCollections(page, title = "My collections") {
	await openSettings(page);
	await getButton(page, new RegExp(title)).click();
	await expectHeading(page, title);
}

export function getSearchField(page) {
	return page.getByRole("textbox", { name: "Search missions" });
}

/** Returns the text where it is visible, since the screens below the top one keep theirs. */
export function getVisibleText(page, text) {
	return page.getByText(text).filter({ visible: true });
}

/** Moves a mission from the company's first technician to its second, through the API. */
export async function transferMission({ technician, secondTechnician }, mission) {
	const transfer = { id: randomUUID(), toUserId: secondTechnician.id, reason: "You are closer" };
	await technician.api.post(`/missions/${mission.id}/transfers`, transfer);
	await secondTechnician.api.post(`/missions/${mission.id}/transfers/${transfer.id}/accept`);
}
