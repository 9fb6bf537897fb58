import { FlashList } from "@shopify/flash-list";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { EmptyState, StorageErrorState } from "../../components/EmptyState.js";
import { Notice } from "../../components/Notice.js";
import { Screen } from "../../components/Screen.js";
import { SectionLabel } from "../../components/SectionLabel.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { describeError } from "../../domain/errors.js";
import { describeSyncStatus } from "../../domain/syncStatus.js";
import { useNow } from "../../hooks/useNow.js";
import { useSyncNow } from "../../hooks/useSyncNow.js";
import { useQueueItems, useSyncStatus } from "../../hooks/useSyncStatus.js";
import { SPACING } from "../../theme/tokens.js";
import { AttentionCard } from "./AttentionCard.js";
import { DiscardItemSheet } from "./DiscardItemSheet.js";
import { PendingGroup } from "./PendingGroup.js";
import { buildQueueRows } from "./queueRows.js";

export function SyncQueueScreen() {
	const nowMs = useNow();
	const status = useSyncStatus();
	const syncNow = useSyncNow();
	const { data: items, error, refetch } = useQueueItems();
	const [itemToDiscard, setItemToDiscard] = useState(null);

	function renderRow({ item: row }) {
		return (
			<View style={styles.row}>
				{row.type === "label" && <SectionLabel trailing={`${row.count}`}>{row.key}</SectionLabel>}
				{row.type === "attention" && <AttentionCard item={row.item} onDiscard={setItemToDiscard} />}
				{row.type === "pending" && (
					<PendingGroup items={row.items} nowMs={nowMs} isOnline={status.isOnline} />
				)}
			</View>
		);
	}

	function renderBody() {
		if (error) {
			return <StorageErrorState error={error} title="Couldn’t load the queue" onRetry={refetch} />;
		}
		if (!items) {
			return <SkeletonCards count={2} />;
		}
		if (items.length === 0) {
			return (
				<EmptyState
					icon="cloud-done-outline"
					tone="success"
					title="Everything has been sent"
					message="Work that you do without a signal waits here, and goes out by itself."
				/>
			);
		}
		return (
			<FlashList
				data={buildQueueRows(items)}
				keyExtractor={(row) => row.key}
				getItemType={(row) => row.type}
				renderItem={renderRow}
				ListHeaderComponent={<ConnectionNotice status={status} />}
				maintainVisibleContentPosition={{ disabled: true }}
				contentContainerStyle={styles.list}
			/>
		);
	}

	return (
		<Screen
			title="Sync queue"
			subtitle={error ? undefined : describeSyncStatus(status, nowMs).label}
			isScrollable={Boolean(error) || !items?.length}
			footer={
				!error && (
					<Button
						icon="sync"
						label="Sync now"
						variant={status.attentionCount > 0 ? "secondary" : "primary"}
						isLoading={syncNow.isRunning}
						onPress={syncNow.run}
					/>
				)
			}
		>
			{renderBody()}
			{itemToDiscard && (
				<DiscardItemSheet item={itemToDiscard} onClose={() => setItemToDiscard(null)} />
			)}
		</Screen>
	);
}

function ConnectionNotice({ status: { isOnline, errorCode } }) {
	if (isOnline && !errorCode) {
		return null;
	}
	return (
		<Notice
			tone="warning"
			icon={isOnline ? "warning-outline" : "cloud-offline-outline"}
			title="Your work is safe on this phone"
			message={
				isOnline
					? describeError({ code: errorCode })
					: "It goes out by itself once you have a signal."
			}
			style={styles.notice}
		/>
	);
}

const styles = StyleSheet.create({
	list: { padding: SPACING.lg },
	row: { paddingBottom: SPACING.md },
	notice: { marginBottom: SPACING.lg },
});
