const DEFAULT_SWITCHES = {
	isOnline: true,
	isSocketSilent: false,
	isActive: true,
	isGpsSilent: false,
	isDiskFull: false,
	isDatabaseUnreadable: false,
	isDatabaseAutosaved: true,
	isMapAvailable: true,
	clockOffsetMs: 0,
	position: { lat: 53.8321, lng: -1.5334 },
};

const DEFAULT_PERMISSIONS = { camera: "granted", location: "granted", notifications: "granted" };

/**
 * The state of a simulated phone that outlives the app's process: its switches, its storage and
 * what the app asked of it. `storage` is an asynchronous key-value store.
 */
export function createHardware({ storage, switches = {}, onSwitchChange = () => {} }) {
	const hardware = {
		storage,
		// The system keeps a location task registered after the app's process ends.
		isTracking: false,
		switches: {
			...DEFAULT_SWITCHES,
			...switches,
			permissions: { ...DEFAULT_PERMISSIONS, ...switches.permissions },
		},
		records: {
			openedUrls: [],
			navigationTargets: [],
			notifications: [],
			permissionRequests: [],
			printedHtml: [],
			viewedPdfs: [],
			sharedPdfs: [],
			sharedTexts: [],
			crashReports: [],
			breadcrumbs: [],
			haptics: [],
			socketMessages: [],
		},
		updateSwitches(changes) {
			Object.assign(hardware.switches, changes);
			onSwitchChange(hardware.switches);
		},
		setPermission(name, state) {
			hardware.updateSwitches({ permissions: { ...hardware.switches.permissions, [name]: state } });
		},
	};
	return hardware;
}
