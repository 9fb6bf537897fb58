import { useIsFocused } from "@react-navigation/native";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "../../components/Button.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Text } from "../../components/Text.js";
import { useAnnouncement } from "../../components/useAnnouncement.js";
import { useServices } from "../../context/ServicesContext.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../../theme/tokens.js";

/** That of an upright photo. A taller preview would hide the sides of what is captured. */
const PICTURE_ASPECT_RATIO = 3 / 4;

/** The live picture, with `symbol`, `title` and `hint` to say what to photograph, and an `action`. */
export function Viewfinder({
	cameraRef,
	status,
	isTorchOn,
	onStatusChange,
	subject,
	symbol,
	title,
	hint,
	action,
}) {
	const CameraView = useServices().adapters.camera.View;
	const isFocused = useIsFocused();
	const { width } = useWindowDimensions();
	useAnnouncement(`${title}. ${hint}`);

	if (status === "failed") {
		return (
			<EmptyState
				icon="camera-outline"
				tone="danger"
				title="The camera didn’t start"
				message="Close any other app that is using it."
				action={{ label: "Try again", icon: "refresh", onPress: () => onStatusChange("starting") }}
			/>
		);
	}
	return (
		<View style={styles.viewfinder}>
			<View style={[styles.picture, { maxHeight: width / PICTURE_ASPECT_RATIO }]}>
				{isFocused && (
					<CameraView
						ref={cameraRef}
						subject={subject}
						isTorchOn={isTorchOn && status === "ready"}
						onReady={() => onStatusChange("ready")}
						onError={() => onStatusChange("failed")}
						style={StyleSheet.absoluteFill}
					/>
				)}
				{isFocused && status === "starting" && (
					<ActivityIndicator
						size="large"
						color={OVERLAY_COLORS.text}
						aria-label="Starting the camera"
						style={StyleSheet.absoluteFill}
					/>
				)}
			</View>
			<View style={styles.guide}>
				{symbol}
				<View accessible style={styles.texts}>
					<Text variant="bodyStrong" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
						{title}
					</Text>
					<Text
						variant="secondary"
						color={OVERLAY_COLORS.text}
						maxFontSizeMultiplier={COMPACT_FONT_SCALE}
					>
						{hint}
					</Text>
				</View>
				{action && <Button isCompact {...action} />}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	viewfinder: { flex: 1, justifyContent: "flex-end" },
	picture: { flex: 1, overflow: "hidden" },
	guide: {
		position: "absolute",
		top: SPACING.sm,
		left: SPACING.md,
		right: SPACING.md,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.md,
		paddingVertical: SPACING.sm,
		borderRadius: RADIUS.button,
		backgroundColor: OVERLAY_COLORS.scrim,
	},
	texts: { flex: 1 },
});
