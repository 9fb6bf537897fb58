import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { ShapeLayer } from "../../components/drawing/ShapeLayer.js";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { describeError } from "../../domain/errors.js";
import { useMediaUri } from "../../hooks/useMediaUri.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { SPACING } from "../../theme/tokens.js";

/**
 * Fills its parent with a media item and its annotations, or with the reason why its file is not
 * on this phone. The file of a sketch or signature already contains its shapes.
 */
export function MediaImage({ media, isThumbnail = false, hasAnnotations = true }) {
	const { uri, ...loadState } = useMediaUri(media, { isThumbnail });
	const contentFit = isThumbnail ? "cover" : "contain";

	if (!uri) {
		return <Placeholder {...loadState} isCompact={isThumbnail} />;
	}
	return (
		<View style={styles.image}>
			<Image
				source={{ uri }}
				recyclingKey={media.id}
				contentFit={contentFit}
				allowDownscaling={isThumbnail}
				alt=""
				style={StyleSheet.absoluteFill}
			/>
			{hasAnnotations && media.kind === "photo" && media.annotations.length > 0 && (
				<ShapeLayer
					shapes={media.annotations}
					width={media.width}
					height={media.height}
					contentFit={contentFit}
				/>
			)}
		</View>
	);
}

function Placeholder({ isLoading, error, refetch, isCompact }) {
	if (isLoading) {
		return (
			<View style={styles.placeholder}>
				<ActivityIndicator color={OVERLAY_COLORS.muted} aria-label="Loading picture" />
			</View>
		);
	}
	return (
		<View style={styles.placeholder}>
			<Icon
				name={error ? "cloud-offline-outline" : "time-outline"}
				size={isCompact ? 24 : 40}
				color={OVERLAY_COLORS.text}
			/>
			{!isCompact && (
				<Text color={OVERLAY_COLORS.text} style={styles.message}>
					{error ? describeError(error) : "This is still on the phone that took it."}
				</Text>
			)}
			{!isCompact && error && <Button label="Try again" isCompact onPress={refetch} />}
		</View>
	);
}

const styles = StyleSheet.create({
	image: { position: "absolute", inset: 0, pointerEvents: "none" },
	placeholder: {
		position: "absolute",
		inset: 0,
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.md,
		backgroundColor: OVERLAY_COLORS.scrim,
	},
	message: { maxWidth: 260, textAlign: "center" },
});
