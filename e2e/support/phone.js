import { expect } from "@playwright/test";

/** Returns the methods and records of `window.laybyDevice` as asynchronous functions. */
function createDeviceClient(page) {
	function callDevice(name, methodArguments) {
		return page.evaluate(
			([memberName, values]) => {
				const member = window.laybyDevice[memberName];
				return typeof member === "function" ? member(...values) : member;
			},
			[name, methodArguments],
		);
	}
	return new Proxy(
		{},
		{
			get:
				(target, name) =>
				(...values) =>
					callDevice(name, values),
		},
	);
}

/** A string `name` must match whole. `scope` is a page or a locator. */
export function getButton(scope, name) {
	return scope.getByRole("button", { name, exact: true });
}

export async function expectHeading(page, name) {
	await expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

export async function submitSignIn(page, { email, password }) {
	await page.getByRole("textbox", { name: "E-mail", exact: true }).fill(email);
	await page.getByLabel("Password", { exact: true }).fill(password);
	await getButton(page, "Sign in").click();
}

export async function signIn(page, credentials) {
	await submitSignIn(page, credentials);
	await expect(page.getByRole("tab", { name: /In progress/ })).toBeVisible();
}

/** Opens a mission from the dashboard. `tab` is "To do", "In progress" or "Done". */
export async function openMission(page, { reference }, tab = "In progress") {
	await page.getByRole("tab", { name: tab }).click();
	await page.getByText(reference).first().click();
}

export async function goBack(page) {
	await getButton(page, "Back").click();
}

/** Opens the preview in its own browser context, which is one phone with its own storage. */
export async function openPhone(browser, stack, switches) {
	const context = await browser.newContext();
	await context.addInitScript((initialSwitches) => {
		if (!localStorage.getItem("layby.switches")) {
			localStorage.setItem("layby.switches", JSON.stringify(initialSwitches));
		}
	}, switches);
	const page = await context.newPage();
	const pageErrors = [];
	page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
	await page.goto(`${stack.previewUrl}/?api=${encodeURIComponent(stack.proxyUrl)}`);
	return { page, device: createDeviceClient(page), pageErrors };
}
