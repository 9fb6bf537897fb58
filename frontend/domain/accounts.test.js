import { codeRedemptionSchema, parseInvitationLink } from "./accounts.js";

const VALID_INPUT = { email: "jo@example.com", code: "7K4M-92QD", password: "a passphrase" };

function parseRedemption(changes) {
	return codeRedemptionSchema.safeParse({ ...VALID_INPUT, ...changes });
}

describe("codeRedemptionSchema", () => {
	test.each(["7k4m92qd", " 7K4M 92QD ", "7k4m – 92qd"])("accepts the code typed as %p", (code) => {
		expect(parseRedemption({ code }).data.code).toBe("7K4M92QD");
	});

	test("keeps the spaces around a password", () => {
		expect(parseRedemption({ password: " two words " }).data.password).toBe(" two words ");
	});

	test.each(["x".repeat(72), "é".repeat(36)])("accepts a password of 72 bytes", (password) => {
		expect(parseRedemption({ password }).success).toBe(true);
	});

	test.each([
		[{ code: "" }, /Enter the code/],
		[{ code: "7K4M-92Q" }, /has 8 letters and digits/],
		[{ password: "1234567" }, /at least 8/],
		[{ password: "🔑🔑🔑🔑" }, /at least 8/],
		[{ password: "x".repeat(73) }, /at most 72 characters/],
		[{ password: "é".repeat(37) }, /accents and emoji/],
	])("names the fault of %p", (changes, expected) => {
		expect(parseRedemption(changes).error.issues[0].message).toMatch(expected);
	});
});

describe("parseInvitationLink", () => {
	test("decodes the address and the code", () => {
		const actual = parseInvitationLink("layby://invitation?email=jo%2Btow%40a.test&code=7K4M-92QD");

		expect(actual).toEqual({ email: "jo+tow@a.test", code: "7K4M-92QD" });
	});

	test("leaves a missing parameter empty", () => {
		expect(parseInvitationLink("layby://invitation/?code=7K4M")).toEqual({
			email: "",
			code: "7K4M",
		});
	});

	test.each([null, "layby://", "layby://missions?code=1", "https://a.test/invitation?code=1"])(
		"ignores %p",
		(url) => expect(parseInvitationLink(url)).toBeNull(),
	);
});
