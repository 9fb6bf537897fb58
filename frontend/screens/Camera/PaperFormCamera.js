import { Image } from "expo-image";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { ActionRow } from "../../components/ActionRow.js";
import { DiscardSheet } from "../../components/DiscardSheet.js";
import { Icon } from "../../components/Icon.js";
import { Text } from "../../components/Text.js";
import { useLeaveGuard } from "../../components/useLeaveGuard.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { DarkScreen } from "../shared/DarkScreen.js";
import { ShutterRow, TorchSwitch } from "./CameraControls.js";
import { useCamera } from "./useCamera.js";
import { Viewfinder } from "./Viewfinder.js";

/** An upload e-mails the form and cannot be recalled, so the picture is checked before it is saved. */
export function PaperFormCamera({ mission }) {
	const { files } = useServices().adapters;
	const { media } = useUserServices();
	const { showToast } = useToast();
	const isOnline = useIsOnline();
	const camera = useCamera();
	const [pictureUri, setPictureUri] = useState(null);
	const guard = useLeaveGuard(pictureUri !== null);

	const capture = useAction(async () => setPictureUri((await camera.takePicture()).uri));
	const retake = useAction(async () => {
		setPictureUri(null);
		await files.removeTemporary(pictureUri);
	});
	const send = useAction(async () => {
		await media.addPhoto(mission.id, { uri: pictureUri, category: "paperForm" });
		showToast(
			isOnline
				? "The paper form is on its way to the platform."
				: "Saved. It goes to the platform when you’re back online.",
		);
		guard.leave();
	});

	const reviewFooter = (
		<>
			<Text variant="secondary" color={OVERLAY_COLORS.muted} style={styles.note}>
				Check that every line can be read.
			</Text>
			<ActionRow
				secondary={{ label: "Retake", isDisabled: send.isRunning, onPress: retake.run }}
				primary={{
					label: "Send to platform",
					icon: "send",
					isLoading: send.isRunning,
					onPress: send.run,
				}}
			/>
		</>
	);

	return (
		<DarkScreen
			title="Paper form"
			sheet={<DiscardSheet guard={guard} noun="photo" />}
			subtitle={mission.reference}
			trailing={<TorchSwitch {...camera.torchProps} />}
			footer={
				pictureUri ? (
					reviewFooter
				) : (
					<ShutterRow isReady={camera.isReady} isBusy={capture.isRunning} onPress={capture.run} />
				)
			}
		>
			<Viewfinder
				{...camera.viewfinderProps}
				subject="paperForm"
				symbol={<Icon name="document-text" size={28} color={OVERLAY_COLORS.active} />}
				title="Fit the whole page"
				hint="It goes to the platform for regularisation"
			/>
			{pictureUri && (
				<Image
					source={{ uri: pictureUri }}
					contentFit="contain"
					alt="Photo of the paper form"
					style={styles.review}
				/>
			)}
		</DarkScreen>
	);
}

const styles = StyleSheet.create({
	note: { textAlign: "center" },
	review: { position: "absolute", inset: 0, backgroundColor: OVERLAY_COLORS.background },
});
