import { randomUUID } from "node:crypto";
import { expect, expectProblem, test } from "./fixtures.js";
import { pushAll } from "./operations.js";

function postLogin({ server }, body) {
	const headers = { "Content-Type": "application/json" };
	return fetch(`${server.url}/auth/login`, { method: "POST", headers, body });
}

test("answers with a problem document that names the field", async ({ stack }) => {
	const response = await postLogin(stack, JSON.stringify({ email: "alex@example.com" }));

	expect(response.headers.get("Content-Type")).toMatch(/^application\/problem\+json/);
	expect(await response.json()).toEqual({
		title: expect.stringContaining("Unprocessable"),
		status: 422,
		code: "validation_failed",
		detail: expect.any(String),
		errors: [{ field: "password", message: expect.any(String) }],
	});
});

test("refuses a body that is not JSON", async ({ stack }) => {
	const response = await postLogin(stack, "{");
	expect(await response.json()).toMatchObject({ status: 422, errors: [{ field: "body" }] });
});

test("refuses a request without a token", async ({ anonymousApi }) => {
	await expectProblem(anonymousApi.get("/missions"), 401, "unauthenticated");
});

test("refuses a platform key on the app's routes", async ({ platform }) => {
	await expectProblem(platform.api.get("/missions"), 401, "unauthenticated");
});

test("refuses a session token on the platform's routes", async ({ company }) => {
	await expectProblem(company.admin.api.get("/platform/missions"), 401, "unauthenticated");
});

test("reports another company's mission as not found", async ({ newCompany, seedMission }) => {
	await expectProblem(newCompany.platform.getMission((await seedMission()).id), 404, "not_found");
});

test("reports an unknown route as not found", async ({ technician }) => {
	await expectProblem(technician.api.get("/unknown"), 404, "not_found");
});

test("refuses a path parameter that is no UUID", async ({ platform }) => {
	await expectProblem(platform.getMission("42"), 422, "validation_failed");
});

test("refuses a page of more than 500 missions", async ({ technician }) => {
	await expectProblem(technician.api.get("/missions?limit=501"), 422, "validation_failed");
});

test("refuses a push of more than 500 operations", async ({ technician }) => {
	const operations = Array.from({ length: 501 }, () => ({ id: randomUUID() }));
	await expectProblem(pushAll(technician, operations), 422, "validation_failed");
});
