import { expect } from "@playwright/test";
import { getRequiredSigners } from "../../frontend/domain/media.js";
import { collectSignature, takeVehiclePhotos } from "./evidence.js";
import { fillStepDetails } from "./forms.js";
import { getButton } from "./phone.js";

export function getSheet(page, name) {
	return page.getByRole("dialog", { name });
}

export function getDocumentCard(page, name) {
	return page.getByRole("group", { name });
}

/** Taps Arrived and sends the pickup record to the stored address. */
export async function arriveAndSendRecord(page) {
	await getButton(page, "Arrived").click();
	await getButton(page, "Send record").click();
	await expect(getSheet(page, /^Arrived at/)).toBeHidden();
}

/** From `on_site`, records everything that Finish requires and takes the last step before it. */
export async function completeWork(page, type) {
	await getButton(page, "Start work").click();
	await takeVehiclePhotos(page);
	await fillStepDetails(page, type);
	if (type !== "repair") {
		await getButton(page, "Load vehicle").click();
		await getButton(page, "Delivered").click();
	}
	for (const signer of getRequiredSigners(type)) {
		await collectSignature(page, signer, signer === "garage" ? "Pat Calder" : undefined);
	}
}

export async function finishMission(page) {
	await getButton(page, "Finish").click();
	await getButton(page, "Finish mission").click();
	await expect(page.getByText(/^Finished \d/)).toBeVisible();
}

/** Returns the platform's record of a mission once `isReady(mission)` holds. */
export async function waitForPlatformMission(platform, reference, isReady = Boolean) {
	let mission;
	await expect
		.poll(async () => {
			mission = (await platform.listMissions()).find((record) => record.reference === reference);
			return Boolean(mission && isReady(mission));
		})
		.toBe(true);
	return mission;
}
