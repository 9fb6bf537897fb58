import { act, render, screen } from "@testing-library/react-native";
import { App } from "../../App.js";
import { pressControl, typeText } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";
import { ChangePasswordScreen } from "./ChangePasswordScreen.js";

const LINK = "layby://invitation?email=jo%40example.com&code=7K4M-92QD";

async function openLink(phone) {
	await act(async () => phone.device.openLink(LINK));
}

async function renderWholeApp({ isSignedIn = false } = {}) {
	const phone = await startPhone();
	if (!isSignedIn) {
		await phone.app.session.signOut();
	}
	render(<App services={phone.app} />);
	await act(phone.settle);
	return phone;
}

describe("AcceptInvitationScreen", () => {
	test("opens filled in from a link and signs in", async () => {
		const phone = await renderWholeApp();
		phone.server.intercept = (request, respond) =>
			request.url === "/auth/invitation" ? respond({ ...request, url: "/auth/login" }) : null;

		await openLink(phone);
		typeText("Choose a password", "a passphrase");
		await pressControl(phone, "Join and sign in");

		expect(phone.server.listRequests("/auth/invitation")[0].body).toEqual({
			email: "jo@example.com",
			code: "7K4M92QD",
			password: "a passphrase",
		});
		expect(phone.services.profile.get().user.email).toBe("jo@example.com");
	});

	test("shows a refused code and keeps what was typed", async () => {
		const phone = await renderWholeApp();
		phone.server.intercept = () => createProblem(422, "invalid_code");

		await openLink(phone);
		typeText("Choose a password", "a passphrase");
		await pressControl(phone, "Join and sign in");

		expect(screen.getByText(/wrong, has expired or was already used/)).toBeOnTheScreen();
		expect(screen.getByLabelText("Choose a password")).toHaveDisplayValue("a passphrase");
	});

	test("keeps the typed password when a link fills in the rest", async () => {
		const phone = await renderWholeApp();
		await pressControl(phone, "I have an invitation");
		typeText("Choose a password", "a passphrase");

		await openLink(phone);

		expect(screen.getByLabelText("E-mail that was invited")).toHaveDisplayValue("jo@example.com");
		expect(screen.getByLabelText("Choose a password")).toHaveDisplayValue("a passphrase");
	});

	test("tells a signed-in user to sign out first", async () => {
		await openLink(await renderWholeApp({ isSignedIn: true }));

		expect(screen.getByText(/sign out first/)).toBeOnTheScreen();
	});
});

describe("ForgotPasswordScreen", () => {
	async function openWithAddress() {
		const phone = await renderWholeApp();
		typeText("E-mail", " Jo@Example.com");
		await pressControl(phone, "Forgotten your password?");
		return phone;
	}

	test("stays on the first step when offline", async () => {
		const phone = await openWithAddress();
		phone.device.setOnline(false);

		await pressControl(phone, "Send code");

		expect(screen.getByText(/No connection to the server/)).toBeOnTheScreen();
		expect(screen.getByText("Step 1 of 2")).toBeOnTheScreen();
	});

	test("takes an existing code without replacing it", async () => {
		const phone = await openWithAddress();

		await pressControl(phone, "I already have a code");

		expect(screen.getByText(/If jo@example.com has an account/)).toBeOnTheScreen();
		expect(phone.server.listRequests("/auth/password-reset")).toEqual([]);
	});
});

describe("ChangePasswordScreen", () => {
	async function submit(respondToChange) {
		const phone = await startPhone();
		phone.server.intercept = (request, respond) =>
			request.url === "/auth/password"
				? respondToChange(respond({ ...request, url: "/auth/refresh" }).data)
				: null;
		const { hasGoneBack } = await renderApp(phone, ChangePasswordScreen);
		typeText("Current password", "old password");
		typeText("New password", "a passphrase");
		await pressControl(phone, "Save password");
		return { phone, hasGoneBack };
	}

	test("stores the new session and goes back", async () => {
		const expiresAt = "2030-01-01T00:00:00Z";

		const { phone, hasGoneBack } = await submit((session) => ({
			status: 200,
			data: { ...session, expiresAt },
		}));

		expect(await phone.app.adapters.tokenStorage.read()).toContain(expiresAt);
		expect(hasGoneBack()).toBe(true);
	});

	test("shows a wrong current password under its field", async () => {
		const { hasGoneBack } = await submit(() => ({
			status: 422,
			data: { code: "validation_failed", errors: [{ field: "currentPassword" }] },
		}));

		expect(screen.getByText("That isn’t your current password.")).toBeOnTheScreen();
		expect(hasGoneBack()).toBe(false);
	});
});
