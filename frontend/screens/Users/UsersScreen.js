import { useState } from "react";
import { RefreshControl } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Badge } from "../../components/Badge.js";
import { Button } from "../../components/Button.js";
import { ErrorState } from "../../components/EmptyState.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Screen } from "../../components/Screen.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { useSession } from "../../context/SessionContext.js";
import { ROLE_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useServerNow } from "../../hooks/useNow.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { useUsers } from "../../hooks/useUsers.js";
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

	return (
		<Screen
			title="Users"
			subtitle={company.name}
			scrollProps={{
				refreshControl: <RefreshControl refreshing={refresh.isRunning} onRefresh={refresh.run} />,
			}}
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

function UserLists({ users, invitations, isOffline, onOpenUser }) {
	const nowMs = useServerNow();
	const activeUsers = users.filter((user) => user.isActive);
	const deactivatedUsers = users.filter((user) => !user.isActive);
	const isAlone = users.length + invitations.length === 1;
	const renderUser = (user) => (
		<UserRow key={user.id} user={user} onPress={() => onOpenUser(user.id)} />
	);

	return (
		<>
			{isOffline && <OfflineSettingsNotice />}
			{invitations.length > 0 && (
				<RowGroup title="Invited" trailing={String(invitations.length)}>
					{invitations.map((invitation) => (
						<InvitationRow
							key={invitation.id}
							invitation={invitation}
							nowMs={nowMs}
							isDisabled={isOffline}
						/>
					))}
				</RowGroup>
			)}
			<RowGroup
				title="Active"
				trailing={String(activeUsers.length)}
				note={isAlone && "It’s just you so far. Invite your technicians and dispatchers."}
			>
				{activeUsers.map(renderUser)}
			</RowGroup>
			{deactivatedUsers.length > 0 && (
				<RowGroup title="Deactivated" trailing={String(deactivatedUsers.length)}>
					{deactivatedUsers.map(renderUser)}
				</RowGroup>
			)}
		</>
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
