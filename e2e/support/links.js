import { openMission, test as baseTest, expect, getButton } from "./fixtures.js";

export const SIGNING_SUBJECT = /^Please sign/;

export const test = baseTest.extend({
	/**
	 * `openLink(url)` opens a page in a browser without a session. An uncaught error, a breach of the
	 * content security policy or a request to another host fails the test.
	 */
	async openLink({ browser }, provide) {
		const context = await browser.newContext({ hasTouch: true });
		const faults = [];
		await provide(async (url) => {
			const page = await context.newPage();
			page.on("pageerror", (error) => faults.push(error.message));
			page.on(
				"console",
				(message) => /Content.Security.Policy/.test(message.text()) && faults.push(message.text()),
			);
			page.on(
				"request",
				(request) =>
					new URL(request.url()).origin === new URL(url).origin || faults.push(request.url()),
			);
			await page.goto(url);
			return page;
		});
		await context.close();
		expect(faults).toEqual([]);
	},

	/** The technician's `{page, device}`, open on a delivered `mission` that lacks only the garage's signature. */
	async delivery({ company, seedMission, openApp }, provide) {
		const signers = ["technician", "member"];
		const mission = await seedMission({ status: "delivered", isComplete: true, signers });
		const phone = await openApp(company.technician);
		await openMission(phone.page, mission);
		await provide({ ...phone, mission });
	},
});

function findUrl(text) {
	return text.match(/http\S+\/(?:sign|track)\/\w+/)[0];
}

export async function waitForLink(inbox, address, subjectPattern = SIGNING_SUBJECT) {
	return findUrl((await inbox.waitForMessage(address, subjectPattern)).text);
}

export function getDropOffCard(page) {
	return page.getByRole("group", { name: "Night drop-off" });
}

export function getDropOffRow(page) {
	return page.getByRole("button", { name: /^Garage closed\?/ });
}

export async function fillDropOffForm(page) {
	await getButton(page, "Photograph where it’s parked").click();
	await getButton(page, "Take photo").click();
	await expect(getButton(page, "Retake")).toBeVisible();
	await page.getByRole("textbox", { name: "Where is the vehicle?" }).fill("Bay 3, by the fence");
	await getButton(page, "Key drop box").click();
}

/** Starts and ends on the mission's screen. */
export async function recordDropOff(page) {
	await getButton(page, "Finish").click();
	await getDropOffRow(page).click();
	await fillDropOffForm(page);
	await getButton(page, "Save drop-off").click();
	await expect(getDropOffCard(page)).toBeVisible();
}

/** Starts on the mission's screen and returns the URL that the share sheet received. */
export async function shareLivePage({ page, device }) {
	await page.getByRole("button", { name: /^Share live page/ }).click();
	await expect.poll(() => device.sharedTexts()).toHaveLength(1);
	return findUrl((await device.sharedTexts())[0].text);
}
