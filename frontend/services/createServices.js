import { createApiClient } from "./apiClient.js";
import { createPreferences } from "./preferences.js";
import { createSession } from "./session.js";

/** Creates the app's services outside React, because they also run with no view mounted. */
export function createServices(adapters) {
	const api = createApiClient({ adapters });
	const session = createSession({ adapters, api });
	session.restore();
	return { adapters, api, session, preferences: createPreferences(adapters) };
}
