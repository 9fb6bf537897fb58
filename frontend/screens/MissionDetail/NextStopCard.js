import { StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Divider.js";
import { IconButton } from "../../components/IconButton.js";
import { Notice } from "../../components/Notice.js";
import { Plate } from "../../components/Plate.js";
import { Text } from "../../components/Text.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSession } from "../../context/SessionContext.js";
import { formatDistance, formatDuration } from "../../domain/distance.js";
import { toDialString } from "../../domain/input.js";
import { formatAddress, formatVehicle } from "../../domain/labels.js";
import { getNextStop } from "../../domain/status.js";
import { useAction } from "../../hooks/useAction.js";
import { useNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { formatTime, SECOND_MS } from "../../utils/time.js";

export function NextStopCard({ mission, journey }) {
	const { linking } = useServices().adapters;
	const { company } = useSession();
	const nowMs = useNow();
	const { member, vehicle, notes } = mission;
	const stop = getNextStop(mission);
	const call = useAction(() => linking.openUrl(`tel:${toDialString(member.phone)}`));

	return (
		<Card>
			<View style={styles.stop}>
				<Text variant="section">{stop.kind === "pickup" ? "Pickup" : "Drop-off"}</Text>
				<Text variant="heading" selectable>
					{[stop.name, formatAddress(stop)].filter(Boolean).join(", ")}
				</Text>
				{journey && (
					<Text variant="secondary">{describeJourney(journey, company.distanceUnit, nowMs)}</Text>
				)}
			</View>
			<Divider />
			<View style={styles.memberRow}>
				<View style={styles.member}>
					<Text variant="bodyStrong">{member.name}</Text>
					<View style={styles.vehicle}>
						<Plate plate={vehicle.plate} style={styles.plate} />
						<Text variant="secondary" style={styles.model}>
							{formatVehicle(vehicle)}
						</Text>
					</View>
				</View>
				{member.phone ? (
					<IconButton icon="call" tone="success" label={`Call ${member.name}`} onPress={call.run} />
				) : null}
			</View>
			{notes ? <Notice tone="neutral" icon="chatbox-ellipses-outline" message={notes} /> : null}
		</Card>
	);
}

function describeJourney({ distanceMeters, durationSeconds }, unit, nowMs) {
	const distance = formatDistance(distanceMeters, unit);
	if (durationSeconds === undefined) {
		return `${distance} in a straight line`;
	}
	const arrivalTime = formatTime(nowMs + durationSeconds * SECOND_MS);
	return joinDetails(distance, formatDuration(durationSeconds), `arrive ${arrivalTime}`);
}

const styles = StyleSheet.create({
	stop: { gap: SPACING.xs },
	memberRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	member: { flex: 1, gap: 6 },
	vehicle: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: SPACING.sm },
	plate: { maxWidth: "100%" },
	model: { flexShrink: 1 },
});
