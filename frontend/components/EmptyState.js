import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { describeError, describeStorageError } from "../domain/errors.js";
import { SPACING } from "../theme/tokens.js";
import { Button } from "./Button.js";
import { IconTile } from "./IconTile.js";
import { Text } from "./Text.js";

/** Centres itself in the free space. `action` is `{label, onPress}`, or any other Button props. */
export function EmptyState({ icon, tone = "info", title, message, action, style }) {
	const { colors, shadows } = useTheme();
	return (
		<View style={[styles.container, style]}>
			<View style={[styles.halo, { backgroundColor: colors.card, boxShadow: shadows.card }]}>
				<IconTile icon={icon} tone={tone} size={72} />
			</View>
			<Text variant="title" role="heading" style={styles.text}>
				{title}
			</Text>
			{message ? (
				<Text tone="neutral" style={styles.text}>
					{message}
				</Text>
			) : null}
			{action && <Button style={styles.action} {...action} />}
		</View>
	);
}

export function ErrorState({ error, title = "Couldn’t load this", onRetry, style }) {
	const isOffline = error?.code === "network_unreachable";
	return (
		<EmptyState
			icon={isOffline ? "cloud-offline-outline" : "alert-circle-outline"}
			tone={isOffline ? "warning" : "danger"}
			title={isOffline ? "You’re offline" : title}
			message={describeError(error)}
			action={onRetry && { label: "Try again", icon: "refresh", onPress: onRetry }}
			style={style}
		/>
	);
}

/** The ErrorState of a query of the phone's database. */
export function StorageErrorState({ error, title, onRetry }) {
	return (
		<EmptyState
			icon="phone-portrait-outline"
			tone="warning"
			title={title}
			message={describeStorageError(error)}
			action={{ label: "Try again", icon: "refresh", onPress: onRetry }}
		/>
	);
}

const styles = StyleSheet.create({
	container: {
		flexGrow: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		padding: SPACING.xl,
	},
	halo: { marginBottom: SPACING.sm, padding: SPACING.sm, borderRadius: 30 },
	text: { maxWidth: 320, textAlign: "center" },
	action: { marginTop: SPACING.md, paddingHorizontal: SPACING.xl },
});
