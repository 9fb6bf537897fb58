import ruleVectors from "../../backend/api/rule-vectors.json";
import { createFinishedMission } from "../jest/documentSamples.js";
import {
	ASSIGNEE_NONE,
	createMissionFormSchema,
	EMPTY_MISSION_FORM,
	hasTypedText,
	toCreatePayload,
	toFormValues,
	toMissionPatch,
} from "./missionForm.js";

const towValues = toFormValues(createFinishedMission("tow"));

function changeGroup(values, group, changes) {
	return { ...values, [group]: { ...values[group], ...changes } };
}

function listInvalidFields(values, initialValues) {
	const { error } = createMissionFormSchema(values, initialValues).safeParse(values);
	return error?.issues.map((issue) => issue.path.join(".")) ?? [];
}

describe("validation", () => {
	test.each(ruleVectors.requiredFields)("$name", ({ input, expectedFields }) => {
		expect(listInvalidFields(toFormValues({ source: "phone", ...input }))).toEqual(expectedFields);
	});

	test("reports every missing field of an empty form at once", () => {
		const expected = ["type", "member.name", "vehicle.plate", "pickup.address"];
		expect(listInvalidFields(EMPTY_MISSION_FORM)).toEqual(expected);
	});

	test("accepts an unchanged phone number in the platform's own form", () => {
		const values = changeGroup(towValues, "member", { phone: "0113 496 0100 ask for Jo" });
		expect(listInvalidFields(values, values)).toEqual([]);
	});
});

describe("toCreatePayload", () => {
	test("drops a garage that was typed before the type became a repair", () => {
		const values = changeGroup({ ...towValues, type: "repair" }, "destination", { email: "x" });
		expect(toCreatePayload(values).destination).toBeNull();
	});

	test("gives typed coordinates a position", () => {
		const values = changeGroup(towValues, "pickup", { address: "53.89912,-1.51204" });
		expect(toCreatePayload(values).pickup).toMatchObject({ lat: 53.89912, lng: -1.51204 });
	});

	test("names no assignee for the user's own mission", () => {
		expect(toCreatePayload(towValues)).not.toHaveProperty("assigneeId");
	});

	test("sends a null assignee for an unassigned mission", () => {
		expect(toCreatePayload({ ...towValues, assignee: ASSIGNEE_NONE }).assigneeId).toBeNull();
	});
});

describe("toMissionPatch", () => {
	test("holds only the changed member of a group", () => {
		const values = changeGroup(towValues, "member", { email: " New@Example.com" });
		expect(toMissionPatch(values, towValues)).toEqual({ member: { email: "new@example.com" } });
	});

	test("holds the whole garage when one of its properties changed", () => {
		const values = changeGroup(towValues, "destination", { email: "desk@example.com" });
		expect(toMissionPatch(values, towValues)).toEqual({ destination: values.destination });
	});

	test("ignores a change that normalisation undoes", () => {
		const values = changeGroup(towValues, "vehicle", { plate: "kx21 rpl " });
		expect(toMissionPatch(values, towValues)).toEqual({});
	});

	test("leaves untouched text that normalisation would alter", () => {
		const values = { ...towValues, notes: "Sent by the platform\n" };
		expect(toMissionPatch(values, values)).toEqual({});
	});
});

test("a GPS position alone is not typed text", () => {
	const pickup = { address: "A61 Harrogate Road", lat: 53.9, lng: -1.5 };
	expect(hasTypedText({ ...EMPTY_MISSION_FORM, source: "road", pickup })).toBe(false);
});
