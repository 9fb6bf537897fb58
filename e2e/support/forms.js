import { expect } from "@playwright/test";
import { TYPE_LABELS } from "../../frontend/domain/labels.js";
import { CHECKLIST_ITEMS } from "../../frontend/domain/stepFields.js";
import { expectHeading, getButton } from "./fixtures.js";

const FIELD_LABELS = {
	name: "Member’s name",
	phone: "Member’s phone",
	email: "Member’s e-mail",
	plate: "Plate",
	make: "Make",
	model: "Model",
	address: "Pickup address",
	garageName: "Garage’s name",
	garageAddress: "Garage’s address",
	garageEmail: "Garage’s e-mail",
	notes: "Notes",
};

export function getMissionField(page, name) {
	return page.getByRole("textbox", { name: FIELD_LABELS[name] });
}

export async function openNewMission(page) {
	await page.getByRole("button", { name: "New mission" }).first().click();
	await expect(getMissionField(page, "name")).toBeVisible();
}

/** `values` has the keys of FIELD_LABELS, `type`, and `assignee`, which is an option's label. */
export async function fillMissionForm(page, { type, assignee, ...texts }) {
	if (type) {
		await page.getByRole("combobox", { name: "Mission type" }).selectOption(type);
	}
	if (assignee) {
		await page.getByRole("combobox", { name: "Assign to" }).selectOption({ label: assignee });
	}
	for (const [name, text] of Object.entries(texts)) {
		await getMissionField(page, name).fill(text);
	}
}

/** Creates a phone-call mission from the dashboard and ends on its detail. Returns `{reference}`. */
export async function createMission(page, { type = "tow", ...values } = {}) {
	await openNewMission(page);
	await fillMissionForm(page, {
		type,
		name: "Amelia Hart",
		plate: "KX21 RPL",
		address: "A61 Harrogate Road, near Harewood",
		...(type === "repair" ? {} : { garageName: "Calder Motors" }),
		...values,
	});
	await getButton(page, "Create mission").click();
	const subtitle = page.getByText(/^LB-\w{4}-\w{4} · Phone call$/).filter({ visible: true });
	return { reference: (await subtitle.innerText()).split(" ")[0] };
}

export async function openStepCapture(page, type) {
	const name = TYPE_LABELS[type].detailsTitle;
	await page.getByRole("button", { name }).click();
	await expectHeading(page, name);
}

/** Returns the point of the fuel gauge for `level`, relative to the gauge. */
export async function getFuelPosition(gauge, level) {
	const { width, height } = await gauge.boundingBox();
	return { x: ((level + 0.5) * width) / 9, y: height / 2 };
}

const STEP_FILLERS = {
	async repair(page) {
		await getButton(page, "Flat battery").click();
		await getButton(page, "Battery replaced").click();
		await getButton(page, "Battery").click();
		await page.getByRole("radio", { name: "Yes" }).click();
	},
	async tow(page) {
		await page.getByRole("textbox", { name: "Odometer" }).fill("48 210");
		const gauge = page.getByRole("slider", { name: "Fuel level" });
		await gauge.click({ position: await getFuelPosition(gauge, 5) });
		for (const { label } of CHECKLIST_ITEMS) {
			await page.getByRole("checkbox", { name: label }).click();
		}
	},
	async redelivery(page) {
		await page.getByRole("textbox", { name: "Delivery address" }).fill("14 Kirkstall Lane, Leeds");
		await page.getByRole("textbox", { name: "Recipient" }).fill("Joan Price");
		await page.getByRole("textbox", { name: "Odometer" }).fill("48,236");
	},
};

export function answerStepFields(page, type) {
	return STEP_FILLERS[type](page);
}

/** From Mission detail, answers every step field of `type` and returns to the detail. */
export async function fillStepDetails(page, type) {
	await openStepCapture(page, type);
	await answerStepFields(page, type);
	await getButton(page, "Done").click();
	await expect(getButton(page, "Done")).toBeHidden();
}
