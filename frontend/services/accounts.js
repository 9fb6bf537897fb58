import { parseInvitationLink } from "../domain/accounts.js";
import { createObservable } from "../utils/observable.js";

/** The ways into an account that need no session. Redeeming a code signs the user in. */
export function createAccountAccessService({ adapters, api, session }) {
	const { linking, crashReporter } = adapters;
	const invitationLink = createObservable(null);

	function receiveUrl(url) {
		const link = parseInvitationLink(url);
		if (link) {
			invitationLink.set(link);
		}
	}

	linking.getInitialUrl().then(receiveUrl, crashReporter.captureError);
	linking.subscribe(receiveUrl);

	return {
		/** Observable `{email, code}` of an opened invitation link that no screen has shown yet. */
		invitationLink: { get: invitationLink.get, subscribe: invitationLink.subscribe },
		clearInvitationLink: () => invitationLink.set(null),
		requestPasswordReset: api.requestPasswordReset,
		resetPassword: async (redemption) => session.begin(await api.confirmPasswordReset(redemption)),
		acceptInvitation: async (redemption) => session.begin(await api.acceptInvitation(redemption)),
	};
}

export function createAccountService({ api, renewSession }) {
	return {
		/** Ends the user's other sessions; this phone carries on with a new token. */
		changePassword: (passwords) => renewSession(() => api.changePassword(passwords)),
	};
}
