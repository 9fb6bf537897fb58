import { startPlatform } from "../dev/servers/platform.js";
import { expect, test as baseTest } from "./support/fixtures.js";

const test = baseTest.extend({
	/** The development platform, connected to the test's company and open in `page`. */
	async platformServer({ stack, operator, company, page }, provide) {
		const credentials = { platformApiKey: company.platformApiKey };
		const server = await startPlatform({ apiUrl: stack.apiUrl, getCredentials: () => credentials });
		credentials.webhookSecret = await operator.setWebhookUrl(company.id, server.webhookUrl);
		await page.goto(server.url);
		await provide(server);
		await server.close();
	},
});

test.use({ viewport: { width: 1400, height: 900 } });

test("the platform page sends, assigns and cancels a mission", async ({ page, platformServer }) => {
	await page.getByRole("button", { name: "New mission" }).click();
	await page.getByLabel("Member").fill("<b>O'Neill</b> & Sons");
	await page.getByRole("dialog").getByLabel("Technician").selectOption("Leave to the dispatcher");
	await page.getByRole("button", { name: "Send mission" }).click();
	await expect(page.getByRole("heading", { name: "<b>O'Neill</b> & Sons" })).toBeVisible();

	await page.getByRole("main").getByLabel("Technician").selectOption("Sam Okafor · Available");
	await page.getByRole("button", { name: "Assign" }).click();
	await expect(page.getByText("Assigned to Sam Okafor")).toBeVisible();

	await page.getByLabel("Reason for cancelling").fill("Restarted");
	await page.getByRole("button", { name: "Cancel mission" }).click();
	await expect(page.getByText("Cancelled by the platform")).toBeVisible();
	await expect.poll(() => platformServer.webhooks).toHaveLength(3);
});

test("the platform page follows a technician's steps through verified webhooks", async ({
	page,
	platformServer,
	seedMission,
}) => {
	await seedMission({ status: "en_route" });

	await expect(page.getByText("On the way")).toBeVisible();
	await expect
		.poll(() => platformServer.webhooks.flatMap(({ data }) => data.events))
		.toContainEqual(expect.objectContaining({ toStatus: "en_route" }));
});

test("the platform refuses a webhook with a wrong signature", async ({ platformServer }) => {
	const response = await fetch(platformServer.webhookUrl, {
		method: "POST",
		headers: {
			"webhook-id": "msg_1",
			"webhook-timestamp": String(Math.floor(Date.now() / 1000)),
			"webhook-signature": "v1,AAAA",
		},
		body: "{}",
	});

	expect(response.status).toBe(401);
	expect(platformServer.webhooks).toEqual([]);
});
