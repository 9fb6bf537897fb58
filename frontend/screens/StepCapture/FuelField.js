import { StyleSheet, View } from "react-native";
import { formatFuelLevel } from "../../domain/stepFields.js";
import { SPACING } from "../../theme/tokens.js";
import { FuelGauge } from "./FuelGauge.js";
import { InstrumentHeader } from "./InstrumentHeader.js";
import { useUnreadableToggle } from "./useUnreadableToggle.js";

export function FuelField({ field, value, onSelect }) {
	const unreadableToggle = useUnreadableToggle(value, onSelect, null);
	const level = typeof value === "number" ? value : null;
	return (
		<View style={styles.field}>
			<InstrumentHeader
				label={field.label}
				reading={level !== null && formatFuelLevel(level)}
				{...unreadableToggle}
			/>
			<View style={unreadableToggle.isUnreadable && styles.dimmed}>
				<FuelGauge label={field.label} level={level} onChange={onSelect} />
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	field: { marginTop: SPACING.xs },
	dimmed: { opacity: 0.4 },
});
