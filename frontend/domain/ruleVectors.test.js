import vectors from "../../backend/api/rule-vectors.json";
import { getMissingRequirements } from "./finishRequirements.js";
import { LIMITS } from "./limits.js";
import { getEffectiveModules } from "./modules.js";
import { getAllowedStatuses } from "./status.js";

const transitionCases = Object.entries(vectors.assigneeTransitions).flatMap(([type, moves]) =>
	Object.entries(moves).map(([fromStatus, expected]) => ({ type, fromStatus, expected })),
);

test.each(transitionCases)("a $type moves from $fromStatus to $expected", (vector) => {
	expect(getAllowedStatuses(vector.type, vector.fromStatus)).toEqual(vector.expected);
});

test.each(vectors.finishRequirements)("finish requirements: $name", (vector) => {
	expect(getMissingRequirements(vector.mission)).toEqual(vector.expectedMissing);
});

test.each(vectors.effectiveModules)("effective modules: $name", (vector) => {
	const actual = getEffectiveModules(
		{ modules: vector.companyModules },
		{ moduleOverrides: vector.overrides },
	);
	expect(actual).toEqual(vector.expected);
});

test("has the same field limits as the server", () => {
	expect(LIMITS).toEqual(vectors.limits);
});
