import { removeIncompleteDuplicates, suggestGarages, toSearchKey } from "./search.js";

test.each([
	["kx21 rpl", "KX-21–RPL"],
	["zoe muller", "Zoë MÜLLER"],
	["zoé", "Zoe\u0301"],
	["soren", "SØREN"],
	["strasse", "STRAẞE"],
	["lodz", "Łódź"],
	["istanbul kapisi", "İstanbul Kapısı"],
	["coeur", "Cœur"],
	["oneil", "O’Neil"],
	["st johns", "St. John's"],
	["ab12", "ＡＢ\u00a0１２\u200b"],
	["οδοσ", "ΟΔΌΣ"],
])("gives %j and %j the same key", (typed, stored) => {
	expect(toSearchKey(typed)).toBe(toSearchKey(stored));
});

test("keeps % and _ in a key", () => {
	expect(toSearchKey("100% A_B")).toBe("100%a_b");
});

describe("garages", () => {
	const calder = { garageName: "Calder Motors", address: "Dewsbury Road", email: "" };
	const armley = { garageName: "Armley Autos", address: "", email: "" };
	const blank = { garageName: "", address: "", email: "" };

	test("are narrowed by the typed name", () => {
		expect(suggestGarages([calder, armley], { ...blank, garageName: "mo" })).toEqual([calder]);
	});

	test("are not suggested over a typed address", () => {
		expect(suggestGarages([calder], { ...blank, address: "Park Row" })).toEqual([]);
	});

	test("are not suggested when they would add nothing", () => {
		expect(suggestGarages([armley], armley)).toEqual([]);
	});

	test("with an address hide their namesake without one", () => {
		const namesake = { ...blank, garageName: "calder motors" };
		expect(removeIncompleteDuplicates([namesake, calder, armley])).toEqual([calder, armley]);
	});
});
