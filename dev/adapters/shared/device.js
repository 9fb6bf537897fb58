/**
 * The controls that tests and the preview's panel use. `getRuntime` returns the running app's
 * stand-ins, which a restart replaces.
 */
export function createDevice(hardware, getRuntime) {
	function emit(eventName, value) {
		getRuntime().events[eventName].emit(value);
	}

	return {
		...hardware.records,
		switches: hardware.switches,

		setOnline(isOnline) {
			hardware.updateSwitches({ isOnline });
			emit("network", isOnline);
		},
		setActive(isActive) {
			hardware.updateSwitches({ isActive });
			emit("appState", isActive);
		},
		/** `name` is "camera", "location" or "notifications". A request grants "undetermined". */
		setPermission: hardware.setPermission,
		setPosition({ lat, lng }) {
			hardware.updateSwitches({ position: { lat, lng } });
			getRuntime().gps.reportPosition();
		},
		/** While true, no position is known and `location.getCurrent` never settles. */
		setGpsSilent: (isGpsSilent) => hardware.updateSwitches({ isGpsSilent }),
		/** While true, sockets stay open and deliver nothing in either direction. */
		setSocketSilent: (isSocketSilent) => hardware.updateSwitches({ isSocketSilent }),
		setDiskFull: (isDiskFull) => hardware.updateSwitches({ isDiskFull }),
		/** While true, every SQL statement but COMMIT and ROLLBACK fails. */
		setDatabaseUnreadable: (isDatabaseUnreadable) =>
			hardware.updateSwitches({ isDatabaseUnreadable }),
		/** Makes the phone's clock wrong by `clockOffsetMs`, without firing timers. */
		setClockOffset: (clockOffsetMs) => hardware.updateSwitches({ clockOffsetMs }),

		writeTemporaryFile: (blob) => getRuntime().fileSystem.writeTemporary(blob),
		readFile: (uri) => getRuntime().fileSystem.readBlob(uri),
		countTemporaryFiles: () => getRuntime().fileSystem.countTemporary(),
		clearCacheDirectory: () => getRuntime().fileSystem.clearTemporary(),
		/** Invalidates every URI returned by `files.getUri`, as an iOS app update does. */
		moveDocumentsDirectory: () => getRuntime().fileSystem.moveDocuments(),

		openLink: (url) => emit("link", url),
		tapNotification: ({ missionId }) => emit("notificationTap", { missionId }),
		receiveSocketMessage: (message) => getRuntime().transport.receiveSocketMessage(message),
		countOpenSockets: () => getRuntime().transport.countOpenSockets(),
		isTracking: () => getRuntime().gps.isTracking(),
		countLocationListeners: () => getRuntime().gps.countListeners(),
	};
}
