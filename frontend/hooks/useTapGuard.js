import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext.js";

const GUARD_DURATION_MS = 500;

/**
 * Returns true for half a second after mounting and after each change of `key`. A button that
 * appears under the finger uses it to ignore the second tap of a double tap.
 */
export function useTapGuard(key = "mounted") {
	const { clock } = useServices().adapters;
	const [releasedKey, setReleasedKey] = useState(null);
	useEffect(() => {
		const timerId = clock.setTimeout(() => setReleasedKey(key), GUARD_DURATION_MS);
		return () => clock.clearTimeout(timerId);
	}, [clock, key]);
	return releasedKey !== key;
}
