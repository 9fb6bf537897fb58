import { useNavigation } from "@react-navigation/native";
import { Card } from "../../components/Card.js";
import { Text } from "../../components/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { getPendingTransfer } from "../../domain/status.js";
import { getFirstName } from "../../utils/text.js";
import { TransferAnswers } from "../shared/TransferAnswers.js";
import { TransferCountdown } from "../shared/TransferCountdown.js";

/** The mission's pending transfer, as its target, its sender or a dispatcher sees it. */
export function TransferNotice({ mission }) {
	const navigation = useNavigation();
	const { user } = useSession();
	const transfer = getPendingTransfer(mission);
	if (!transfer) {
		return null;
	}
	const isTarget = transfer.toUserId === user.id;
	return (
		<Card title={isTarget ? "Offered to you" : "Waiting for an answer"}>
			<TransferCountdown mission={mission} />
			<Text>“{transfer.reason}”</Text>
			{isTarget ? (
				<TransferAnswers mission={mission} onDeclined={navigation.popToTop} />
			) : (
				<Text variant="secondary">{describeWait(transfer, user.id)}</Text>
			)}
		</Card>
	);
}

function describeWait({ fromUserId, fromUserName, toUserName, previousStatus }, userId) {
	const holder = fromUserId === userId ? "you" : getFirstName(fromUserName);
	const outcome = `It stays with ${holder} unless ${getFirstName(toUserName)} accepts.`;
	const canWithdraw = fromUserId === userId && previousStatus !== "assigned";
	return canWithdraw ? `${outcome} Taking the next step withdraws the offer.` : outcome;
}
