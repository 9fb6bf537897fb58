import { listRejectedInput } from "./rejectedInput.js";

const COMPANY = { distanceUnit: "mi", currencyDigits: 2 };
const CLOSED = { code: "mission_closed", fieldErrors: [] };

function listEditInput(payload, rejection = CLOSED) {
	return listRejectedInput({ entity: "mission", op: "update", payload, rejection }, COMPANY);
}

test("words each field of a rejected edit", () => {
	const typeData = { isFixed: false, pickupOdometer: 0, diagnosis: null };
	expect(listEditInput({ member: { name: "Joan Price" }, typeData })).toEqual([
		{ label: "Member’s name", text: "Joan Price" },
		{ label: "Diagnosis", text: "Cleared" },
		{ label: "Vehicle fixed", text: "No" },
		{ label: "Odometer", text: "0 mi" },
	]);
});

test("lists only the lost fields of a superseded edit", () => {
	const rejection = { code: "superseded", fieldErrors: [{ field: "notes" }] };
	const actual = listEditInput({ notes: "Blue van", vehicle: { make: "Ford" } }, rejection);
	expect(actual).toEqual([{ label: "Notes", text: "Blue van" }]);
});

test("gives the amount of a rejected payment", () => {
	const payload = { amountMinor: 4550, currency: "GBP", method: "cash", reason: "Fuel" };
	const operation = { entity: "payment", op: "create", payload, rejection: CLOSED };
	expect(listRejectedInput(operation, COMPANY)).toEqual([
		{ label: "Amount", text: "£45.50 · Cash" },
		{ label: "Reason", text: "Fuel" },
	]);
});
