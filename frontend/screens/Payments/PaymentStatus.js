import { ActivityIndicator, StyleSheet, View } from "react-native";
import { Card } from "../../components/Card.js";
import { IconTile } from "../../components/IconTile.js";
import { Text } from "../../components/Text.js";
import { useAnnouncement } from "../../components/useAnnouncement.js";
import { useTheme } from "../../context/ThemeContext.js";
import { formatPaymentAmount, getPaymentLabel } from "../../domain/payments.js";
import { SPACING } from "../../theme/tokens.js";

const STAGES = {
	validated: { title: "Payment validated", message: "The member has signed for it." },
	captured: { title: "Card approved", message: "The member’s card was charged." },
	voided: { title: "Payment voided", message: "It no longer counts on this mission." },
	uncharged: { title: "Not charged yet", message: "The member has signed for it." },
	sending: { title: "Contacting the terminal", message: "This takes a moment.", isBusy: true },
	waiting: {
		title: "Waiting for the card",
		message: "Ask the member to tap or insert their card on the terminal.",
		isBusy: true,
	},
	checking: {
		title: "Checking the result",
		message: "The card may have been charged. Don’t take this payment again.",
		isBusy: true,
	},
	unknown: {
		title: "Needs an administrator",
		message:
			"The terminal can’t say whether the card was charged. An administrator must check it and record the result.",
	},
	declined: { title: "Card declined" },
	cancelled: { title: "Card payment cancelled", message: "Nothing was charged." },
};

const TERMINAL_UNAVAILABLE = {
	title: "Terminal unavailable",
	cause: "Check that it’s on and connected.",
};

/** By the terminal's nexo `ErrorCondition`. */
const FAILURES = {
	Refusal: { cause: "The bank refused the payment." },
	WrongPIN: { cause: "The PIN was wrong." },
	InvalidCard: { cause: "The terminal can’t use this card." },
	PaymentRestriction: { cause: "This card isn’t allowed for this payment." },
	Busy: { title: "Terminal busy", cause: "Finish what’s on its screen first." },
	DeviceOut: TERMINAL_UNAVAILABLE,
	LoggedOut: TERMINAL_UNAVAILABLE,
	UnavailableDevice: TERMINAL_UNAVAILABLE,
	UnavailableService: TERMINAL_UNAVAILABLE,
	UnreachableHost: TERMINAL_UNAVAILABLE,
};

function describeStage(payment, stage) {
	if (stage !== "declined") {
		return STAGES[stage];
	}
	const failure = FAILURES[payment.cardAttempt.failureReason];
	return failure
		? {
				title: failure.title ?? STAGES.declined.title,
				message: `${failure.cause} Nothing was charged.`,
			}
		: { title: "Card payment failed", message: "Nothing was charged." };
}

/** `stage` is the result of `getPaymentStage`, or "sending" while the phone's request is under way. */
export function PaymentStatus({ payment, stage }) {
	const { tones } = useTheme();
	const { title, message, isBusy } = describeStage(payment, stage);
	const { icon, tone } = isBusy ? { icon: "card", tone: "info" } : getPaymentLabel(payment);
	useAnnouncement(`${title}. ${message}`);
	return (
		<Card style={styles.card}>
			<IconTile icon={icon} tone={tone} size={64} />
			<Text variant="display" style={[styles.amount, stage === "voided" && styles.voidedAmount]}>
				{formatPaymentAmount(payment)}
			</Text>
			<View style={styles.texts}>
				<View style={styles.titleRow}>
					{isBusy && <ActivityIndicator color={tones.info.color} />}
					<Text variant="header" role="heading" tone={tone} style={styles.text}>
						{title}
					</Text>
				</View>
				<Text tone="neutral" style={styles.text}>
					{message}
				</Text>
			</View>
		</Card>
	);
}

const styles = StyleSheet.create({
	card: { alignItems: "center", paddingVertical: SPACING.xl },
	amount: { fontSize: 36, lineHeight: 42, textAlign: "center" },
	voidedAmount: { textDecorationLine: "line-through" },
	texts: { alignSelf: "stretch", gap: SPACING.xs },
	titleRow: {
		flexDirection: "row",
		alignItems: "center",
		justifyContent: "center",
		gap: SPACING.sm,
	},
	text: { flexShrink: 1, textAlign: "center" },
});
