import { act, screen } from "@testing-library/react-native";
import { pressControl, typeText } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { COMPANY, createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";
import { CompanySettingsScreen } from "./CompanySettingsScreen.js";

async function renderScreen({ refusal } = {}) {
	const phone = await startPhone();
	let company = { ...COMPANY, contact: { address: "1 High Street", phone: "", email: "" } };
	phone.server.intercept = ({ url, body }) => {
		if (url === "/company" && !refusal) {
			company = { ...company, ...body, modules: { ...company.modules, ...body.modules } };
		}
		phone.server.nextPage = { company };
		return url === "/company" ? (refusal ?? { status: 200, data: company }) : null;
	};
	await renderApp(phone, CompanySettingsScreen);
	return {
		phone,
		listPatches: () => phone.server.listRequests("/company").map(({ body }) => body),
	};
}

test("saves only the module that was switched", async () => {
	const { phone, listPatches } = await renderScreen();

	await pressControl(phone, /Payments/, "switch");

	expect(listPatches()).toEqual([{ modules: { payments: false } }]);
	expect(screen.getByRole("switch", { name: /Payments/ })).not.toBeChecked();
});

test("moves a switch back when the save fails", async () => {
	const { phone } = await renderScreen({ refusal: createProblem(500, "internal_error") });

	await pressControl(phone, /Payments/, "switch");

	expect(screen.getByRole("switch", { name: /Payments/ })).toBeChecked();
	expect(screen.getByText(/The server had a problem/)).toBeOnTheScreen();
});

test("keeps the other contact details when one changes", async () => {
	const { phone, listPatches } = await renderScreen();

	await pressControl(phone, /Contact e-mail/);
	typeText("Contact e-mail", " Desk@Example.com");
	await pressControl(phone, "Save");

	expect(listPatches()).toEqual([
		{ contact: { address: "1 High Street", phone: "", email: "desk@example.com" } },
	]);
	expect(screen.getByText("desk@example.com")).toBeOnTheScreen();
});

test("explains a currency that the server does not know", async () => {
	const { phone } = await renderScreen({ refusal: createProblem(422, "validation_failed") });

	await pressControl(phone, /Currency/);
	typeText("Currency", "ukp");
	await pressControl(phone, "Save");

	expect(screen.getByText(/isn’t a currency code/)).toBeOnTheScreen();
});

test("is read-only offline", async () => {
	const { phone } = await renderScreen();

	await act(() => phone.setOnline(false));

	expect(screen.getByText(/need a connection/)).toBeOnTheScreen();
	expect(screen.getByRole("switch", { name: /Payments/ })).toBeDisabled();
});
