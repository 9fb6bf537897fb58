import {
	ALEX,
	createMissionRecord,
	createTransferringRecord,
	SAM,
} from "../jest/dispatchSamples.js";
import { getMissionAlert } from "./missionAlerts.js";

const createOwn = (status) => createMissionRecord({ status });
const createOthers = (status) => createMissionRecord({ status, assigneeId: SAM.id });
const incoming = createTransferringRecord({ from: SAM, to: ALEX });
const outgoing = createTransferringRecord({ from: ALEX, to: SAM });
const returned = { ...outgoing, status: "accepted" };

test.each([
	["an assignment", null, createOwn("assigned"), "New mission"],
	["a reassignment", createOthers("assigned"), createOwn("assigned"), "New mission"],
	["an assignment after a refusal", createOwn("refused"), createOwn("assigned"), "New mission"],
	["an incoming transfer", null, incoming, "Transfer from Sam Okafor"],
	["a cancellation", createOwn("en_route"), createOwn("cancelled"), "Mission cancelled"],
	["a returned transfer", outgoing, returned, "Sam Okafor didn’t take your mission"],
])("announces %s", (_description, previous, mission, expectedTitle) => {
	expect(getMissionAlert({ mission, previous }, ALEX.id).title).toBe(expectedTitle);
});

test.each([
	["another technician's assignment", null, createOthers("assigned")],
	["another technician's cancellation", createOthers("accepted"), createOthers("cancelled")],
	["the user's own move", createOwn("en_route"), createOwn("en_route")],
	["a transfer that the user accepted", incoming, createOwn("accepted")],
	["an edit of an incoming transfer", incoming, incoming],
	["the cancellation of a refused mission", createOwn("refused"), createOwn("cancelled")],
])("ignores %s", (_description, previous, mission) => {
	expect(getMissionAlert({ mission, previous }, ALEX.id)).toBeNull();
});
