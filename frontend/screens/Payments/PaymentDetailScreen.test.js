import { act, screen } from "@testing-library/react-native";
import {
	createMissionRecord,
	getServerInstant,
	receiveMission,
	scriptServer,
} from "../../jest/dispatchSamples.js";
import { queryButton } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { renderMissionScreen } from "../../jest/renderMissionScreen.js";
import { startPhone } from "../../jest/startPhone.js";
import { PaymentDetailScreen } from "./PaymentDetailScreen.js";

const ATTEMPTS_URL = "/missions/mission-1/payments/payment-1/card-attempts";
const CARD_PAYMENT = {
	id: "payment-1",
	missionId: "mission-1",
	amountMinor: 4500,
	currency: "GBP",
	currencyDigits: 2,
	method: "card",
	reason: "Parts",
	state: "validated",
	cardAttempt: null,
	createdBy: "user-alex",
	createdAt: getServerInstant(),
};

async function renderPayment({ payment, mission, shouldCharge }) {
	const phone = await startPhone();
	scriptServer(phone, {
		responses: { [ATTEMPTS_URL]: { status: 204 } },
		user: { hasCardTerminal: true },
	});
	await receiveMission(
		phone,
		createMissionRecord({ ...mission, payments: [{ ...CARD_PAYMENT, ...payment }] }),
	);
	await renderApp(phone, PaymentDetailScreen, {
		missionId: "mission-1",
		paymentId: "payment-1",
		shouldCharge,
	});
	await act(phone.settle);
	return phone;
}

test("starts the terminal once when it opens after validation", async () => {
	const phone = await renderPayment({ shouldCharge: true });
	expect(phone.server.listRequests(ATTEMPTS_URL)).toHaveLength(1);
});

test("does not start the terminal when it opens from the list", async () => {
	const phone = await renderPayment({});
	expect(phone.server.listRequests(ATTEMPTS_URL)).toEqual([]);
});

test.each([
	["WrongPIN", "The PIN was wrong. Nothing was charged."],
	["SomeFutureCondition", "Nothing was charged."],
])("words the failure %s for the user", async (failureReason, expected) => {
	await renderPayment({
		payment: { state: "failed", cardAttempt: { state: "declined", failureReason } },
	});
	expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each(["waiting", "checking", "unknown"])("offers no void or retry while %s", async (state) => {
	await renderPayment({ payment: { cardAttempt: { state } } });
	expect(queryButton(/Void|Try again|Charge the card/)).toBeNull();
});

test("disables charging offline, with the reason", async () => {
	const phone = await renderPayment({});
	await act(() => phone.setOnline(false));
	act(() => phone.device.advanceTime(1000));

	expect(queryButton("Charge the card")).toBeDisabled();
	expect(screen.getByText("Card needs a connection.")).toBeOnTheScreen();
});

test("offers no void on a finished mission", async () => {
	await renderPayment({
		mission: { status: "finished", closedAt: getServerInstant() },
		payment: { method: "cash" },
	});
	expect(screen.getByText("Payment validated")).toBeOnTheScreen();
	expect(queryButton("Void")).toBeNull();
});

test("says where a rejected payment has gone", async () => {
	await renderMissionScreen(PaymentDetailScreen, { params: { paymentId: "rejected-payment" } });
	expect(screen.getByText("This payment wasn’t accepted")).toBeOnTheScreen();
});
