import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { useSession } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { ROLE_SUMMARIES } from "../../domain/administration.js";
import { ROLE_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useUserChanges } from "../../hooks/useUsers.js";

/** Confirms and saves `changes`, which is `{role}` or `{isActive}`. */
export function UserChangeSheet({ user, changes, onClose }) {
	const isSelf = useSession().user.id === user.id;
	const { updateUser } = useUserChanges();
	const { showToast } = useToast();
	const { result, ...sheetProps } = describeChange(changes, isSelf);
	const save = useAction(async () => {
		await updateUser(user.id, changes).finally(onClose);
		showToast(result);
	});

	return (
		<ConfirmSheet
			isOpen
			subtitle={user.displayName}
			isLoading={save.isRunning}
			onConfirm={save.run}
			onClose={onClose}
			{...sheetProps}
		/>
	);
}

function describeChange({ role, isActive }, isSelf) {
	if (role) {
		return {
			icon: "ribbon-outline",
			title: `Change role to ${ROLE_LABELS[role].toLowerCase()}?`,
			message: isSelf
				? "You’ll lose access to users and company settings. Only another administrator can give it back."
				: ROLE_SUMMARIES[role],
			isDestructive: isSelf,
			confirmLabel: "Change role",
			result: "Role changed",
		};
	}
	if (isActive) {
		return {
			icon: "person-add-outline",
			title: "Reactivate this account?",
			message: "They can sign in again with the same password.",
			confirmLabel: "Reactivate",
			result: "Account reactivated",
		};
	}
	return {
		icon: "person-remove-outline",
		title: isSelf ? "Deactivate your own account?" : "Deactivate this account?",
		message: isSelf
			? "You’ll be signed out at once. Only another administrator can let you back in."
			: "They’re signed out at once, and work that their phone hasn’t sent stays on it. Their missions and history are kept, so transfer any that are still open.",
		isDestructive: true,
		confirmLabel: "Deactivate",
		result: "Account deactivated",
	};
}
