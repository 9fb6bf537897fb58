import { USER_MIGRATIONS } from "../database/migrations.js";
import { openDatabase } from "../database/openDatabase.js";
import { countQueue } from "../database/queue.js";
import { DAY_MS } from "../utils/time.js";
import { createApiClient } from "./apiClient.js";
import { createUserServices } from "./createUserServices.js";
import { hasDrafts } from "./drafts.js";
import { createFilePaths } from "./filePaths.js";
import { openProfile, saveProfile } from "./profile.js";

// A token lasts 30 days, so this renews it once a day.
const RENEWAL_MARGIN_MS = 29 * DAY_MS;

export function toCredentials({ token, expiresAt, user }) {
	return { token, expiresAt, userId: user.id };
}

async function hasUnsentWork(connection) {
	const { pendingCount, attentionCount } = await countQueue(connection);
	return pendingCount + attentionCount > 0 || hasDrafts(connection);
}

/**
 * Opens one user's database, API client and services. Each user has their own, so queued work is
 * never sent under another account. Returns null when the phone holds no profile of that user.
 *
 * @param freshProfile `{user, company}` from a sign-in; absent when a session is restored
 */
export async function openUserSession({ adapters, credentials, freshProfile, onExpired }) {
	const { captureError } = adapters.crashReporter;
	const databaseName = `user-${credentials.userId}.db`;
	const database = await openDatabase(adapters.sqlite, databaseName, USER_MIGRATIONS);
	if (freshProfile) {
		await database.write((connection) => saveProfile(connection, freshProfile));
	}
	const profile = await openProfile(database, captureError);
	if (!profile) {
		await database.close();
		return null;
	}

	const requests = new AbortController();
	const filePaths = createFilePaths(credentials.userId);
	let current = credentials;
	let lastRenewal = Promise.resolve();
	const getToken = () => current.token;

	/** Replaces the token with that of the Session to which `requestSession()` resolves. */
	function renewSession(requestSession) {
		const renewal = requestSession().then((session) => {
			current = toCredentials(session);
			return adapters.tokenStorage.write(JSON.stringify(current));
		});
		lastRenewal = Promise.allSettled([lastRenewal, renewal]);
		return renewal;
	}

	// A password change invalidates the old token before its answer brings the new one.
	async function handleUnauthenticated(refusedToken) {
		await lastRenewal;
		if (refusedToken === current.token && !requests.signal.aborted) {
			onExpired();
		}
	}

	const api = createApiClient({
		adapters,
		getToken,
		onUnauthenticated: handleUnauthenticated,
		signal: requests.signal,
	});
	const services = await createUserServices({
		adapters,
		api,
		database,
		profile,
		filePaths,
		getToken,
		renewSession,
	});
	const unsubscribe = services.sync.subscribeToPulls(() => {
		if (Date.parse(current.expiresAt) - services.sync.getServerTime() < RENEWAL_MARGIN_MS) {
			// A failed renewal is tried again after the next pull.
			renewSession(api.refreshSession).catch(() => {});
		}
	});

	return {
		services,
		/** With `shouldDeleteSentData`, deletes the user's data unless any work is unsent. */
		async close({ shouldDeleteSentData }) {
			unsubscribe();
			requests.abort();
			await Promise.all([services.stop(), lastRenewal]);
			const isDataNeeded = await database.close(hasUnsentWork);
			if (shouldDeleteSentData && !isDataNeeded) {
				await adapters.files.remove(filePaths.userDirectory);
				await adapters.sqlite.remove(databaseName);
			}
		},
	};
}
