import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { IconButton } from "../../components/IconButton.js";
import { Text } from "../../components/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { getMediaTitle, listGalleryMedia } from "../../domain/gallery.js";
import { useMediaUri } from "../../hooks/useMediaUri.js";
import { useNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { formatDayAndTime } from "../../utils/time.js";
import { DarkScreen } from "../shared/DarkScreen.js";
import { DeleteMediaSheet } from "../shared/DeleteMediaSheet.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { getUploadLabel } from "../shared/uploadLabels.js";
import { MediaPager } from "./MediaPager.js";

const UPLOAD_TONES = { pending: "warning", uploaded: "success", failed: "danger" };

export function PhotoViewerScreen({ route }) {
	const { missionId, mediaId } = route.params;
	return (
		<MissionLoader
			missionId={missionId}
			title="Photos"
			loadingScreen={<DarkScreen title="Photos" />}
		>
			{(missionState) => <Viewer {...missionState} initialMediaId={mediaId} />}
		</MissionLoader>
	);
}

function Viewer({ mission, canRecord, initialMediaId }) {
	const navigation = useNavigation();
	const { modules } = useSession();
	const nowMs = useNow();
	const [mediaToDelete, setMediaToDelete] = useState(null);
	const items = listGalleryMedia(mission);
	const [selection, setSelection] = useState(() => ({
		id: initialMediaId,
		index: Math.max(
			0,
			items.findIndex(({ id }) => id === initialMediaId),
		),
	}));
	// The ID keeps the picture when a sync adds others; the index gives its successor once it is deleted.
	const foundIndex = items.findIndex(({ id }) => id === selection.id);
	const index = foundIndex === -1 ? Math.min(selection.index, items.length - 1) : foundIndex;
	const media = items[index];

	function showPage(pageIndex) {
		setSelection({ id: items[pageIndex].id, index: pageIndex });
	}

	// An editor replaces the viewer, so that the stack never holds two editors of one picture.
	function getEditAction() {
		const params = { missionId: mission.id, mediaId: media.id };
		if (media.kind === "photo") {
			return { label: "Annotate", onPress: () => navigation.replace("Annotation", params) };
		}
		return media.kind === "sketch" && modules.sketches
			? { label: "Edit sketch", onPress: () => navigation.replace("Sketch", params) }
			: null;
	}

	if (!media) {
		return <DarkScreen title="Photos" subtitle="No pictures left" />;
	}
	const editAction = canRecord && getEditAction();

	return (
		<DarkScreen
			title={getMediaTitle(media)}
			subtitle={joinDetails(
				`${index + 1} of ${items.length}`,
				formatDayAndTime(media.createdAt, nowMs),
			)}
			trailing={
				canRecord && (
					<IconButton
						variant="overlay"
						icon="trash-outline"
						label="Delete"
						onPress={() => setMediaToDelete(media)}
					/>
				)
			}
			sheet={
				mediaToDelete && (
					<DeleteMediaSheet
						media={mediaToDelete}
						onDeleted={() => items.length === 1 && navigation.goBack()}
						onClose={() => setMediaToDelete(null)}
					/>
				)
			}
			footer={
				<>
					<View style={styles.pageRow}>
						<IconButton
							variant="overlay"
							icon="arrow-back"
							label="Previous picture"
							isDisabled={index === 0}
							onPress={() => showPage(index - 1)}
						/>
						<UploadStatus media={media} onOpenQueue={() => navigation.navigate("SyncQueue")} />
						<IconButton
							variant="overlay"
							icon="arrow-forward"
							label="Next picture"
							isDisabled={index === items.length - 1}
							onPress={() => showPage(index + 1)}
						/>
					</View>
					{editAction && <EditButton media={media} {...editAction} />}
				</>
			}
		>
			<MediaPager items={items} index={index} onIndexChange={showPage} />
		</DarkScreen>
	);
}

function UploadStatus({ media, onOpenQueue }) {
	const { label, icon } = getUploadLabel(media);
	const tone = UPLOAD_TONES[media.uploadState];
	if (media.uploadState === "failed") {
		return (
			<Button
				variant="text"
				tone={tone}
				icon={icon}
				label={`${label}: see why`}
				onPress={onOpenQueue}
				style={styles.upload}
			/>
		);
	}
	return (
		<View style={styles.upload}>
			<Icon name={icon} tone={tone} size={18} />
			<Text variant="label" tone={tone} style={styles.uploadText}>
				{label}
			</Text>
		</View>
	);
}

/** A photo cannot be annotated until its file is on this phone. */
function EditButton({ media, ...buttonProps }) {
	const { uri, isLoading } = useMediaUri(media);
	const isFileMissing = media.kind === "photo" && !uri && !isLoading;
	return <Button icon="brush" isDisabled={isFileMissing} {...buttonProps} />;
}

const styles = StyleSheet.create({
	pageRow: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	upload: { flex: 1, flexDirection: "row", alignItems: "center", justifyContent: "center", gap: 6 },
	uploadText: { flexShrink: 1 },
});
