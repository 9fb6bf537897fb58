import { Notice } from "../../components/Notice.js";
import { useSession } from "../../context/SessionContext.js";
import { getPendingTransfer } from "../../domain/status.js";
import { useServerNow } from "../../hooks/useNow.js";
import { joinDetails } from "../../utils/text.js";
import { SECOND_MS } from "../../utils/time.js";

export function TransferCountdown({ mission }) {
	const transfer = getPendingTransfer(mission);
	return transfer && <Countdown transfer={transfer} />;
}

function Countdown({ transfer }) {
	const { user } = useSession();
	const serverNowMs = useServerNow(SECOND_MS);
	const remainingMs = Date.parse(transfer.expiresAt) - serverNowMs;
	const party =
		transfer.toUserId === user.id ? `From ${transfer.fromUserName}` : `To ${transfer.toUserName}`;
	const deadline = remainingMs > 0 ? `expires in ${formatCountdown(remainingMs)}` : "time is up";
	return <Notice tone="warning" icon="time-outline" message={joinDetails(party, deadline)} />;
}

function formatCountdown(durationMs) {
	const seconds = Math.floor(durationMs / SECOND_MS);
	return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`;
}
