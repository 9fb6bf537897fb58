import { createObservable } from "../utils/observable.js";
import { createSerialQueue } from "../utils/serialQueue.js";
import { openUserSession, toCredentials } from "./userSession.js";

/**
 * Observable session state: `{status: "loading"}`, `{status: "failed", error}`,
 * `{status: "signedOut", hasExpired}` or `{status: "signedIn", userServices}`.
 */
export function createSession({ adapters, api }) {
	const { tokenStorage, clock, appState, crashReporter } = adapters;
	const state = createObservable({ status: "loading" });
	const runInOrder = createSerialQueue();
	let userSession = null;

	async function open(credentials, freshProfile) {
		const onExpired = () => end({ hasExpired: true }).catch(crashReporter.captureError);
		userSession = await openUserSession({ adapters, credentials, freshProfile, onExpired });
		state.set(
			userSession
				? { status: "signedIn", userServices: userSession.services }
				: { status: "signedOut", hasExpired: false },
		);
	}

	function end({ hasExpired }) {
		const endedSession = userSession;
		return runInOrder(async () => {
			if (!endedSession || userSession !== endedSession) {
				return;
			}
			userSession = null;
			state.set({ status: "signedOut", hasExpired });
			// Closing waits for a PDF build, and a kill meanwhile must not leave the user signed in.
			await tokenStorage.clear().catch(crashReporter.captureError);
			// A renewal that was in flight may have stored a token since.
			await endedSession
				.close({ shouldDeleteSentData: !hasExpired })
				.finally(() => tokenStorage.clear());
		});
	}

	/** Enters with the stored token and cached data, which needs no network. */
	function restore() {
		return runInOrder(async () => {
			if (userSession) {
				return;
			}
			try {
				const credentials = JSON.parse(await tokenStorage.read());
				if (credentials && Date.parse(credentials.expiresAt) > clock.now()) {
					await open(credentials);
				} else {
					state.set({ status: "signedOut", hasExpired: credentials !== null });
				}
			} catch (error) {
				crashReporter.captureError(error);
				state.set({ status: "failed", error });
			}
		});
	}

	/** Signs in with a Session from the server. */
	function begin(session) {
		return runInOrder(async () => {
			if (userSession) {
				return;
			}
			const credentials = toCredentials(session);
			await tokenStorage.write(JSON.stringify(credentials));
			await open(credentials, session);
		});
	}

	// The keychain is unreadable until the phone's first unlock, which does not mean signed out.
	appState.subscribe((isActive) => isActive && state.get().status === "failed" && restore());

	return {
		get: state.get,
		subscribe: state.subscribe,
		restore,
		begin,
		signIn: async ({ email, password }) => begin(await api.login({ email, password })),
		signOut: () => end({ hasExpired: false }),
	};
}
