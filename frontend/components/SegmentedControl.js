import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { COMPACT_FONT_SCALE, RADIUS, SIZES, SPACING } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { PressableScale } from "./PressableScale.js";
import { Text } from "./Text.js";

/**
 * `options` is `[{value, label, icon?, count?, tone?}]`; `tone` colours the count and the selected
 * icon. Screen readers meet radio buttons, or tabs with `isTabList`.
 */
export function SegmentedControl({
	label,
	options,
	value,
	onChange,
	isTabList = false,
	isDisabled = false,
	style,
}) {
	const { colors } = useTheme();
	return (
		<View
			role={isTabList ? "tablist" : "radiogroup"}
			aria-label={label}
			style={[styles.track, { backgroundColor: colors.track }, style]}
		>
			{options.map((option) => (
				<Segment
					key={String(option.value)}
					option={option}
					isTab={isTabList}
					isSelected={option.value === value}
					isDisabled={isDisabled}
					onPress={() => onChange(option.value)}
				/>
			))}
		</View>
	);
}

function Segment({ option, isTab, isSelected, isDisabled, onPress }) {
	const { colors, tones, shadows } = useTheme();
	const { label, icon, count, tone } = option;
	const color = isSelected ? colors.text : colors.muted;
	const roleProps = isTab
		? { role: "tab", "aria-selected": isSelected }
		: { role: "radio", "aria-checked": isSelected };
	return (
		<PressableScale
			{...roleProps}
			aria-label={count ? `${label}, ${count}` : label}
			isDisabled={isDisabled}
			onPress={onPress}
			style={styles.target}
		>
			<View
				style={[
					styles.segment,
					isSelected && { backgroundColor: colors.raised, boxShadow: shadows.card },
				]}
			>
				{icon && <Icon name={icon} size={18} color={(isSelected && tones[tone]?.color) || color} />}
				<Text
					variant="label"
					color={color}
					maxFontSizeMultiplier={COMPACT_FONT_SCALE}
					style={styles.label}
				>
					{label}
				</Text>
				{count > 0 && (
					<View style={[styles.count, { backgroundColor: tones[tone ?? "info"].tint }]}>
						<Text variant="caption" tone={tone ?? "info"} maxFontSizeMultiplier={1}>
							{count > 99 ? "99+" : count}
						</Text>
					</View>
				)}
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	track: { flexDirection: "row", paddingHorizontal: SPACING.xs, borderRadius: RADIUS.input },
	target: { flexGrow: 1, flexShrink: 1, minHeight: SIZES.input, paddingVertical: SPACING.xs },
	segment: {
		flexGrow: 1,
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: 6,
		paddingHorizontal: 6,
		borderRadius: 11,
	},
	label: { flexShrink: 1, fontSize: 15, textAlign: "center" },
	count: {
		minWidth: 21,
		alignItems: "center",
		paddingHorizontal: 6,
		paddingVertical: 2,
		borderRadius: 11,
	},
});
