import { deleteEntry, getEntry, setEntry } from "../database/entries.js";
import { getLastAvailabilityOperation } from "../database/operations.js";
import { isEqual } from "../utils/isEqual.js";
import { createObservable } from "../utils/observable.js";

const PREDICTION_KEY = "predictedAvailability";

export function saveProfile(connection, { user, company }) {
	// The position changes with each pull and no screen shows the user's own.
	return setEntry(connection, "profile", { user: { ...user, lastLocation: null }, company });
}

async function writeAvailability(connection, availability) {
	const { user, company } = await getEntry(connection, "profile");
	await saveProfile(connection, { user: { ...user, availability }, company });
}

/** Saves a manual change that the server has applied, or the automatic change that followed it. */
export async function saveAvailability(connection, availability) {
	const isLastOperation = (await getLastAvailabilityOperation(connection)) === null;
	const prediction = isLastOperation ? await getEntry(connection, PREDICTION_KEY) : null;
	if (prediction) {
		await deleteAvailabilityPrediction(connection);
	}
	await writeAvailability(connection, prediction ?? availability);
}

/**
 * Saves an automatic change. After a pending manual change it has its own entry, because the server
 * must receive that operation unchanged and then make the automatic change itself.
 */
export async function saveAvailabilityPrediction(connection, availability) {
	if (await getLastAvailabilityOperation(connection)) {
		await setEntry(connection, PREDICTION_KEY, availability);
	} else {
		await writeAvailability(connection, availability);
	}
}

export function deleteAvailabilityPrediction(connection) {
	return deleteEntry(connection, PREDICTION_KEY);
}

/** Returns `{user, company}` with the availability that the queue will lead to, or null. */
export async function loadProfile(connection) {
	const profile = await getEntry(connection, "profile");
	const operation = await getLastAvailabilityOperation(connection);
	if (!profile || !operation) {
		return profile;
	}
	const availability =
		(await getEntry(connection, PREDICTION_KEY)) ?? operation.payload.availability;
	return { ...profile, user: { ...profile.user, availability } };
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
