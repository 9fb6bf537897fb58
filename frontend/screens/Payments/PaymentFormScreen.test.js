import { fireEvent, screen } from "@testing-library/react-native";
import PickerSelect from "react-native-picker-select";
import { pressControl } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { startPhone } from "../../jest/startPhone.js";
import { PaymentFormScreen } from "./PaymentFormScreen.js";

const DRAFT = { amount: "19,99", method: "cheque", reason: "Fuel" };

async function renderForm(draft) {
	const phone = await startPhone();
	const missionId = await phone.createMission();
	if (draft) {
		await phone.services.payments.saveDraft(missionId, draft);
	}
	const navigation = await renderApp(phone, PaymentFormScreen, { missionId });

	return {
		...navigation,
		pressButton: (name) => pressControl(phone, name),
		getDraft: () => phone.services.payments.getDraft(missionId),
	};
}

test("passes the typed amount to the review in minor units", async () => {
	const { openedRoutes, pressButton } = await renderForm();

	fireEvent.changeText(screen.getByLabelText("Amount"), "45,50");
	fireEvent(screen.UNSAFE_getByType(PickerSelect), "valueChange", "cash");
	await pressButton("Parts");
	await pressButton("Review with the member");

	expect(openedRoutes).toMatchObject([
		{
			name: "PaymentReview",
			params: { terms: { amountMinor: 4550, method: "cash", reason: "Parts" } },
		},
	]);
});

test("names the limit and keeps the text of an amount that is too large", async () => {
	const { openedRoutes, pressButton } = await renderForm({ ...DRAFT, amount: "10000,01" });

	await pressButton("Review with the member");

	expect(screen.getByText("The largest amount is £10,000.00.")).toBeOnTheScreen();
	expect(screen.getByDisplayValue("10000,01")).toBeOnTheScreen();
	expect(openedRoutes).toEqual([]);
});

test("offers no card to a user without a terminal, and says why", async () => {
	await renderForm();

	const { items } = screen.UNSAFE_getByType(PickerSelect).props;
	expect(items.map(({ value }) => value)).toEqual(["cash", "cheque", "transfer"]);
	expect(screen.getByText("Card unavailable")).toBeOnTheScreen();
	expect(screen.getByText(/Card needs a terminal/)).toBeOnTheScreen();
});

test("discards a draft together with an edit that was not saved yet", async () => {
	const { pressButton, getDraft, hasGoneBack } = await renderForm(DRAFT);

	fireEvent.changeText(screen.getByLabelText("Amount"), "20");
	await pressButton("Discard draft");
	await pressButton("Discard");

	expect(hasGoneBack()).toBe(true);
	expect(await getDraft()).toBeNull();
});
