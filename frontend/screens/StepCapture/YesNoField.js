import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { RADIUS, SIZES, SPACING } from "../../theme/tokens.js";

const OPTIONS = [
	{ answer: true, label: "Yes", icon: "checkmark-circle", tone: "success" },
	{ answer: false, label: "No", icon: "close-circle", tone: "warning" },
];

export function YesNoField({ field, value, onSelect }) {
	const { colors, tones } = useTheme();
	return (
		<View role="radiogroup" aria-label={field.label} style={styles.row}>
			{OPTIONS.map(({ answer, label, icon, tone }) => {
				const isSelected = answer === value;
				const frameColors = isSelected
					? { backgroundColor: tones[tone].tint, borderColor: tones[tone].color }
					: { backgroundColor: colors.surface, borderColor: colors.inputBorder };
				return (
					<PressableScale
						key={label}
						role="radio"
						aria-label={label}
						aria-checked={isSelected}
						onPress={() => onSelect(answer)}
						style={[styles.option, frameColors]}
					>
						<Icon
							name={isSelected ? icon : `${icon}-outline`}
							tone={isSelected ? tone : "neutral"}
							size={22}
						/>
						<Text variant="heading" tone={isSelected ? tone : undefined}>
							{label}
						</Text>
					</PressableScale>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
	option: {
		flex: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		minHeight: SIZES.button,
		borderRadius: RADIUS.input,
		borderWidth: 1,
	},
});
