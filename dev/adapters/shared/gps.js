import { createEmitter } from "./emitter.js";
import { createPermission } from "./permission.js";

export function createGps(hardware, clock) {
	const { switches } = hardware;
	const positions = createEmitter();

	function isPermitted() {
		return switches.permissions.location === "granted";
	}

	function assertPermitted() {
		if (!isPermitted()) {
			throw new Error(`Location permission is "${switches.permissions.location}"`);
		}
	}

	function readPosition() {
		return isPermitted() && !switches.isGpsSilent
			? { ...switches.position, at: new Date(clock.now()).toISOString() }
			: null;
	}

	function reportPosition() {
		const position = readPosition();
		if (hardware.isTracking && position) {
			positions.emit(position);
		}
	}

	return {
		reportPosition,
		isTracking: () => hardware.isTracking,
		countListeners: positions.countListeners,
		location: {
			...createPermission(hardware, "location"),
			getLastKnown: async () => readPosition(),
			async getCurrent() {
				assertPermitted();
				return readPosition() ?? new Promise(() => {});
			},
			async startTracking() {
				assertPermitted();
				hardware.isTracking = true;
				reportPosition();
			},
			async stopTracking() {
				hardware.isTracking = false;
			},
			subscribe: positions.subscribe,
		},
	};
}
