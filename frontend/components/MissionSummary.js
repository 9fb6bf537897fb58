import { StyleSheet, View } from "react-native";
import { formatAddress, formatVehicle } from "../domain/labels.js";
import { SPACING } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { Plate } from "./Plate.js";
import { Text } from "./Text.js";

/** The plate, member and vehicle of a mission, then `stop`, which is shaped like `getNextStop`. */
export function MissionSummary({ mission, stop = mission.pickup }) {
	const location = [stop.name, formatAddress(stop)].filter(Boolean).join(", ");
	return (
		<View style={styles.summary}>
			<View style={styles.row}>
				<Plate plate={mission.vehicle.plate} />
				<Text variant="secondary" numberOfLines={1} style={styles.text}>
					<Text variant="bodyStrong" style={styles.name}>
						{mission.member.name}
					</Text>
					{"  "}
					{formatVehicle(mission.vehicle)}
				</Text>
			</View>
			<DetailLine icon={stop.kind === "destination" ? "flag-outline" : "location-outline"}>
				{location}
			</DetailLine>
		</View>
	);
}

export function DetailLine({ icon, tone = "neutral", children }) {
	return (
		<View style={styles.line}>
			<Icon name={icon} tone={tone} size={18} />
			<Text variant="secondary" tone={tone} numberOfLines={2} style={[styles.text, styles.detail]}>
				{children}
			</Text>
		</View>
	);
}

const styles = StyleSheet.create({
	summary: { gap: 10 },
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	line: { flexDirection: "row", gap: SPACING.sm },
	text: { flex: 1 },
	name: { fontWeight: "700" },
	detail: { fontSize: 15 },
});
