import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { FieldMessage } from "../../components/FieldMessage.js";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { RADIUS, SPACING } from "../../theme/tokens.js";
import { MediaImage } from "../shared/MediaImage.js";

/** The photo of the parked vehicle, or the tile that opens the camera. */
export function DropOffPhoto({ photo, error, onCapture }) {
	const { colors, tones } = useTheme();
	if (photo) {
		return (
			<View style={styles.frame}>
				<View accessible role="img" aria-label="Drop-off photo" style={StyleSheet.absoluteFill}>
					<MediaImage media={photo} isThumbnail />
				</View>
				<Button
					label="Retake"
					icon="camera-outline"
					variant="secondary"
					isCompact
					onPress={onCapture}
				/>
			</View>
		);
	}
	const borderColor = error ? tones.danger.color : colors.inputBorder;
	return (
		<View style={styles.field}>
			<PressableScale
				aria-label="Photograph where it’s parked"
				onPress={onCapture}
				style={[styles.prompt, { backgroundColor: colors.surface, borderColor }]}
			>
				<Icon name="camera" size={28} tone="info" />
				<Text variant="bodyStrong" tone="info">
					Photograph where it’s parked
				</Text>
			</PressableScale>
			<FieldMessage error={error} />
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	frame: {
		alignItems: "flex-end",
		justifyContent: "flex-end",
		aspectRatio: 1.8,
		overflow: "hidden",
		padding: SPACING.sm,
		borderRadius: RADIUS.card,
	},
	prompt: {
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.xs,
		minHeight: 104,
		padding: SPACING.md,
		borderRadius: RADIUS.card,
		borderStyle: "dashed",
		borderWidth: 1,
	},
});
