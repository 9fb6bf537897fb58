import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { RADIUS, SPACING, TONE_ICONS } from "../theme/tokens.js";
import { Button } from "./Button.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";
import { useAnnouncement } from "./useAnnouncement.js";

/** A tinted inline banner. `action` is `{label, onPress}`, or any other Button props. */
export function Notice({ message, title, tone = "info", icon = TONE_ICONS[tone], action, style }) {
	const { colors, tones } = useTheme();
	const backgroundColor = tone === "neutral" ? colors.track : tones[tone].tint;
	useAnnouncement(tone === "danger" && [title, message].filter(Boolean).join(". "));
	return (
		<View
			role={tone === "danger" ? "alert" : undefined}
			style={[styles.notice, { backgroundColor }, style]}
		>
			<Icon name={icon} tone={tone} />
			<View style={styles.texts}>
				{title ? (
					<Text variant="bodyStrong" tone={tone}>
						{title}
					</Text>
				) : null}
				{message ? (
					<Text variant={title ? "secondary" : "label"} tone={tone}>
						{message}
					</Text>
				) : null}
			</View>
			{action && <Button variant="text" tone={tone} style={styles.action} {...action} />}
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: SPACING.md,
		borderRadius: RADIUS.input,
	},
	texts: { flex: 1, paddingVertical: 10 },
	action: { maxWidth: "40%", marginRight: -SPACING.xs },
});
