import { randomUUID } from "node:crypto";

function getAppliedMission({ results, missions }) {
	const refusal = results.find((result) => result.outcome !== "applied");
	if (refusal) {
		throw new Error(`Operation was not applied: ${JSON.stringify(refusal)}`);
	}
	return missions[0];
}

/** Pushes one operation as `user` and returns the mission's new record. */
export async function pushOperation(user, operation) {
	const ops = [{ id: randomUUID(), version: 1, ...operation }];
	return getAppliedMission(await user.api.post("/sync", { ops }));
}

/** Pushes a `mission` operation, at the version after the record's. */
export function pushMissionOperation(user, mission, op, payload) {
	const version = mission.version + 1;
	return pushOperation(user, { entity: "mission", entityId: mission.id, op, payload, version });
}

export async function pushPayment(user, payment) {
	const body = { operationId: randomUUID(), payment };
	return getAppliedMission(await user.api.post("/payments", body));
}

export async function setAvailability(user, availability) {
	const payload = { availability };
	await pushOperation(user, { entity: "user", entityId: user.id, op: "update", payload });
}
