import { useWatch } from "react-hook-form";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Notice } from "../../components/Notice.js";
import { useServices } from "../../context/ServicesContext.js";
import { hasCoordinates } from "../../domain/distance.js";
import { describeError } from "../../domain/errors.js";
import { formatCoordinates } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { MissionField } from "./MissionField.js";

// The field clips a longer address on a small phone, so the notice repeats it in full for checking.
const VISIBLE_ADDRESS_LENGTH = 28;

const BUSY_LABELS = { locating: "Finding your position…", geocoding: "Looking up the address…" };

/** A retyped address no longer belongs to its coordinates. `group` is "pickup" or "destination". */
export function clearCoordinates(form, group) {
	form.setValue(`${group}.lat`, null);
	form.setValue(`${group}.lng`, null);
}

function describePosition(pickup, isOnline) {
	const coordinates = formatCoordinates(pickup);
	if (pickup.address !== coordinates) {
		return `Pinned at ${coordinates}`;
	}
	return isOnline
		? "Position pinned. Its coordinates stand in for the address."
		: "Position pinned. You’re offline, so its coordinates stand in for the address.";
}

export function PickupSection({ missionForm }) {
	const { form, locator } = missionForm;
	const { linking } = useServices().adapters;
	const openSettings = useAction(linking.openSettings);
	const isOnline = useIsOnline();
	const pickup = useWatch({ control: form.control, name: "pickup" });
	const busyLabel = BUSY_LABELS[locator.status];

	function handleTyping() {
		locator.cancel();
		clearCoordinates(form, "pickup");
	}

	return (
		<Card title="Pickup">
			<MissionField
				missionForm={missionForm}
				name="pickup.address"
				label="Address"
				aria-label="Pickup address"
				icon="location-outline"
				placeholder="Road, junction or landmark"
				onChangeText={handleTyping}
			/>
			{locator.status === "idle" && hasCoordinates(pickup) && (
				<Notice
					tone="success"
					icon="navigate"
					title={pickup.address.length > VISIBLE_ADDRESS_LENGTH ? pickup.address : undefined}
					message={describePosition(pickup, isOnline)}
				/>
			)}
			{locator.status === "refused" && (
				<Notice
					tone="warning"
					message={describeError({ code: "location_refused" })}
					action={{ label: "Settings", onPress: openSettings.run }}
				/>
			)}
			{locator.status === "unavailable" && (
				<Notice tone="warning" message={describeError({ code: "location_unavailable" })} />
			)}
			<Button
				isCompact
				variant="secondary"
				tone="info"
				icon="locate"
				label={busyLabel ?? (hasCoordinates(pickup) ? "Update to my position" : "Use my position")}
				isLoading={Boolean(busyLabel)}
				onPress={locator.locate}
			/>
		</Card>
	);
}
