import {
	listKnownPlateChanges,
	removeIncompleteDuplicates,
	suggestGarages,
	toSearchKey,
} from "./search.js";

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

	test("are not suggested once one is filled in", () => {
		expect(suggestGarages([calder], calder)).toEqual([]);
	});

	test("are suggested again when the name is cleared", () => {
		expect(suggestGarages([calder], { ...calder, garageName: "" })).toEqual([calder]);
	});

	test("are not suggested when they would add nothing", () => {
		expect(suggestGarages([armley], armley)).toEqual([]);
	});

	test("with an address hide their namesake without one", () => {
		const namesake = { ...blank, garageName: "calder motors" };
		expect(removeIncompleteDuplicates([namesake, calder, armley])).toEqual([calder, armley]);
	});
});

describe("a known plate", () => {
	const vehicle = { make: "VW", model: "Golf" };
	const mission = { member: { name: "Amelia Hart", phone: "", email: "" }, vehicle };
	const listChanges = (name) =>
		listKnownPlateChanges(mission, {
			member: { name, phone: "", email: "a@example.com" },
			vehicle,
		});

	test("keeps an e-mail address typed for the same member", () => {
		expect(listChanges("amelia")).toEqual([["member.name", "Amelia Hart"]]);
	});

	test("clears the e-mail address of another member", () => {
		expect(listChanges("Joan Price")).toContainEqual(["member.email", ""]);
	});
});
