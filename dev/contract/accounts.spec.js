import { PASSWORD } from "../seed/company.js";
import { createApiClient } from "../stack/apiClient.js";
import { expect, expectProblem, test } from "./fixtures.js";

const NEW_PASSWORD = "a-new-password";

async function readCode(inbox, email) {
	return (await inbox.waitForMessage(email)).text.match(/\b[0-9A-Z]{4}-[0-9A-Z]{4}\b/)[0];
}

test("signs in with the user, the company and its modules", async ({ anonymousApi, company }) => {
	const { id, email } = company.dispatcher;
	expect(await anonymousApi.post("/auth/login", { email, password: PASSWORD })).toEqual({
		token: expect.any(String),
		expiresAt: expect.any(String),
		user: {
			id,
			email,
			companyId: company.id,
			displayName: "Dana Whitfield",
			role: "dispatcher",
			moduleOverrides: {},
			availability: "available",
			lastLocation: null,
			isActive: true,
			hasCardTerminal: false,
		},
		company: {
			id: company.id,
			name: company.name,
			modules: { payments: true, dispatch: true, sketches: true, paperForm: true },
			platformEmail: company.platformEmail,
			currency: "GBP",
			currencyDigits: 2,
			distanceUnit: "km",
			contact: expect.objectContaining({ email: `office@${company.domain}` }),
		},
	});
});

test("accepts an e-mail address with capitals and spaces", async ({ anonymousApi, technician }) => {
	const credentials = { email: ` ${technician.email.toUpperCase()} `, password: PASSWORD };
	expect((await anonymousApi.post("/auth/login", credentials)).user.id).toBe(technician.id);
});

test("refuses a wrong password", async ({ anonymousApi, technician }) => {
	const credentials = { email: technician.email, password: "wrong-password" };
	await expectProblem(anonymousApi.post("/auth/login", credentials), 401, "invalid_credentials");
});

test("renews a session with a token that works", async ({ stack, technician }) => {
	const { token } = await technician.api.post("/auth/refresh");
	const { user } = await createApiClient(stack.server.url, token).get("/missions?limit=1");
	expect(user.id).toBe(technician.id);
});

test("ends the earlier session on a password change", async ({ newCompany: { technician } }) => {
	await technician.api.post("/auth/password", {
		currentPassword: PASSWORD,
		password: NEW_PASSWORD,
	});
	await expectProblem(technician.api.get("/missions"), 401, "unauthenticated");
});

test("refuses a wrong current password without a 401", async ({ technician }) => {
	const body = { currentPassword: "wrong-password", password: NEW_PASSWORD };
	await expectProblem(technician.api.post("/auth/password", body), 422, "validation_failed");
});

test("redeems a mailed reset code once", async ({ anonymousApi, newCompany, inbox }) => {
	const { email } = newCompany.technician;
	await anonymousApi.post("/auth/password-reset", { email });
	const body = { email, code: await readCode(inbox, email), password: NEW_PASSWORD };
	const redeemCode = () => anonymousApi.post("/auth/password-reset/confirm", body);

	expect((await redeemCode()).user.email).toBe(email);
	await expectProblem(redeemCode(), 422, "invalid_code");
});

test("creates a user from a mailed invitation code", async ({
	anonymousApi,
	newCompany,
	inbox,
}) => {
	const { id: companyId, domain, admin } = newCompany;
	const invitee = { email: `lee@${domain}`, displayName: "Lee Chan", role: "dispatcher" };
	await admin.api.post("/invitations", invitee);
	const code = (await readCode(inbox, invitee.email)).toLowerCase();

	const body = { email: invitee.email, code, password: NEW_PASSWORD };
	const { user } = await anonymousApi.post("/auth/invitation", body);

	expect(user).toMatchObject({ ...invitee, companyId });
});

test("lists no revoked invitation", async ({ company: { admin, domain } }) => {
	const invitee = { email: `kim@${domain}`, displayName: "Kim Lund", role: "technician" };
	const { id } = await admin.api.post("/invitations", invitee);

	await admin.api.delete(`/invitations/${id}`);

	expect((await admin.api.get("/users")).invitations).toEqual([]);
});

test("refuses to invite a user of the company", async ({ company, technician }) => {
	const body = { email: technician.email, displayName: "Alex", role: "technician" };
	await expectProblem(company.admin.api.post("/invitations", body), 409, "already_in_company");
});

test("ends a deactivated user's session", async ({ newCompany: { admin, technician } }) => {
	await admin.api.patch(`/users/${technician.id}`, { isActive: false });
	await expectProblem(technician.api.get("/missions"), 401, "unauthenticated");
});

test("keeps the last administrator", async ({ company: { admin } }) => {
	const request = admin.api.patch(`/users/${admin.id}`, { role: "technician" });
	await expectProblem(request, 409, "last_administrator");
});

test("refuses administration to a dispatcher", async ({ company }) => {
	await expectProblem(company.dispatcher.api.get("/users"), 403, "forbidden");
});

test("returns changed company settings with a pull", async ({ newCompany }) => {
	await newCompany.admin.api.patch("/company", { currency: "jpy", modules: { sketches: false } });
	expect((await newCompany.technician.api.get("/missions")).company).toMatchObject({
		currency: "JPY",
		currencyDigits: 0,
		modules: { sketches: false, payments: true },
	});
});

test("applies a user's module override", async ({ newCompany: { admin, technician } }) => {
	await admin.api.patch(`/users/${technician.id}`, { moduleOverrides: { dispatch: false } });
	await expectProblem(technician.api.get("/technicians"), 403, "module_disabled");
});
