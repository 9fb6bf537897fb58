import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { useTheme } from "../../context/ThemeContext.js";
import { getMediaTitle } from "../../domain/gallery.js";
import { MEDIA_CATEGORY_LABELS } from "../../domain/labels.js";
import { useMediaUri } from "../../hooks/useMediaUri.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { COMPACT_FONT_SCALE, RADIUS, SPACING } from "../../theme/tokens.js";
import { MediaImage } from "../shared/MediaImage.js";
import { getUploadLabel } from "../shared/uploadLabels.js";

const TEXT_PROPS = {
	variant: "caption",
	color: OVERLAY_COLORS.text,
	numberOfLines: 1,
	maxFontSizeMultiplier: COMPACT_FONT_SCALE,
};

/** A thumbnail with its category and upload state. It opens the editor, or else the viewer. */
export function MediaTile({ media, canRecord, style }) {
	const navigation = useNavigation();
	const { colors } = useTheme();
	const upload = getUploadLabel(media);
	const isAnnotated = media.kind === "photo" && media.annotations.length > 0;
	const { uri, isLoading } = useMediaUri(media, { isThumbnail: true });
	const canAnnotate = canRecord && media.kind === "photo" && (uri !== null || isLoading);

	function openMedia() {
		const params = { missionId: media.missionId, mediaId: media.id };
		navigation.navigate(canAnnotate ? "Annotation" : "PhotoViewer", params);
	}

	return (
		<PressableScale
			aria-label={[getMediaTitle(media), isAnnotated && "Annotated", upload.label]
				.filter(Boolean)
				.join(", ")}
			onPress={openMedia}
			style={[styles.tile, { backgroundColor: colors.track }, style]}
		>
			<MediaImage media={media} isThumbnail />
			<View
				style={[
					styles.pill,
					styles.uploadPill,
					media.uploadState === "failed" && { backgroundColor: colors.destructive },
				]}
			>
				<Icon name={upload.icon} size={16} color={OVERLAY_COLORS.text} />
				{upload.shortLabel && <Text {...TEXT_PROPS}>{upload.shortLabel}</Text>}
			</View>
			<View style={styles.pill}>
				<Text {...TEXT_PROPS}>
					{media.kind === "sketch" ? "Sketch" : MEDIA_CATEGORY_LABELS[media.category]}
				</Text>
			</View>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	tile: {
		alignItems: "flex-start",
		justifyContent: "space-between",
		overflow: "hidden",
		padding: 6,
		borderRadius: RADIUS.button,
	},
	pill: {
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.xs,
		maxWidth: "100%",
		paddingHorizontal: 7,
		paddingVertical: 3,
		borderRadius: RADIUS.badge,
		backgroundColor: OVERLAY_COLORS.scrim,
	},
	uploadPill: { alignSelf: "flex-end" },
});
