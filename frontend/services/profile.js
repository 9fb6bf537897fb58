import { getEntry, setEntry } from "../database/entries.js";
import { getLastAvailabilityOperation } from "../database/operations.js";
import { isEqual } from "../utils/isEqual.js";
import { createObservable } from "../utils/observable.js";

export function saveProfile(connection, { user, company }) {
	// The position changes with each pull and no screen shows the user's own.
	return setEntry(connection, "profile", { user: { ...user, lastLocation: null }, company });
}

export async function saveAvailability(connection, availability) {
	const { user, company } = await getEntry(connection, "profile");
	await saveProfile(connection, { user: { ...user, availability }, company });
}

async function loadProfile(connection) {
	const profile = await getEntry(connection, "profile");
	const operation = await getLastAvailabilityOperation(connection);
	return profile && { ...profile, user: { ...profile.user, ...operation?.payload } };
}

/**
 * Returns an observable `{user, company}` that follows the database and includes a pending change
 * of availability, or null when the database holds no profile.
 */
export async function openProfile(database, onError) {
	const initialProfile = await database.read(loadProfile);
	if (!initialProfile) {
		return null;
	}
	const profile = createObservable(initialProfile);
	async function reload() {
		const storedProfile = await database.read(loadProfile);
		if (!isEqual(storedProfile, profile.get())) {
			profile.set(storedProfile);
		}
	}
	database.subscribe(() => reload().catch(onError));
	return { get: profile.get, subscribe: profile.subscribe };
}
