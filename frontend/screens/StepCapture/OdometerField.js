import { StyleSheet, View } from "react-native";
import { TextField } from "../../components/TextField.js";
import { parseOdometer } from "../../domain/input.js";
import { applyOdometerEdit, formatOdometerText } from "../../domain/stepForm.js";
import { InstrumentHeader } from "./InstrumentHeader.js";
import { useUnreadableToggle } from "./useUnreadableToggle.js";

const MAX_TEXT_LENGTH = 20;

export function OdometerField({ ref, field, value, error, distanceUnit, onChange, onBlur }) {
	const unreadableToggle = useUnreadableToggle(value, onChange, "");
	const { isUnreadable } = unreadableToggle;

	function handleBlur() {
		const reading = parseOdometer(value).value;
		if (reading != null && formatOdometerText(reading) !== value) {
			onChange(formatOdometerText(reading));
		}
		onBlur();
	}

	return (
		<View>
			<InstrumentHeader label={field.label} {...unreadableToggle} />
			<TextField
				ref={ref}
				isLabelHidden
				label={field.label}
				icon="speedometer-outline"
				suffix={isUnreadable ? "" : distanceUnit}
				placeholder={isUnreadable ? "Can’t be read" : ""}
				value={isUnreadable ? "" : value}
				error={error}
				isDisabled={isUnreadable}
				inputMode="numeric"
				returnKeyType="done"
				maxLength={MAX_TEXT_LENGTH}
				onChangeText={(text) => onChange(applyOdometerEdit(value, text))}
				onBlur={handleBlur}
				inputStyle={!isUnreadable && styles.reading}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	reading: { fontSize: 18, fontWeight: "700", fontVariant: ["tabular-nums"] },
});
