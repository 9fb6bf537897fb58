import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Card } from "../../components/Card.js";
import { Divider } from "../../components/Divider.js";
import { EmptyState, ErrorState } from "../../components/EmptyState.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { Section } from "../../components/RowGroup.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { Text } from "../../components/Text.js";
import {
	groupTotalsByUser,
	summarizeByMethod,
	summarizeCollections,
} from "../../domain/collections.js";
import { PAYMENT_METHOD_LABELS } from "../../domain/labels.js";
import { useCompanyCollections } from "../../hooks/useCollections.js";
import { SPACING } from "../../theme/tokens.js";
import { formatTime } from "../../utils/time.js";
import { PeriodScreen } from "./PeriodScreen.js";
import { Amount, describePaymentCount, HeadlineCard, MethodTotals } from "./Totals.js";

/** The administrator's view of what each technician has collected. */
export function CompanyCollectionsScreen() {
	return <PeriodScreen title="Company collections" content={CompanyCollections} />;
}

function CompanyCollections({ period, periodLabel }) {
	const { data: totals, updatedAtMs, error, refetch } = useCompanyCollections(period);
	if (!totals) {
		return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards count={3} />;
	}
	return (
		<>
			{error && (
				<Notice
					tone="warning"
					icon="cloud-offline"
					message={`Couldn’t update. These figures are from ${formatTime(updatedAtMs)}.`}
				/>
			)}
			{totals.length === 0 ? (
				<EmptyState
					icon="wallet-outline"
					title={`Nothing collected ${periodLabel}`}
					message="A payment appears here once the technician’s phone has sent it."
				/>
			) : (
				<>
					<HeadlineCard title="Collected" icon="wallet" items={totals} periodLabel={periodLabel} />
					<Section title="By technician" note="A phone that is offline may hold more.">
						{groupTotalsByUser(totals).map((user) => (
							<TechnicianCard key={user.userId} {...user} />
						))}
					</Section>
					<MethodTotals items={totals} />
				</>
			)}
		</>
	);
}

function TechnicianCard({ userName, totals }) {
	const total = summarizeCollections(totals);
	return (
		<Card role="group" aria-label={userName}>
			<ListRow
				accessible
				leading={<Avatar name={userName} />}
				title={userName}
				subtitle={describePaymentCount(total.paymentCount)}
				trailing={<Amount variant="header">{total.amount}</Amount>}
				style={styles.header}
			/>
			<Divider />
			{summarizeByMethod(totals)
				.filter(({ paymentCount }) => paymentCount > 0)
				.map(({ method, amount }) => (
					<View key={method} accessible style={styles.method}>
						<Icon name={`${PAYMENT_METHOD_LABELS[method].icon}-outline`} tone="neutral" />
						<Text style={styles.label}>{PAYMENT_METHOD_LABELS[method].label}</Text>
						<Amount variant="body">{amount}</Amount>
					</View>
				))}
		</Card>
	);
}

const styles = StyleSheet.create({
	header: { minHeight: 0, paddingVertical: 0 },
	method: { flexDirection: "row", alignItems: "center", gap: 22, paddingLeft: 10 },
	label: { flex: 1, marginRight: -SPACING.md },
});
