import { useState } from "react";
import { RefreshControl, StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Badge } from "../../components/Badge.js";
import { Button } from "../../components/Button.js";
import { ErrorState } from "../../components/EmptyState.js";
import { GroupedList } from "../../components/GroupedList.js";
import { ListRow } from "../../components/ListRow.js";
import { Screen } from "../../components/Screen.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { Text } from "../../components/Text.js";
import { useSession } from "../../context/SessionContext.js";
import { ROLE_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useServerNow } from "../../hooks/useNow.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { useUsers } from "../../hooks/useUsers.js";
import { SPACING } from "../../theme/tokens.js";
import { formatCount, joinDetails } from "../../utils/text.js";
import { OfflineSettingsNotice } from "../shared/SettingsState.js";
import { InvitationRow } from "./InvitationRow.js";
import { InviteSheet } from "./InviteSheet.js";

export function UsersScreen({ navigation }) {
	const { company } = useSession();
	const isOffline = !useIsOnline();
	const { data, error, refetch } = useUsers();
	const refresh = useAction(() => refetch({ throwOnError: true }));
	const [isInviting, setIsInviting] = useState(false);
	const refreshControl = <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} />;

	return (
		<Screen
			title="Users"
			subtitle={company.name}
			isScrollable={!data}
			scrollProps={{ refreshControl }}
			footer={
				data && (
					<Button
						label="Invite someone"
						icon="person-add"
						isDisabled={isOffline}
						onPress={() => setIsInviting(true)}
					/>
				)
			}
		>
			{data && (
				<UserLists
					{...data}
					isOffline={isOffline}
					refreshControl={refreshControl}
					onOpenUser={(userId) => navigation.navigate("UserDetail", { userId })}
				/>
			)}
			{!data && error && (
				<ErrorState error={error} title="Couldn’t load the users" onRetry={refresh.run} />
			)}
			{!data && !error && <SkeletonCards />}
			<InviteSheet isOpen={isInviting} onClose={() => setIsInviting(false)} />
		</Screen>
	);
}

function createGroup(title, items, renderItem) {
	return { title, trailing: String(items.length), items, renderItem };
}

function UserLists({ users, invitations, isOffline, refreshControl, onOpenUser }) {
	const nowMs = useServerNow();
	const activeUsers = users.filter((user) => user.isActive);
	const deactivatedUsers = users.filter((user) => !user.isActive);
	const isAlone = users.length + invitations.length === 1;
	const renderUser = (user) => <UserRow user={user} onPress={() => onOpenUser(user.id)} />;
	const renderInvitation = (invitation) => (
		<InvitationRow invitation={invitation} nowMs={nowMs} isDisabled={isOffline} />
	);

	return (
		<GroupedList
			groups={[
				createGroup("Invited", invitations, renderInvitation),
				createGroup("Active", activeUsers, renderUser),
				createGroup("Deactivated", deactivatedUsers, renderUser),
			]}
			refreshControl={refreshControl}
			ListHeaderComponent={
				isOffline ? (
					<View style={styles.notice}>
						<OfflineSettingsNotice />
					</View>
				) : null
			}
			ListFooterComponent={
				isAlone ? (
					<Text variant="secondary">
						It’s just you so far. Invite your technicians and dispatchers.
					</Text>
				) : null
			}
		/>
	);
}

function UserRow({ user, onPress }) {
	const isSelf = useSession().user.id === user.id;
	const overrideCount = Object.keys(user.moduleOverrides).length;
	return (
		<ListRow
			leading={<Avatar name={user.displayName} tone={user.isActive ? "info" : "neutral"} />}
			title={user.displayName}
			subtitle={joinDetails(
				ROLE_LABELS[user.role],
				overrideCount > 0 && formatCount(overrideCount, "exception"),
			)}
			trailing={isSelf && <Badge label="You" tone="info" />}
			onPress={onPress}
		/>
	);
}

const styles = StyleSheet.create({
	notice: { paddingBottom: SPACING.md },
});
