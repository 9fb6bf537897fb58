import { createAccountAccessService } from "./accounts.js";
import { createApiClient } from "./apiClient.js";
import { dismissNotificationsWhenSignedOut, stopTrackingWhenSignedOut } from "./duty.js";
import { createPreferences } from "./preferences.js";
import { createSession } from "./session.js";

/** Creates the app's services outside React, because they also run with no view mounted. */
export function createServices(adapters) {
	const api = createApiClient({ adapters });
	const session = createSession({ adapters, api });
	stopTrackingWhenSignedOut(session, adapters);
	dismissNotificationsWhenSignedOut(session, adapters);
	session.restore();
	const accountAccess = createAccountAccessService({ adapters, api, session });
	return { adapters, api, session, accountAccess, preferences: createPreferences(adapters) };
}
