import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Text } from "../../components/Text.js";
import { VehicleIllustration } from "../../components/vehicle/VehicleIllustration.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUserServices } from "../../context/SessionContext.js";
import { getMediaTitle, getNextCategory } from "../../domain/gallery.js";
import { getMissingSides, VEHICLE_SIDES } from "../../domain/media.js";
import { useAction } from "../../hooks/useAction.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { COMPACT_FONT_SCALE, RADIUS, SIZES, SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { DarkScreen } from "../shared/DarkScreen.js";
import { MediaImage } from "../shared/MediaImage.js";
import { ShutterRow, TorchSwitch } from "./CameraControls.js";
import { CategoryStrip } from "./CategoryStrip.js";
import { useCamera } from "./useCamera.js";
import { Viewfinder } from "./Viewfinder.js";

const GUIDES = {
	front: { title: "Stand in front", hint: "Get the plate in the picture" },
	left: { title: "Go to the left side", hint: "Step back to fit both wheels" },
	rear: { title: "Stand behind it", hint: "Get the plate in the picture" },
	right: { title: "Go to the right side", hint: "Step back to fit both wheels" },
	damage: { title: "Any damage?", hint: "Get close. You can mark it afterwards.", icon: "warning" },
	other: { title: "Anything else?", hint: "The scene, dashboard or belongings", icon: "images" },
};

const SAVED_GUIDE = {
	title: "Photo saved",
	hint: "Take more, or mark it",
	icon: "checkmark-circle",
};
const RETAKE_GUIDE = { title: "Take it again", hint: "This replaces the last photo" };

const SILHOUETTE_FILLS = {
	body: OVERLAY_COLORS.text,
	glass: OVERLAY_COLORS.muted,
	trim: OVERLAY_COLORS.muted,
};

/** Saves each picture at once and moves on to the next missing side, without closing. */
export function VehicleCamera({ mission, initialCategory }) {
	const navigation = useNavigation();
	const { haptics } = useServices().adapters;
	const { media } = useUserServices();
	const camera = useCamera();
	const [category, setCategory] = useState(initialCategory);
	const [lastPhotoId, setLastPhotoId] = useState(null);
	const [isRetaking, setIsRetaking] = useState(false);
	const lastPhoto = mission.media.find(({ id }) => id === lastPhotoId);
	const takenCount = VEHICLE_SIDES.length - getMissingSides(mission).length;
	const areSidesComplete = takenCount === VEHICLE_SIDES.length;
	const canAnnotate = category === "damage" && lastPhoto?.category === "damage" && !isRetaking;
	const guide = {
		...GUIDES[category],
		...(canAnnotate && SAVED_GUIDE),
		...(isRetaking && RETAKE_GUIDE),
	};

	const capture = useAction(async () => {
		const { uri } = await camera.takePicture();
		const replacesId = isRetaking ? lastPhotoId : undefined;
		setLastPhotoId(await media.addPhoto(mission.id, { uri, category }, { replacesId }));
		haptics.notifySuccess();
		selectCategory(getNextCategory(mission, category));
	});

	function selectCategory(newCategory) {
		setCategory(newCategory);
		setIsRetaking(false);
	}

	function openAnnotation() {
		navigation.navigate("Annotation", { missionId: mission.id, mediaId: lastPhotoId });
	}

	function toggleRetake() {
		setCategory(isRetaking ? getNextCategory(mission, category) : lastPhoto.category);
		setIsRetaking(!isRetaking);
	}

	return (
		<DarkScreen
			title={getMediaTitle({ kind: "photo", category })}
			subtitle={joinDetails(
				mission.vehicle.plate,
				areSidesComplete ? "All sides done" : `${takenCount} of ${VEHICLE_SIDES.length} sides`,
			)}
			trailing={<TorchSwitch {...camera.torchProps} />}
			footer={
				<>
					<CategoryStrip
						mission={mission}
						value={category}
						isDisabled={capture.isRunning}
						onChange={selectCategory}
					/>
					<ShutterRow
						isReady={camera.isReady}
						isBusy={capture.isRunning}
						onPress={capture.run}
						leading={
							lastPhoto && (
								<RetakeButton
									photo={lastPhoto}
									isRetaking={isRetaking}
									isDisabled={capture.isRunning}
									onPress={toggleRetake}
								/>
							)
						}
						trailing={
							<Button
								label="Done"
								variant={areSidesComplete ? "primary" : "secondary"}
								isCompact
								isDisabled={capture.isRunning}
								onPress={navigation.goBack}
							/>
						}
					/>
				</>
			}
		>
			<Viewfinder
				{...camera.viewfinderProps}
				subject={category}
				title={guide.title}
				hint={guide.hint}
				action={
					canAnnotate && { label: "Mark", "aria-label": "Mark the damage", onPress: openAnnotation }
				}
				symbol={
					guide.icon ? (
						<Icon name={guide.icon} size={28} color={OVERLAY_COLORS.active} />
					) : (
						<VehicleIllustration
							side={category}
							width={76}
							height={40}
							lineWidth={0.8}
							color={OVERLAY_COLORS.background}
							fills={SILHOUETTE_FILLS}
						/>
					)
				}
			/>
		</DarkScreen>
	);
}

function RetakeButton({ photo, isRetaking, isDisabled, onPress }) {
	const label = isRetaking ? "Keep" : "Retake";
	return (
		<PressableScale
			aria-label={`${label} ${photo.category} photo`}
			isDisabled={isDisabled}
			onPress={onPress}
			style={styles.retake}
		>
			<View style={[styles.thumbnail, isRetaking && styles.activeThumbnail]}>
				<MediaImage media={photo} isThumbnail />
			</View>
			<Text variant="label" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
				{label}
			</Text>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	retake: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
	thumbnail: {
		width: SIZES.touchTarget,
		height: SIZES.touchTarget,
		overflow: "hidden",
		borderRadius: RADIUS.tile,
		borderWidth: 2,
		borderColor: OVERLAY_COLORS.text,
	},
	activeThumbnail: { borderColor: OVERLAY_COLORS.active },
});
