import ruleVectors from "../../backend/api/rule-vectors.json";
import {
	createRequiredLineSchema,
	normalizeEmail,
	normalizePhone,
	normalizePlate,
	optionalEmailSchema,
	optionalPhoneSchema,
	paragraphSchema,
	parseOdometer,
	requiredEmailSchema,
	toDialString,
} from "./input.js";

function getMessage(schema, text) {
	return schema.safeParse(text).error?.issues[0].message;
}

describe("e-mail addresses", () => {
	test.each(ruleVectors.emails)("normalises $input to $expected", ({ input, expected }) => {
		expect(normalizeEmail(input)).toBe(expected);
	});

	test("accepts a smart apostrophe and pasted direction marks", () => {
		expect(normalizeEmail("\u202aO’Neil@example.com\u202c")).toBe("o'neil@example.com");
	});

	test("treats a blank optional address as none", () => {
		expect(optionalEmailSchema.parse("  ")).toBe("");
	});

	test.each([
		["", "Enter an e-mail address"],
		["amelia.example.com", "needs an @"],
		["a@example.com, b@example.com", "one address only"],
		["amelia hart@example.com", "no spaces"],
		["amelia@example", "should look like"],
	])("names the fault of %j", (text, expected) => {
		expect(getMessage(requiredEmailSchema, text)).toContain(expected);
	});
});

test.each(ruleVectors.plates)("normalises the plate $input", ({ input, expected }) => {
	expect(normalizePlate(input)).toBe(expected);
});

describe("phone numbers", () => {
	test.each([
		[" 07700  900412 ", "07700 900412", "07700900412"],
		["+44 (0)113 496 0100", "+44 (0)113 496 0100", "+441134960100"],
		["(+33) 6.12.34.56.78", "(+33) 6.12.34.56.78", "+33612345678"],
		["\u202a+1 555\u20110100\u202c", "+1 555-0100", "+15550100"],
	])("accepts %j", (text, expectedPhone, expectedDialString) => {
		expect(normalizePhone(text)).toBe(expectedPhone);
		expect(toDialString(expectedPhone)).toBe(expectedDialString);
	});

	test.each([
		["077", "too short"],
		["call the wife", "digits only"],
		["07700 900412 / 07700 900413", "one phone number"],
	])("names the fault of %j", (text, expected) => {
		expect(getMessage(optionalPhoneSchema, text)).toContain(expected);
	});
});

describe("odometer readings", () => {
	test.each(["48210", "48 210", "48,210", "48.210", "48\u202f210", "048210", " 48210 km"])(
		"reads %j as 48210",
		(text) => {
			expect(parseOdometer(text)).toEqual({ value: 48210 });
		},
	);

	test("tells zero from blank", () => {
		expect([parseOdometer("0"), parseOdometer(" ")]).toEqual([{ value: 0 }, { value: null }]);
	});

	test.each([
		["48210.5", "decimal"],
		["48,21", "decimal"],
		["4821,000", "threes"],
		["1,234.567", "threes"],
		["10000000", "more than"],
		["-5", "digits only"],
		["48k", "digits only"],
	])("names the fault of %j", (text, expected) => {
		expect(parseOdometer(text).message).toContain(expected);
	});
});

describe("text", () => {
	const nameSchema = createRequiredLineSchema("Enter a name.");

	test("joins a pasted line break in a single line", () => {
		expect(nameSchema.parse(" 14 Kirkstall Lane\nLeeds ")).toBe("14 Kirkstall Lane Leeds");
	});

	test("refuses a line of invisible characters as blank", () => {
		expect(getMessage(nameSchema, " \u200b\u0000")).toBe("Enter a name.");
	});

	describe.each([
		{ kind: "line", schema: nameSchema, limit: 300 },
		{ kind: "paragraph", schema: paragraphSchema, limit: 5000 },
	])("a $kind", ({ schema, limit }) => {
		test("is accepted at its limit", () => {
			expect(schema.parse("a".repeat(limit))).toHaveLength(limit);
		});

		test("is refused past its limit, which the message names", () => {
			expect(getMessage(schema, "a".repeat(limit + 1))).toContain(limit.toLocaleString());
		});
	});

	test("keeps the line breaks of a paragraph", () => {
		expect(paragraphSchema.parse("One\r\nTwo\n")).toBe("One\nTwo");
	});
});
