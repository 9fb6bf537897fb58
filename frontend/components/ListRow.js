import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { SPACING } from "../theme/tokens.js";
import { Icon } from "./Icon.js";
import { IconTile } from "./IconTile.js";
import { PressableScale } from "./PressableScale.js";
import { Text } from "./Text.js";

/**
 * `leading` replaces the icon tile. A row with `onPress` is one button and has a chevron by
 * default, so a control in `trailing` belongs in a row without `onPress`.
 */
export function ListRow({
	title,
	subtitle,
	icon,
	tone,
	titleTone,
	subtitleTone,
	subtitleLineCount,
	value,
	leading,
	trailing,
	onPress,
	hasChevron = Boolean(onPress),
	isDisabled = false,
	style,
	...containerProps
}) {
	const content = (
		<>
			{leading ?? (icon && <IconTile icon={icon} tone={isDisabled ? "neutral" : tone} />)}
			<View style={styles.texts}>
				<Text variant="bodyStrong" tone={isDisabled ? "neutral" : titleTone}>
					{title}
				</Text>
				{subtitle ? (
					<Text variant="secondary" tone={subtitleTone} numberOfLines={subtitleLineCount}>
						{subtitle}
					</Text>
				) : null}
			</View>
			{value ? (
				<Text tone="neutral" style={styles.value}>
					{value}
				</Text>
			) : null}
			{trailing}
			{hasChevron && !isDisabled && <Icon name="chevron-forward" tone="neutral" />}
		</>
	);

	return onPress ? (
		<PressableScale
			pressedScale={0.99}
			isDisabled={isDisabled}
			onPress={() => onPress()}
			style={[styles.row, style]}
			{...containerProps}
		>
			{content}
		</PressableScale>
	) : (
		<View style={[styles.row, style]} {...containerProps}>
			{content}
		</View>
	);
}

/** A row that is a switch as a whole, so its touch target is the full width. */
export function SwitchRow({ isOn, onChange, ...rowProps }) {
	const { colors } = useTheme();
	const trackStyle = isOn
		? { alignItems: "flex-end", backgroundColor: colors.primary }
		: { alignItems: "flex-start", backgroundColor: colors.inputBorder };
	return (
		<ListRow
			role="switch"
			aria-checked={isOn}
			hasChevron={false}
			onPress={() => onChange(!isOn)}
			trailing={
				<View style={[styles.track, trackStyle, rowProps.isDisabled && styles.disabled]}>
					<View style={[styles.thumb, { backgroundColor: colors.onPrimary }]} />
				</View>
			}
			{...rowProps}
		/>
	);
}

const styles = StyleSheet.create({
	row: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		minHeight: 56,
		paddingVertical: SPACING.md,
	},
	texts: { flex: 1 },
	value: { maxWidth: "50%", textAlign: "right" },
	track: { width: 52, padding: 3, borderRadius: 16 },
	thumb: { width: 26, height: 26, borderRadius: 13 },
	disabled: { opacity: 0.4 },
});
