import { DashboardScreen } from "../screens/Dashboard/DashboardScreen.js";
import { MissionDetailScreen } from "../screens/MissionDetail/MissionDetailScreen.js";
import { SettingsScreen } from "../screens/Settings/SettingsScreen.js";
import { SignInScreen } from "../screens/SignInScreen.js";
import { SyncQueueScreen } from "../screens/SyncQueue/SyncQueueScreen.js";

/** The first route of each list is the initial screen. */
export const SIGNED_OUT_ROUTES = [{ name: "SignIn", component: SignInScreen }];

/**
 * Each route is `{name, component, options?, isAllowed?(session)}`. When `isAllowed` turns false,
 * as when a module is switched off, the navigator drops the screen even if it is open.
 */
export const SIGNED_IN_ROUTES = [
	{ name: "Dashboard", component: DashboardScreen },
	{ name: "MissionDetail", component: MissionDetailScreen },
	{ name: "Settings", component: SettingsScreen },
	{ name: "SyncQueue", component: SyncQueueScreen },
];
