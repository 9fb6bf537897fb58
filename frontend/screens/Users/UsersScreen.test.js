import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen } from "@testing-library/react-native";
import { pressControl, typeText } from "../../jest/formActions.js";
import { renderApp } from "../../jest/renderApp.js";
import { createProblem } from "../../jest/scriptedServer.js";
import { startPhone } from "../../jest/startPhone.js";
import { UserDetailScreen } from "./UserDetailScreen.js";
import { UsersScreen } from "./UsersScreen.js";

const Stack = createNativeStackNavigator();

const INVITATION = {
	id: "invitation-1",
	displayName: "Jo Reed",
	email: "jo@example.com",
	role: "technician",
	expiresAt: "2027-01-17T14:00:00Z",
};

function UsersStack() {
	return (
		<Stack.Navigator screenOptions={{ headerShown: false }}>
			<Stack.Screen name="Users" component={UsersScreen} />
			<Stack.Screen name="UserDetail" component={UserDetailScreen} />
		</Stack.Navigator>
	);
}

async function renderScreen({ invitations = [], responses = {}, isOnline = true } = {}) {
	const phone = await startPhone();
	const { user } = phone.services.profile.get();
	let sam = { ...user, id: "sam", displayName: "Sam Okafor", moduleOverrides: { sketches: false } };
	phone.server.intercept = ({ url, body }) => {
		if (url === "/users/sam") {
			sam = { ...sam, ...body };
			return { status: 200, data: sam };
		}
		const lists = { users: [{ ...user, role: "admin" }, sam], invitations };
		return url === "/users" ? { status: 200, data: lists } : responses[url];
	};
	await phone.setOnline(isOnline);
	await renderApp(phone, UsersStack);
	return phone;
}

async function submitInvitation(phone) {
	await pressControl(phone, "Invite someone");
	typeText("Name", " Jo Reed");
	typeText("E-mail", "Jo@Example.com ");
	await pressControl(phone, "Dispatcher", "radio");
	await pressControl(phone, "Send invitation");
}

describe("UsersScreen", () => {
	test("loads the list when the connection returns", async () => {
		const phone = await renderScreen({ isOnline: false });
		expect(screen.getByText("You’re offline")).toBeOnTheScreen();

		await act(() => phone.setOnline(true));

		expect(await screen.findByText("Sam Okafor")).toBeOnTheScreen();
	});

	test("lists an invitation once it is sent", async () => {
		const responses = { "/invitations": { status: 200, data: INVITATION } };
		const phone = await renderScreen({ responses });

		await submitInvitation(phone);

		expect(phone.server.listRequests("/invitations")[0].body).toEqual({
			displayName: "Jo Reed",
			email: "jo@example.com",
			role: "dispatcher",
		});
		expect(screen.getByRole("button", { name: /Jo Reed/ })).toBeOnTheScreen();
	});

	test("says that an invited address belongs to a colleague", async () => {
		const responses = { "/invitations": createProblem(409, "already_in_company") };

		await submitInvitation(await renderScreen({ responses }));

		expect(screen.getByText(/already belongs to someone/)).toBeOnTheScreen();
	});

	test("renews an expired invitation", async () => {
		const phone = await renderScreen({
			invitations: [{ ...INVITATION, expiresAt: "2027-01-01T00:00:00Z" }],
			responses: { "/invitations/invitation-1/resend": { status: 200, data: INVITATION } },
		});

		await pressControl(phone, /Expired/);
		await pressControl(phone, "Resend invitation");

		expect(screen.queryByText(/Expired/)).toBeNull();
	});

	test("removes a revoked invitation", async () => {
		const responses = { "/invitations/invitation-1": { status: 204 } };
		const phone = await renderScreen({ invitations: [INVITATION], responses });

		await pressControl(phone, /Jo Reed/);
		await pressControl(phone, "Revoke invitation");

		expect(screen.queryByText("Jo Reed")).toBeNull();
	});
});

describe("UserDetailScreen", () => {
	async function openUser(name) {
		const phone = await renderScreen();
		await pressControl(phone, name);
		return phone;
	}

	function listPatches(phone) {
		return phone.server.listRequests("/users/sam").map(({ body }) => body);
	}

	test("sends an override together with the existing ones", async () => {
		const phone = await openUser(/Sam Okafor/);

		await pressControl(phone, "Always off", "radio");

		expect(listPatches(phone)).toEqual([
			{ moduleOverrides: { sketches: false, paperForm: false } },
		]);
		expect(screen.getAllByText("Off")).toHaveLength(2);
	});

	test("removes an override that returns to the default", async () => {
		const phone = await openUser(/Sam Okafor/);
		await pressControl(phone, "Always on", "radio");

		await pressControl(phone, "Default", "radio");

		expect(listPatches(phone).at(-1)).toEqual({ moduleOverrides: { sketches: false } });
	});

	test("deactivates only after confirmation", async () => {
		const phone = await openUser(/Sam Okafor/);
		await pressControl(phone, "Deactivate account");
		expect(listPatches(phone)).toEqual([]);

		await pressControl(phone, "Deactivate");

		expect(screen.getByRole("button", { name: "Reactivate account" })).toBeOnTheScreen();
	});

	test("locks the role and access of the last administrator", async () => {
		await openUser(/alex/);

		expect(screen.getByRole("radio", { name: /^Technician/ })).toBeDisabled();
		expect(screen.getByRole("button", { name: "Deactivate account" })).toBeDisabled();
	});
});
