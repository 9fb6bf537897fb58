import * as fc from "fast-check";
import { DEVICE_ACTIONS } from "./deviceActions.js";
import { DISPATCH_ACTIONS } from "./dispatchActions.js";
import { DROP_OFF_ACTIONS, GARAGE_ACTIONS } from "./dropOffActions.js";
import { EVIDENCE_ACTIONS } from "./evidenceActions.js";
import { MISSION_ACTIONS } from "./missionActions.js";
import { NETWORK_FAULTS } from "./network.js";
import { PAYMENT_ACTIONS, TERMINAL_ACTIONS } from "./paymentActions.js";
import { PLATFORM_ACTIONS } from "./platformActions.js";

export const PHONE_COUNT = 3;

/**
 * What a signed-in user does. An action with `isOffered(mission, permissions, user)` runs on a
 * mission for which the screens offer it.
 */
export const USER_ACTIONS = {
	...MISSION_ACTIONS,
	...EVIDENCE_ACTIONS,
	...PAYMENT_ACTIONS,
	...DROP_OFF_ACTIONS,
	...DISPATCH_ACTIONS,
};
export const OTHER_ACTIONS = {
	...DEVICE_ACTIONS,
	...PLATFORM_ACTIONS,
	...TERMINAL_ACTIONS,
	...GARAGE_ACTIONS,
};

/** The first value is the one that a failing history shrinks to. */
function chooseByWeight(entries) {
	const choices = entries.map(([value, weight]) => ({ arbitrary: fc.constant(value), weight }));
	return fc.oneof({ withCrossShrink: true }, ...choices);
}

const actionWeights = Object.entries({ ...USER_ACTIONS, ...OTHER_ACTIONS }).map(
	([name, { weight }]) => [name, weight],
);

const faultList = fc.array(fc.constantFrom(null, null, null, ...Object.keys(NETWORK_FAULTS)), {
	minLength: 1,
	maxLength: 3,
});

const choiceList = fc.array(fc.nat(59), { minLength: 5, maxLength: 5 });

const step = fc.record(
	{
		action: chooseByWeight(actionWeights),
		phoneIndex: fc.nat(PHONE_COUNT - 1),
		// These select the mission, the photo, the field and so on among those that exist.
		choices: choiceList,
		faults: fc.oneof(
			{ arbitrary: fc.constant([]), weight: 2 },
			{ arbitrary: faultList, weight: 1 },
		),
		// The next step starts while this one's requests are in flight.
		isOverlapped: fc.boolean(),
	},
	{ noNullPrototype: true },
);

// Few histories would reach a delivery, and so a drop-off, without these moves at their start.
const openingMove = choiceList.map((choices) => ({
	action: "moveForward",
	phoneIndex: 0,
	choices,
	faults: [],
	isOverlapped: false,
}));

const openingMoves = fc.oneof(
	{ arbitrary: fc.constant([]), weight: 3 },
	{ arbitrary: fc.array(openingMove, { minLength: 3, maxLength: 4 }), weight: 1 },
);

const steps = fc
	.tuple(openingMoves, fc.array(step, { maxLength: 60, size: "max" }))
	.map((parts) => parts.flat());

export const history = fc.record(
	{
		thirdPhone: chooseByWeight([
			["dispatcher", 2],
			["firstTechnician", 1],
		]),
		hasSockets: chooseByWeight([
			[false, 7],
			[true, 1],
		]),
		choices: choiceList,
		steps,
	},
	{ noNullPrototype: true },
);
