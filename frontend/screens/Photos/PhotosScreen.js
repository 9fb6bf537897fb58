import { useNavigation } from "@react-navigation/native";
import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { ActionRow } from "../../components/ActionRow.js";
import { Badge } from "../../components/Badge.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { describeError } from "../../domain/errors.js";
import { groupGalleryMedia } from "../../domain/gallery.js";
import { LIMITS } from "../../domain/limits.js";
import {
	countMissingPhotos,
	getMissingSides,
	hasRoomForMedia,
	REQUIRED_PHOTO_COUNT,
} from "../../domain/media.js";
import { useCameraPermission } from "../../hooks/useCameraPermission.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { MissionLoader } from "../shared/MissionLoader.js";
import { ReadOnlyNotice } from "../shared/ReadOnlyNotice.js";
import { AddMediaRows } from "./AddMediaRows.js";
import { MediaTile } from "./MediaTile.js";
import { SideTiles } from "./SideTiles.js";
import { SketchTemplateSheet } from "./SketchTemplateSheet.js";

const CELL_PADDING = SPACING.xs;

export function PhotosScreen({ route }) {
	return (
		<MissionLoader missionId={route.params.missionId} title="Photos">
			{(missionState) => <Gallery {...missionState} />}
		</MissionLoader>
	);
}

function Gallery({ mission, canRecord }) {
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const camera = useCameraPermission();
	const [isChoosingTemplate, setIsChoosingTemplate] = useState(false);
	const { sidePhotos, otherMedia } = groupGalleryMedia(mission);
	const missingCount = countMissingPhotos(mission);
	const [nextSide] = missingCount > 0 ? getMissingSides(mission) : [];
	const canCapture =
		canRecord &&
		!camera.isRefused &&
		hasRoomForMedia(mission, { kind: "photo", category: "damage" });

	function openCamera(category) {
		navigation.navigate("Camera", { missionId: mission.id, category });
	}

	function openSketch(category) {
		setIsChoosingTemplate(false);
		navigation.navigate("Sketch", { missionId: mission.id, category });
	}

	function getFooterActions() {
		if (camera.isRefused) {
			return {
				primary: { label: "Open Settings", onPress: camera.openSettings },
				secondary: camera.permission === "denied" && {
					label: "Ask again",
					onPress: camera.request,
				},
			};
		}
		return {
			primary: nextSide
				? { label: `Take ${nextSide} photo`, icon: "camera", onPress: () => openCamera(nextSide) }
				: { label: "Done", onPress: navigation.goBack },
		};
	}

	return (
		<Screen
			title="Photos"
			subtitle={joinDetails(
				mission.vehicle.plate,
				`${mission.media.length} of ${LIMITS.mediaCount}`,
			)}
			trailing={
				<Badge
					icon={missingCount > 0 ? "camera" : "checkmark"}
					tone={missingCount > 0 ? "warning" : "success"}
					label={`${REQUIRED_PHOTO_COUNT - missingCount} of ${REQUIRED_PHOTO_COUNT}`}
				/>
			}
			isScrollable={false}
			footer={canRecord && <ActionRow {...getFooterActions()} />}
		>
			<FlashList
				data={otherMedia}
				numColumns={3}
				keyExtractor={(media) => media.id}
				maintainVisibleContentPosition={{ disabled: true }}
				renderItem={({ item }) => (
					<View style={styles.cell}>
						<MediaTile media={item} canRecord={canRecord} style={styles.tile} />
					</View>
				)}
				contentContainerStyle={{
					paddingHorizontal: SPACING.lg - CELL_PADDING,
					paddingBottom: SPACING.md + (canRecord ? 0 : insets.bottom),
				}}
				ListHeaderComponent={
					<View style={styles.header}>
						{canRecord ? (
							<CaptureNotice mission={mission} isCameraRefused={camera.isRefused} />
						) : (
							<ReadOnlyNotice mission={mission} />
						)}
						<SectionLabel>Around the vehicle</SectionLabel>
						<SideTiles
							sidePhotos={sidePhotos}
							nextSide={nextSide}
							canCapture={canCapture}
							canRecord={canRecord}
							onCapture={openCamera}
						/>
						{canRecord && (
							<AddMediaRows
								mission={mission}
								canCapture={canCapture}
								onCapture={openCamera}
								onSketch={() => setIsChoosingTemplate(true)}
							/>
						)}
						{otherMedia.length > 0 && (
							<SectionLabel trailing={String(otherMedia.length)} style={styles.gridLabel}>
								Other pictures
							</SectionLabel>
						)}
					</View>
				}
			/>
			<SketchTemplateSheet
				isOpen={isChoosingTemplate}
				onChoose={openSketch}
				onClose={() => setIsChoosingTemplate(false)}
			/>
		</Screen>
	);
}

function CaptureNotice({ mission, isCameraRefused }) {
	if (isCameraRefused) {
		return (
			<Notice
				tone="warning"
				icon="camera-outline"
				title="Camera access is off"
				message="Allow the camera for Layby in Settings to take photos."
			/>
		);
	}
	return hasRoomForMedia(mission, { kind: "photo", category: "other" }) ? null : (
		<Notice tone="warning" message={describeError({ code: "media_limit_reached" })} />
	);
}

const styles = StyleSheet.create({
	header: { gap: SPACING.md, padding: CELL_PADDING, paddingTop: SPACING.lg },
	gridLabel: { marginTop: SPACING.xs },
	cell: { padding: CELL_PADDING },
	tile: { aspectRatio: 1 },
});
