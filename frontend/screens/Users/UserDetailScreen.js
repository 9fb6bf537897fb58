import { useState } from "react";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { ListRow } from "../../components/ListRow.js";
import { Notice } from "../../components/Notice.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Screen } from "../../components/Screen.js";
import { useSession } from "../../context/SessionContext.js";
import { isLastAdministrator, ROLE_SUMMARIES } from "../../domain/administration.js";
import { ROLE_LABELS } from "../../domain/labels.js";
import { useImmediateSave } from "../../hooks/useImmediateSave.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { useUserChanges, useUsers } from "../../hooks/useUsers.js";
import { OfflineSettingsNotice, SavingBadge } from "../shared/SettingsState.js";
import { UserSummary } from "../shared/UserSummary.js";
import { ModuleOverrides } from "./ModuleOverrides.js";
import { UserChangeSheet } from "./UserChangeSheet.js";

const DEACTIVATE_ROW = {
	title: "Deactivate account",
	icon: "person-remove-outline",
	tone: "danger",
	titleTone: "danger",
};
const REACTIVATE_ROW = { title: "Reactivate account", icon: "person-add-outline", tone: "success" };

/** Opens from the Users screen only, which keeps the list loaded. Users are never deleted. */
export function UserDetailScreen({ route }) {
	const { userId } = route.params;
	const { company } = useSession();
	const { users } = useUsers().data;
	const { updateUser } = useUserChanges();
	const { save, isSaving, pendingChanges } = useImmediateSave((changes) =>
		updateUser(userId, changes),
	);
	const [changesToConfirm, setChangesToConfirm] = useState(null);
	const isOffline = !useIsOnline();
	const user = { ...users.find(({ id }) => id === userId), ...pendingChanges };
	const isProtected = isLastAdministrator(users, user);

	return (
		<Screen title={user.displayName} subtitle={company.name} trailing={isSaving && <SavingBadge />}>
			{isOffline && <OfflineSettingsNotice />}
			<Card>
				<UserSummary user={user} />
				{!user.isActive && (
					<Notice tone="warning" icon="ban" message="Deactivated. They can’t sign in." />
				)}
				{isProtected && (
					<Notice message="The only administrator. Appoint another before changing this role or deactivating the account." />
				)}
			</Card>
			<RowGroup title="Role">
				{Object.entries(ROLE_LABELS).map(([role, label]) => (
					<ListRow
						key={role}
						role="radio"
						aria-checked={role === user.role}
						title={label}
						subtitle={ROLE_SUMMARIES[role]}
						leading={<RadioIcon isChecked={role === user.role} />}
						hasChevron={false}
						isDisabled={role !== user.role && (isOffline || isProtected)}
						onPress={() => role !== user.role && setChangesToConfirm({ role })}
					/>
				))}
			</RowGroup>
			<ModuleOverrides
				user={user}
				isDisabled={isOffline}
				onChange={(moduleOverrides) => save({ moduleOverrides })}
			/>
			<RowGroup title="Access">
				<ListRow
					{...(user.isActive ? DEACTIVATE_ROW : REACTIVATE_ROW)}
					hasChevron={false}
					isDisabled={isOffline || isProtected}
					onPress={() => setChangesToConfirm({ isActive: !user.isActive })}
				/>
			</RowGroup>
			{changesToConfirm && (
				<UserChangeSheet
					user={user}
					changes={changesToConfirm}
					onClose={() => setChangesToConfirm(null)}
				/>
			)}
		</Screen>
	);
}

function RadioIcon({ isChecked }) {
	return (
		<Icon
			name={isChecked ? "radio-button-on" : "radio-button-off"}
			tone={isChecked ? "info" : "neutral"}
			size={24}
		/>
	);
}
