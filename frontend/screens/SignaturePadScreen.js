import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../components/Button.js";
import { DiscardSheet } from "../components/DiscardSheet.js";
import { SignaturePad } from "../components/drawing/SignaturePad.js";
import { Screen } from "../components/Screen.js";
import { SectionLabel } from "../components/SectionLabel.js";
import { useLeaveGuard } from "../components/useLeaveGuard.js";
import { useServices } from "../context/ServicesContext.js";
import { useSession, useUserServices } from "../context/SessionContext.js";
import { getMediaTitle } from "../domain/gallery.js";
import { SIGNER_LABELS } from "../domain/labels.js";
import { findSignature, getVehiclePhotos } from "../domain/media.js";
import { getSignatureStatement } from "../domain/signers.js";
import { useAction } from "../hooks/useAction.js";
import { RADIUS, SPACING } from "../theme/tokens.js";
import { joinDetails } from "../utils/text.js";
import { MediaImage } from "./shared/MediaImage.js";
import { MissionLoader } from "./shared/MissionLoader.js";

export function SignaturePadScreen({ route }) {
	const { missionId, signer } = route.params;
	const title = `${SIGNER_LABELS[signer]}’s signature`;
	return (
		<MissionLoader missionId={missionId} title={title}>
			{({ mission }) => <SignatureForm mission={mission} signer={signer} title={title} />}
		</MissionLoader>
	);
}

function SignatureForm({ mission, signer, title }) {
	const { haptics } = useServices().adapters;
	const { media } = useUserServices();
	const { user, company } = useSession();
	const padRef = useRef(null);
	const [isDirty, setIsDirty] = useState(false);
	const guard = useLeaveGuard(isDirty);
	const defaultNames = {
		technician: user.displayName,
		member: findSignature(mission, "member")?.signerName ?? mission.member.name,
		garage: findSignature(mission, "garage")?.signerName,
	};

	const confirm = useAction(async () => {
		const signature = await padRef.current.exportSignature();
		if (signature) {
			await media.addSignature(mission.id, { ...signature, signer });
			haptics.notifySuccess();
			guard.leave();
		}
	});

	return (
		<Screen
			title={title}
			subtitle={joinDetails(mission.reference, company.name)}
			footer={
				<Button
					label="Confirm signature"
					icon="checkmark"
					isLoading={confirm.isRunning}
					onPress={confirm.run}
				/>
			}
		>
			<SignaturePad
				ref={padRef}
				statement={getSignatureStatement(mission, signer)}
				defaultName={defaultNames[signer]}
				onDirtyChange={setIsDirty}
			/>
			<ConditionPhotos photos={getVehiclePhotos(mission)} />
			<DiscardSheet guard={guard} noun="signature" />
		</Screen>
	);
}

/** The statement refers to the photos, so the signer sees them here. */
function ConditionPhotos({ photos }) {
	if (photos.length === 0) {
		return null;
	}
	return (
		<>
			<SectionLabel style={styles.photosLabel}>Photos of the vehicle</SectionLabel>
			<View style={styles.photos}>
				{photos.map((photo) => (
					<View key={photo.id} style={styles.cell}>
						<View accessible role="img" aria-label={getMediaTitle(photo)} style={styles.photo}>
							<MediaImage media={photo} isThumbnail />
						</View>
					</View>
				))}
			</View>
		</>
	);
}

const styles = StyleSheet.create({
	photosLabel: { marginTop: SPACING.sm },
	photos: { flexDirection: "row", flexWrap: "wrap", margin: -SPACING.xs },
	cell: { width: "50%", padding: SPACING.xs },
	photo: { aspectRatio: 4 / 3, overflow: "hidden", borderRadius: RADIUS.input },
});
