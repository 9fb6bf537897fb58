import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext.js";
import { useUserServices } from "../context/SessionContext.js";
import { SECOND_MS } from "../utils/time.js";

const DEFAULT_INTERVAL_MS = 30 * SECOND_MS;

function useTicks(intervalMs) {
	const { clock } = useServices().adapters;
	const [tickCount, setTickCount] = useState(0);
	useEffect(() => {
		const timerId = clock.setTimeout(() => setTickCount(tickCount + 1), intervalMs);
		return () => clock.clearTimeout(timerId);
	}, [clock, intervalMs, tickCount]);
}

/** Returns the phone's time in epoch milliseconds, and renders again every `intervalMs`. */
export function useNow(intervalMs = DEFAULT_INTERVAL_MS) {
	useTicks(intervalMs);
	return useServices().adapters.clock.now();
}

/** Like `useNow`, on the server's clock: for deadlines and for the age of the server's times. */
export function useServerNow(intervalMs = DEFAULT_INTERVAL_MS) {
	useTicks(intervalMs);
	return useUserServices().sync.getServerTime();
}
