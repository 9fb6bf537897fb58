import { expect, getButton, openMission } from "./fixtures.js";

export async function openTransferSheet(page, mission) {
	await openMission(page, mission);
	await page.getByRole("button", { name: /^Transfer/ }).click();
}

export async function chooseTechnician(page, { displayName }) {
	await page.getByRole("dialog").getByRole("button", { name: displayName }).click();
}

export async function requestTransfer(page, mission, target) {
	await openTransferSheet(page, mission);
	await chooseTechnician(page, target);
	await page.getByRole("textbox", { name: "Reason" }).fill("Flat tyre on the truck");
	await getButton(page, "Send request").click();
	await expect(page.getByText("Waiting for an answer")).toBeVisible();
}

/** Makes the server's deadline job for the mission's transfer due now. */
export async function expireTransfer(database, mission) {
	await database.query(
		"UPDATE jobs SET run_at = now() WHERE kind = 'transfer.expire' AND payload->>'missionId' = $1",
		[mission.id],
	);
}

/** Stores what the user's phone would have reported `ageMinutes` ago. */
export async function setLastPosition(database, user, { lat, lng, ageMinutes = 0 }) {
	await database.query(
		`UPDATE users SET last_lat = $2, last_lng = $3,
			last_located_at = now() - make_interval(mins => $4),
			last_online_at = now() - make_interval(mins => $4)
		WHERE id = $1`,
		[user.id, lat, lng, ageMinutes],
	);
}
