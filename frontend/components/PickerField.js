import { StyleSheet, View } from "react-native";
import PickerSelect from "react-native-picker-select";
import { useTheme } from "../context/ThemeContext.js";
import { Card } from "./Card.js";
import { FieldMessage } from "./FieldMessage.js";
import { Icon } from "./Icon.js";
import { ListRow } from "./ListRow.js";

/**
 * A row that opens the system picker. `options` is `[{value, label, icon?}]`, and the empty `value`
 * is "". `isInset` is for a picker on a sheet or a card.
 */
export function PickerField({
	label,
	options,
	value,
	onChange,
	icon,
	placeholder = "Choose",
	error,
	hint,
	isInset = false,
	isDisabled = false,
}) {
	const { tones, isDark } = useTheme();
	const selectedOption = options.find((option) => option.value === value);

	// The picker also reports a change of its `value` prop, which is no choice of the user's.
	function handleValueChange(newValue) {
		if (newValue !== value && (selectedOption || newValue !== "")) {
			onChange(newValue);
		}
	}

	return (
		<View style={styles.field}>
			<Card isInset={isInset} style={[styles.card, error && { borderColor: tones.danger.color }]}>
				<ListRow
					aria-hidden
					icon={selectedOption?.icon ?? icon}
					title={selectedOption?.label ?? placeholder}
					subtitle={label}
					trailing={!isDisabled && <Icon name="chevron-down" tone="neutral" />}
				/>
				<View style={StyleSheet.absoluteFill}>
					<PickerSelect
						fixAndroidTouchableBug
						darkTheme={isDark}
						disabled={isDisabled}
						items={options.map((option) => ({ label: option.label, value: option.value }))}
						placeholder={selectedOption ? {} : { label: placeholder, value: "" }}
						value={value}
						onValueChange={handleValueChange}
						pickerProps={{ accessibilityLabel: label, prompt: label }}
						touchableWrapperProps={{
							accessibilityRole: "combobox",
							accessibilityLabel: `${label}, ${selectedOption?.label ?? placeholder}`,
							style: styles.fill,
						}}
						style={pickerStyles}
					>
						<View />
					</PickerSelect>
				</View>
			</Card>
			<FieldMessage error={error} hint={hint} />
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	card: { paddingVertical: 0 },
	fill: { flex: 1 },
});

// The picker is an invisible touch target over the row.
const pickerStyles = {
	viewContainer: { flex: 1 },
	headlessAndroidContainer: { flex: 1 },
	// Under the New Architecture this container otherwise swallows the touch that opens the picker.
	inputIOSContainer: { pointerEvents: "none" },
	inputWeb: { flex: 1, opacity: 0 },
};
