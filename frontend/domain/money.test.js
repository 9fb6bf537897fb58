import ruleVectors from "../../backend/api/rule-vectors.json";
import { formatDecimal, formatMoney, getAmountLimits, parseAmount } from "./money.js";

const POUND = { currency: "GBP", currencyDigits: 2 };
const YEN = { currency: "JPY", currencyDigits: 0 };
const DINAR = { currency: "KWD", currencyDigits: 3 };

describe("getAmountLimits", () => {
	test.each(ruleVectors.amountLimits)(
		"matches the server for $currencyDigits digits",
		({ currencyDigits, minimum, maximum }) => {
			expect(getAmountLimits(currencyDigits)).toEqual({ minimum, maximum });
		},
	);
});

describe("parseAmount", () => {
	test.each([
		["45", POUND, 4500],
		["45,50", POUND, 4550],
		["45.5", POUND, 4550],
		["19.99", POUND, 1999],
		["45.", POUND, 4500],
		[",5", POUND, 50],
		["0.01", POUND, 1],
		[" £ 45.50 ", POUND, 4550],
		["45.50 gbp", POUND, 4550],
		["1,250.00", POUND, 125000],
		["1.250,5", POUND, 125050],
		["1\u202f250,50", POUND, 125050],
		["1 250", POUND, 125000],
		["10,000.00", POUND, 1000000],
		["1,250", YEN, 1250],
		["45.00", YEN, 45],
		["1.255", DINAR, 1255],
	])("reads %j", (text, company, expected) => {
		expect(parseAmount(text, company)).toEqual({ amountMinor: expected });
	});

	test.each([
		["", POUND, /Enter the amount\./],
		["1,250", POUND, /thousands or decimals/],
		["1.250", POUND, /thousands or decimals/],
		["45 50", POUND, /as a number, such as 45\.00/],
		["1,250,50", POUND, /as a number/],
		["-45", POUND, /as a number/],
		["1e3", POUND, /as a number/],
		[".", POUND, /as a number/],
		["€45", POUND, /in GBP/],
		["0.015", POUND, /at most 2 decimals/],
		["45.5", YEN, /no decimals/],
		["0", POUND, /smallest amount is .*0\.01/],
		["0.009", DINAR, /smallest amount is .*0\.010/],
		["10000,01", POUND, /largest amount is .*10,000\.00/],
		["9".repeat(400), POUND, /largest amount/],
	])("names the cause of refusing %j", (text, company, expected) => {
		expect(parseAmount(text, company)).toEqual({ message: expect.stringMatching(expected) });
	});
});

describe("formatDecimal", () => {
	test.each([
		[5, 2, "0.05"],
		[4550, 2, "45.50"],
		[4550, 0, "4550"],
		[4550, 3, "4.550"],
	])("writes %i with %i digits as %s", (amountMinor, currencyDigits, expected) => {
		expect(formatDecimal(amountMinor, currencyDigits)).toBe(expected);
	});
});

test("formatMoney prints the sign and every minor digit", () => {
	expect(formatMoney(125050, "GBP", 2)).toBe("£1,250.50");
});
