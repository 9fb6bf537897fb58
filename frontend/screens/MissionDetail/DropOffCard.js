import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Badge } from "../../components/Badge.js";
import { Button } from "../../components/Button.js";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Divider.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { Text } from "../../components/Text.js";
import { SEND_STATE_LABELS } from "../../domain/documents.js";
import {
	getDropOffStage,
	getSigningLinkState,
	MAX_SIGNING_LINK_COUNT,
} from "../../domain/dropOff.js";
import { describeError } from "../../domain/errors.js";
import { findSignature } from "../../domain/media.js";
import { useNow } from "../../hooks/useNow.js";
import { SPACING } from "../../theme/tokens.js";
import { joinDetails } from "../../utils/text.js";
import { formatDayAndTime } from "../../utils/time.js";
import { SigningLinkSheet } from "./SigningLinkSheet.js";

const STAGE_HEADINGS = {
	waiting: { icon: "moon", tone: "info", title: "Waiting for the garage" },
	signed: { icon: "checkmark", tone: "success", title: "The garage has signed" },
	ready: { icon: "checkmark", tone: "success", title: "Signed and ready to finish" },
	closed: { icon: "moon", tone: "neutral", title: "Left while the garage was closed" },
};

const LINK_BADGES = {
	...SEND_STATE_LABELS,
	expired: { label: "Expired", icon: "time", tone: "warning" },
};

const LINK_NOTICES = {
	refused: { tone: "danger", message: "This address was refused. Correct it and send again." },
	expired: { tone: "warning", message: "The link has expired. Send a new one." },
};

export function DropOffCard({ mission, canResend }) {
	const nowMs = useNow();
	const stage = getDropOffStage(mission);
	if (!stage) {
		return null;
	}
	const { vehicleLocation, keyLocation, at } = mission.dropOff;
	const signature = findSignature(mission, "garage");
	const subtitle = signature
		? joinDetails(`Signed by ${signature.signerName}`, formatDayAndTime(signature.createdAt, nowMs))
		: `Vehicle left ${formatDayAndTime(at, nowMs)}`;

	return (
		<Card role="group" aria-label="Night drop-off" title="Night drop-off">
			<ListRow {...STAGE_HEADINGS[stage]} subtitle={subtitle} style={styles.heading} />
			<LocationLine icon="car-outline" label="Vehicle" text={vehicleLocation} />
			<LocationLine icon="key-outline" label="Keys" text={keyLocation} />
			{stage === "waiting" && <SigningLink mission={mission} canResend={canResend} nowMs={nowMs} />}
		</Card>
	);
}

function LocationLine({ icon, label, text }) {
	return (
		<View accessible aria-label={`${label}: ${text}`} style={styles.location}>
			<Icon name={icon} tone="neutral" style={styles.locationIcon} />
			<Text style={styles.locationText}>{text}</Text>
		</View>
	);
}

function SigningLink({ mission, canResend, nowMs }) {
	const [isSheetOpen, setIsSheetOpen] = useState(false);
	const { delivery, sendCount } = mission.dropOff;
	const state = getSigningLinkState(mission.dropOff, nowMs);
	const hasSendsLeft = sendCount < MAX_SIGNING_LINK_COUNT;
	const notice = hasSendsLeft
		? LINK_NOTICES[state]
		: { tone: "neutral", message: describeError({ code: "send_limit_reached" }) };

	return (
		<>
			<Divider />
			<View accessible>
				<View style={styles.delivery}>
					<Text variant="label">Signing link</Text>
					<Badge {...LINK_BADGES[state]} />
				</View>
				<Text variant="secondary">{delivery.recipient}</Text>
				{state === "queued" && (
					<Text variant="secondary">It goes out once the photos have synced.</Text>
				)}
			</View>
			{notice && <Notice {...notice} />}
			{canResend && hasSendsLeft && (
				<Button
					label={state === "queued" ? "Change the address" : "Send the link again"}
					variant="secondary"
					isCompact
					onPress={() => setIsSheetOpen(true)}
				/>
			)}
			{isSheetOpen && <SigningLinkSheet mission={mission} onClose={() => setIsSheetOpen(false)} />}
		</>
	);
}

const styles = StyleSheet.create({
	heading: { minHeight: 0, paddingVertical: 0 },
	location: { flexDirection: "row", gap: SPACING.md },
	locationIcon: { width: 40, textAlign: "center" },
	locationText: { flex: 1 },
	delivery: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
});
