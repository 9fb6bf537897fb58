import { useEffect, useRef, useState } from "react";
import { useUserServices } from "../../context/SessionContext.js";
import { formatCoordinates } from "../../domain/labels.js";
import { LIMITS } from "../../domain/limits.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";

/**
 * Fills the pickup from GPS: the coordinates as soon as there is a fix, then their address.
 * `status` is "idle", "locating", "geocoding", "refused" or "unavailable". After `cancel()` a late
 * answer changes nothing.
 */
export function usePickupLocator({ setValue, clearErrors }) {
	const { position, geo } = useUserServices();
	const isOnline = useIsOnline();
	const [status, setStatus] = useState("idle");
	const activeRequest = useRef(null);

	useEffect(
		() => () => {
			activeRequest.current = null;
		},
		[],
	);

	function setPickup(pickup) {
		setValue("pickup", pickup, { shouldDirty: true });
		clearErrors("pickup.address");
	}

	async function locate() {
		const request = Symbol("locate");
		activeRequest.current = request;
		setStatus("locating");
		const { lat, lng, error } = await position.locate().catch((cause) => ({ error: cause }));
		if (activeRequest.current !== request) {
			return;
		}
		if (error) {
			setStatus(error.code === "location_refused" ? "refused" : "unavailable");
			return;
		}
		setPickup({ address: formatCoordinates({ lat, lng }), lat, lng });
		setStatus("geocoding");
		const address = isOnline ? await geo.findAddress({ lat, lng }) : null;
		if (activeRequest.current !== request) {
			return;
		}
		if (address) {
			setPickup({ address: address.slice(0, LIMITS.lineLength), lat, lng });
		}
		setStatus("idle");
	}

	function cancel() {
		activeRequest.current = null;
		setStatus("idle");
	}

	return { status, locate, cancel };
}
