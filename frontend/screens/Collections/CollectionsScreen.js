import { EmptyState, StorageErrorState } from "../../components/EmptyState.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { RowGroup } from "../../components/RowGroup.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { PAYMENT_METHOD_LABELS } from "../../domain/labels.js";
import { formatPaymentAmount } from "../../domain/payments.js";
import { useOwnCollections } from "../../hooks/useCollections.js";
import { useNow } from "../../hooks/useNow.js";
import { formatCount, joinDetails } from "../../utils/text.js";
import { formatDayAndTime } from "../../utils/time.js";
import { PeriodScreen } from "./PeriodScreen.js";
import { Amount, HeadlineCard, MethodTotals } from "./Totals.js";

/** What the signed-in user has collected, for handing in cash. */
export function CollectionsScreen() {
	return <PeriodScreen title="My collections" content={OwnCollections} />;
}

function OwnCollections({ period, periodLabel }) {
	const { data: payments, error, refetch, refreshError } = useOwnCollections(period);
	if (!payments) {
		return error ? (
			<StorageErrorState error={error} title="Couldn’t load your collections" onRetry={refetch} />
		) : (
			<SkeletonCards count={2} />
		);
	}
	const notice = refreshError && <LocalFiguresNotice error={refreshError} payments={payments} />;
	if (payments.length === 0) {
		return (
			<>
				{notice}
				<EmptyState
					icon="wallet-outline"
					title={`Nothing collected ${periodLabel}`}
					message="Payments that you take on a mission add up here."
				/>
			</>
		);
	}
	return (
		<>
			<HeadlineCard
				title="Cash to hand in"
				icon="cash"
				items={payments.filter(({ method }) => method === "cash")}
				periodLabel={periodLabel}
			/>
			{notice}
			<MethodTotals hasTotal items={payments} />
			<PaymentList payments={payments} />
		</>
	);
}

function LocalFiguresNotice({ error, payments }) {
	const isOffline = error.code === "network_unreachable";
	const queuedCount = payments.filter(({ isQueued }) => isQueued).length;
	const cause = isOffline ? "You’re offline." : "The server didn’t answer.";
	const detail =
		queuedCount > 0 ? `, with ${formatCount(queuedCount, "payment")} not sent yet` : "";
	return (
		<Notice
			tone="warning"
			icon={isOffline ? "cloud-offline" : undefined}
			message={`${cause} These are this phone’s figures${detail}.`}
		/>
	);
}

function PaymentList({ payments }) {
	const nowMs = useNow();
	return (
		<RowGroup title="Payments">
			{payments.map((payment) => (
				<ListRow
					key={payment.id}
					accessible
					title={payment.reference}
					subtitle={joinDetails(
						PAYMENT_METHOD_LABELS[payment.method].label,
						formatDayAndTime(payment.createdAt, nowMs),
						payment.isQueued && "Not sent yet",
					)}
					trailing={<Amount>{formatPaymentAmount(payment)}</Amount>}
				/>
			))}
		</RowGroup>
	);
}
