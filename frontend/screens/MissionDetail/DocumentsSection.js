import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Divider.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { Text } from "../../components/Text.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { describeRecipients } from "../../domain/documents.js";
import { describeError } from "../../domain/errors.js";
import { DOCUMENT_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { formatDayAndTime } from "../../utils/time.js";
import { ResendSheet } from "./ResendSheet.js";

export function DocumentsSection({ mission, canResend }) {
	if (mission.documents.length === 0) {
		return null;
	}
	return (
		<View style={styles.section}>
			<SectionLabel>Documents</SectionLabel>
			{[...mission.documents].reverse().map((document) => (
				<DocumentCard
					key={document.id}
					mission={mission}
					document={document}
					canResend={canResend}
				/>
			))}
		</View>
	);
}

function DocumentCard({ mission, document, canResend }) {
	const { documents } = useUserServices();
	const { company } = useSession();
	const nowMs = useNow();
	const [isResending, setIsResending] = useState(false);
	const view = useAction(() => documents.view(document));
	const share = useAction(() => documents.share(document));
	const recipients = describeRecipients(document, mission, company.platformEmail);
	const { upload } = document;
	const title = DOCUMENT_LABELS[document.kind];
	const buttonProps = { isCompact: true, variant: "secondary", style: styles.button };
	const uploadError = upload?.error?.code === "network_unreachable" ? null : upload?.error;

	return (
		<Card role="group" aria-label={title}>
			<ListRow
				icon="document-text-outline"
				title={title}
				subtitle={joinDetails(
					upload?.isBuilt === false ? "Making the PDF…" : "PDF",
					formatDayAndTime(document.createdAt, nowMs),
					document.isLate && "Received late",
				)}
				style={styles.heading}
			/>
			<Divider />
			{recipients.map(({ address, party, badge }) => (
				<View key={address} accessible>
					<View style={styles.recipient}>
						<Text variant="label">{party}</Text>
						<Badge {...badge} />
					</View>
					<Text variant="secondary">{address}</Text>
				</View>
			))}
			{recipients
				.filter(({ isRefused }) => isRefused)
				.map(({ address }) => (
					<Notice
						key={address}
						tone="danger"
						message={`${address} was refused. Correct it and resend.`}
					/>
				))}
			{uploadError && <Notice tone="warning" message={describeError(uploadError)} />}
			<View style={styles.buttons}>
				<Button {...buttonProps} label="View" isLoading={view.isRunning} onPress={view.run} />
				<Button {...buttonProps} label="Share" isLoading={share.isRunning} onPress={share.run} />
				{canResend && !document.isLate && upload?.isConfirmed !== false && (
					<Button {...buttonProps} label="Resend" onPress={() => setIsResending(true)} />
				)}
			</View>
			{isResending && (
				<ResendSheet mission={mission} document={document} onClose={() => setIsResending(false)} />
			)}
		</Card>
	);
}

const styles = StyleSheet.create({
	section: { gap: SPACING.sm, marginTop: SPACING.xs },
	heading: { minHeight: 0, paddingVertical: 0 },
	recipient: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
	buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
	button: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
