import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { MEDIA_CATEGORY_LABELS } from "../../domain/labels.js";
import { VEHICLE_SIDES } from "../../domain/media.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { RADIUS, SIZES, SPACING } from "../../theme/tokens.js";

const CATEGORIES = [...VEHICLE_SIDES, "damage", "other"];

/** The photo categories, with a tick on those that the mission already has. */
export function CategoryStrip({ mission, value, isDisabled, onChange }) {
	return (
		<View role="radiogroup" aria-label="Photo category" style={styles.strip}>
			{CATEGORIES.map((category) => {
				const label = MEDIA_CATEGORY_LABELS[category];
				const isSelected = category === value;
				const isTaken = mission.media.some((media) => media.category === category);
				const color = isSelected ? OVERLAY_COLORS.active : OVERLAY_COLORS.muted;
				const emptyIcon = VEHICLE_SIDES.includes(category) ? "ellipse-outline" : "add";
				return (
					<PressableScale
						key={category}
						role="radio"
						aria-label={isTaken ? `${label}, taken` : label}
						aria-checked={isSelected}
						isDisabled={isDisabled}
						onPress={() => onChange(category)}
						style={[styles.item, isSelected && styles.selectedItem]}
					>
						{isTaken ? (
							<Icon name="checkmark-circle" size={18} tone="success" />
						) : (
							<Icon name={emptyIcon} size={18} color={color} />
						)}
						<Text variant="caption" color={color} numberOfLines={1} maxFontSizeMultiplier={1.15}>
							{label}
						</Text>
					</PressableScale>
				);
			})}
		</View>
	);
}

const styles = StyleSheet.create({
	strip: { flexDirection: "row", marginHorizontal: -SPACING.sm },
	item: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		minWidth: SIZES.touchTarget,
		minHeight: SIZES.touchTarget,
		paddingHorizontal: SPACING.xs,
		borderRadius: RADIUS.tile,
	},
	selectedItem: { backgroundColor: OVERLAY_COLORS.control },
});
