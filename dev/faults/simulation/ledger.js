import { getOperation } from "../../../frontend/database/operations.js";

const FIRST_UNIQUE_NUMBER = 100_000;

/** What the users of a history did and were told, kept apart from the engine under test. */
export function createLedger() {
	const writes = [];
	const rejections = new Map();
	const actorsByMission = new Map();
	let lastNumber = FIRST_UNIQUE_NUMBER;

	return {
		/** The missions whose rejected creation the user discarded. */
		discardedMissionIds: new Set(),
		createUniqueNumber: () => ++lastNumber,
		/**
		 * Records `write` and runs `task`, whose result adds to the record. A write that is refused or
		 * interrupted keeps `isAcknowledged: false`: it may or may not have happened.
		 */
		async recordWrite(write, task) {
			const entry = { ...write, isAcknowledged: false };
			writes.push(entry);
			Object.assign(entry, await task(), { isAcknowledged: true });
			return entry;
		},
		/** `actor` is a phone, or null for the platform. */
		recordActor(missionId, actor) {
			actorsByMission.set(missionId, new Set(actorsByMission.get(missionId)).add(actor));
		},
		listActors: (missionId) => [...(actorsByMission.get(missionId) ?? [])],
		listWrites: (kind) => writes.filter((write) => write.kind === kind),
		/** Records and returns the items that the phone lists under "Needs attention". */
		async recordRejections({ queue, database }) {
			const items = (await queue.list()).filter((item) => item.state === "rejected");
			for (const item of items) {
				const operation = await database.read((connection) => getOperation(connection, item.id));
				rejections.set(item.id, { ...item, operation });
			}
			return items;
		},
		listRejections: () => [...rejections.values()],
	};
}
