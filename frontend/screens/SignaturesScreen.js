import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Badge } from "../components/Badge.js";
import { Button } from "../components/Button.js";
import { Card } from "../components/Card.js";
import { SignaturePreview } from "../components/drawing/SignaturePreview.js";
import { Icon } from "../components/Icon.js";
import { ListRow } from "../components/ListRow.js";
import { PressableScale } from "../components/PressableScale.js";
import { Screen } from "../components/Screen.js";
import { Text } from "../components/Text.js";
import { useTheme } from "../context/ThemeContext.js";
import { canRecordDropOff } from "../domain/dropOff.js";
import { formatVehicle, SIGNER_LABELS } from "../domain/labels.js";
import { findSignature, getMissingSigners, getRequiredSigners } from "../domain/media.js";
import { getExpectedSignerName } from "../domain/signers.js";
import { useNow } from "../hooks/useNow.js";
import { RADIUS, SIZES, SPACING } from "../theme/tokens.js";
import { joinDetails } from "../utils/text.js";
import { formatDayAndTime } from "../utils/time.js";
import { DropOffRow } from "./shared/DropOffRow.js";
import { MissionLoader } from "./shared/MissionLoader.js";
import { ReadOnlyNotice } from "./shared/ReadOnlyNotice.js";

const SIGNER_ICONS = {
	technician: "construct-outline",
	member: "person-outline",
	garage: "business-outline",
};

export function SignaturesScreen({ route }) {
	return (
		<MissionLoader missionId={route.params.missionId} title="Signatures">
			{(missionState) => <SignerList {...missionState} />}
		</MissionLoader>
	);
}

function SignerList({ mission, canRecord }) {
	const navigation = useNavigation();
	const signers = getRequiredSigners(mission.type);
	const missingSigners = getMissingSigners(mission);
	const [nextSigner] = missingSigners;

	function openPad(signer) {
		navigation.navigate("SignaturePad", { missionId: mission.id, signer });
	}

	const mainAction = nextSigner
		? { label: `Add ${nextSigner}’s signature`, icon: "create", onPress: () => openPad(nextSigner) }
		: { label: "Done", onPress: navigation.goBack };

	return (
		<Screen
			title="Signatures"
			subtitle={joinDetails(mission.vehicle.plate, formatVehicle(mission.vehicle))}
			trailing={
				<Badge
					icon={nextSigner ? "create" : "checkmark"}
					tone={nextSigner ? "warning" : "success"}
					label={`${signers.length - missingSigners.length} of ${signers.length}`}
				/>
			}
			footer={canRecord && <Button {...mainAction} />}
		>
			{!canRecord && <ReadOnlyNotice mission={mission} />}
			{signers.map((signer) => (
				<SignerCard
					key={signer}
					mission={mission}
					signer={signer}
					onSign={canRecord ? () => openPad(signer) : null}
				/>
			))}
		</Screen>
	);
}

function SignerCard({ mission, signer, onSign }) {
	const navigation = useNavigation();
	const { colors } = useTheme();
	const nowMs = useNow();
	const signature = findSignature(mission, signer);
	const label = SIGNER_LABELS[signer];
	return (
		<Card>
			<ListRow
				icon={SIGNER_ICONS[signer]}
				tone={signature ? "success" : "info"}
				title={label}
				subtitle={signature?.signerName ?? getExpectedSignerName(mission, signer)}
				trailing={
					signature ? (
						<Badge icon="checkmark" tone="success" label="Signed" />
					) : (
						<Badge
							icon="time"
							tone="warning"
							label={signer === "garage" && mission.dropOff ? "To sign online" : "Not signed"}
						/>
					)
				}
				style={styles.header}
			/>
			{signature && (
				<View style={styles.signature}>
					<SignaturePreview signature={signature} style={styles.preview} />
					<View style={styles.details}>
						<Text variant="secondary" style={styles.time}>
							Signed {formatDayAndTime(signature.createdAt, nowMs)}
						</Text>
						{onSign && (
							<Button
								label="Sign again"
								aria-label={`${label}: sign again`}
								variant="secondary"
								isCompact
								onPress={onSign}
							/>
						)}
					</View>
				</View>
			)}
			{!signature && onSign && (
				<PressableScale
					aria-label={`${label}: tap to sign`}
					onPress={onSign}
					style={[
						styles.prompt,
						{ backgroundColor: colors.surface, borderColor: colors.inputBorder },
					]}
				>
					<Icon name="create-outline" tone="info" />
					<Text variant="bodyStrong" tone="info">
						Tap to sign
					</Text>
				</PressableScale>
			)}
			{signer === "garage" && onSign && canRecordDropOff(mission) && (
				<DropOffRow
					style={styles.dropOff}
					onPress={() => navigation.navigate("DropOff", { missionId: mission.id })}
				/>
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	header: { minHeight: 0, paddingVertical: 0 },
	dropOff: { marginVertical: -SPACING.xs, paddingVertical: SPACING.xs },
	signature: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
	preview: { flex: 5, height: 88 },
	details: { flex: 4, gap: SPACING.sm },
	time: { textAlign: "center" },
	prompt: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
		minHeight: SIZES.button,
		borderRadius: RADIUS.input,
		borderStyle: "dashed",
		borderWidth: 1,
	},
});
