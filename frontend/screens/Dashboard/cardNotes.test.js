import { MINUTE_MS } from "../../utils/time.js";
import { getCardNotes } from "./cardNotes.js";

const NOW_MS = Date.parse("2027-01-10T12:00:00Z");
const ASSIGNED_MISSION = {
	status: "assigned",
	assigneeId: "sam",
	assigneeName: "Sam Okafor",
	statusChangedAt: NOW_MS - 7 * MINUTE_MS,
};

function getNoteTexts(changes, { isDispatcher }) {
	const session = { user: { id: "dana" }, isDispatcher };
	return getCardNotes({ ...ASSIGNED_MISSION, ...changes }, session, NOW_MS).map(({ text }) => text);
}

test.each([
	["Sam Okafor · no answer for 7 min", {}],
	["Sam Okafor · no answer yet", { statusChangedAt: NOW_MS }],
	["No technician for 7 min", { assigneeId: null, assigneeName: null }],
	["Sam Okafor", { status: "en_route" }],
	["You", { status: "en_route", assigneeId: "dana" }],
])("tells a dispatcher: %s", (expected, changes) => {
	expect(getNoteTexts(changes, { isDispatcher: true })).toEqual([expected]);
});

test("names no assignee to a technician", () => {
	expect(getNoteTexts({}, { isDispatcher: false })).toEqual([]);
});

test("drops the problem note once the platform has cancelled", () => {
	const changes = {
		status: "cancelled",
		problemReportedAt: NOW_MS,
		closedAt: NOW_MS,
		statusReason: "Vehicle gone",
	};

	expect(getNoteTexts(changes, { isDispatcher: false })).toEqual([
		expect.stringContaining("Vehicle gone"),
	]);
});
