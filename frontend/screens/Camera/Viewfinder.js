import { ActivityIndicator, StyleSheet, View } from "react-native";
import { EmptyState } from "../../components/EmptyState.js";
import { Text } from "../../components/Text.js";
import { useServices } from "../../context/ServicesContext.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../../theme/tokens.js";

/** The live picture, with `symbol`, `title` and `hint` over it to say what to photograph. */
export function Viewfinder({
	cameraRef,
	status,
	isTorchOn,
	onStatusChange,
	subject,
	symbol,
	title,
	hint,
}) {
	const CameraView = useServices().adapters.camera.View;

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
			<CameraView
				ref={cameraRef}
				subject={subject}
				isTorchOn={isTorchOn}
				onReady={() => onStatusChange("ready")}
				onError={() => onStatusChange("failed")}
				style={StyleSheet.absoluteFill}
			/>
			{status === "starting" && (
				<ActivityIndicator
					size="large"
					color={OVERLAY_COLORS.text}
					aria-label="Starting the camera"
					style={StyleSheet.absoluteFill}
				/>
			)}
			<View accessible aria-live="polite" style={styles.guide}>
				{symbol}
				<View style={styles.texts}>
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
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	viewfinder: { flex: 1, overflow: "hidden", padding: SPACING.md },
	guide: {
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
