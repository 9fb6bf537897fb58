import { test } from "./support/evidenceFixtures.js";
import { expect, getButton, goBack } from "./support/fixtures.js";
import { arriveAndSendRecord } from "./support/missionDetail.js";
import { takePayment } from "./support/payments.js";

/** Covers the first backoff, which is 10 s. */
const REPLAY_TIMEOUT_MS = 40_000;

/**
 * Drops the next response to `POST path` after the server has sent it. Returns a function that
 * waits until the server has answered both that request and the app's replay of it.
 */
async function loseNextResponse(page, path) {
	const statusCodes = [];
	// page.route intercepts before sending, and route.fetch cannot resend a file part.
	const session = await page.context().newCDPSession(page);
	session.on("Fetch.requestPaused", ({ requestId, request, responseStatusCode }) => {
		const isLost = request.method === "POST" && statusCodes.push(responseStatusCode) === 1;
		return isLost
			? session.send("Fetch.failRequest", { requestId, errorReason: "ConnectionReset" })
			: session.send("Fetch.continueRequest", { requestId });
	});
	await session.send("Fetch.enable", {
		patterns: [{ urlPattern: `*${path}`, requestStage: "Response" }],
	});
	return () =>
		expect.poll(() => statusCodes.slice(0, 2), { timeout: REPLAY_TIMEOUT_MS }).toEqual([200, 200]);
}

test("stores one event when the response to a status move is lost", async ({
	openWork,
	platform,
}) => {
	const { mission, page } = await openWork({ status: "on_site" });
	const waitForReplay = await loseNextResponse(page, "/sync");

	await getButton(page, "Start work").click();
	await waitForReplay();

	const { events } = await platform.getMission(mission.id);
	expect(events.slice(mission.events.length)).toMatchObject([{ toStatus: "in_progress" }]);
	await goBack(page);
	await expect(getButton(page, /Synced/)).toBeVisible();
});

test("stores one payment when the response to it is lost", async ({ openWork, platform }) => {
	const { mission, page } = await openWork();
	const waitForReplay = await loseNextResponse(page, "/payments");

	await getButton(page, /^\W*Payment/).click();
	await takePayment(page, { amount: "45.00", method: "Cash" });
	await waitForReplay();

	expect((await platform.getMission(mission.id)).payments).toMatchObject([{ amountMinor: 4500 }]);
});

test("sends one e-mail when the response to a PDF is lost", async ({
	openWork,
	platform,
	inbox,
}) => {
	const { mission, page } = await openWork({ status: "en_route" });
	const waitForReplay = await loseNextResponse(page, "/documents");

	await arriveAndSendRecord(page);
	await waitForReplay();

	// A second send would have reset sendState, so "sent" means that no e-mail is still queued.
	await expect
		.poll(async () => (await platform.getMission(mission.id)).documents)
		.toMatchObject([{ sendState: "sent" }]);
	expect(await inbox.listMessages(mission.member.email)).toHaveLength(1);
});
