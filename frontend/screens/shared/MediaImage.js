import { Image } from "expo-image";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { ShapeLayer } from "../../components/drawing/ShapeLayer.js";
import { EmptyState } from "../../components/EmptyState.js";
import { Icon } from "../../components/Icon.js";
import { useTheme } from "../../context/ThemeContext.js";
import { describeError } from "../../domain/errors.js";
import { useMediaUri } from "../../hooks/useMediaUri.js";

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
	const { colors } = useTheme();
	if (isLoading) {
		return (
			<View style={[styles.placeholder, isCompact && { backgroundColor: colors.track }]}>
				<ActivityIndicator color={colors.muted} aria-label="Loading picture" />
			</View>
		);
	}
	const icon = error ? "cloud-offline-outline" : "time-outline";
	if (isCompact) {
		return (
			<View style={[styles.placeholder, { backgroundColor: colors.track }]}>
				<Icon name={icon} size={28} tone="neutral" />
			</View>
		);
	}
	return (
		<EmptyState
			icon={icon}
			tone="warning"
			title={error ? "Not downloaded yet" : "Not uploaded yet"}
			message={error ? describeError(error) : "This picture is still on the phone that took it."}
			action={error && { label: "Try again", icon: "refresh", onPress: refetch }}
			style={StyleSheet.absoluteFill}
		/>
	);
}

const styles = StyleSheet.create({
	image: { position: "absolute", inset: 0, pointerEvents: "none" },
	placeholder: { position: "absolute", inset: 0, alignItems: "center", justifyContent: "center" },
});
