import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from "../../../frontend/utils/time.js";

const CLOCK_OFFSETS_MS = [0, 2 * HOUR_MS, -2 * HOUR_MS, 9 * DAY_MS, -9 * DAY_MS];
const MAX_CALLS_BEFORE_KILL = 60;

export const DEVICE_ACTIONS = {
	goOffline: { weight: 5, run: ({ phone }) => phone.device.setOnline(false) },
	goOnline: { weight: 8, run: ({ phone }) => phone.device.setOnline(true) },
	advanceTime: {
		weight: 8,
		run({ phones, pick }) {
			const durationMs = pick([11 * SECOND_MS, MINUTE_MS, MINUTE_MS]);
			phones.forEach((phone) => phone.device.advanceTime(durationMs));
		},
	},
	skewClock: {
		weight: 3,
		run: ({ phone, pick }) => phone.device.setClockOffset(pick(CLOCK_OFFSETS_MS)),
	},
	killNow: {
		weight: 2,
		run({ phone }) {
			phone.killApp();
			phone.device.clearCacheDirectory();
		},
	},
	killLater: {
		weight: 4,
		run: ({ phone, pick }) =>
			phone.scheduleKill(pick(Array.from({ length: MAX_CALLS_BEFORE_KILL }, (_, index) => index))),
	},
	signOut: { weight: 1, run: ({ phone }) => phone.signOut() },
	signIn: {
		weight: 8,
		async run({ phones, counters }) {
			for (const phone of phones) {
				if (!phone.services && phone.device.switches.isOnline) {
					await phone.signIn();
					counters.add("device faults: new sign-in");
				}
			}
		},
	},
	releaseResponses: {
		weight: 5,
		run: ({ phones }) => phones.forEach((phone) => phone.network.releaseResponses()),
	},
	deliverDelayedRequests: { weight: 4, run: ({ phone }) => phone.network.deliverDelayedRequests() },
};
