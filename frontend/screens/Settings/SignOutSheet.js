import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { Notice } from "../../components/Notice.js";
import { useServices } from "../../context/ServicesContext.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useLocalQuery } from "../../hooks/useLocalQuery.js";
import { useSyncStatus } from "../../hooks/useSyncStatus.js";
import { formatCount } from "../../utils/text.js";

function describeLocalData(unsentCount, hasDrafts) {
	if (unsentCount > 0) {
		return {
			tone: "warning",
			title: `${formatCount(unsentCount, "item hasn’t", "items haven’t")} been sent`,
			message: "Unsent work stays on this phone and goes out when you next sign in here.",
		};
	}
	if (hasDrafts) {
		return {
			tone: "warning",
			title: "You have an unfinished draft",
			message: "It stays on this phone for when you next sign in here.",
		};
	}
	return {
		tone: "success",
		title: "Everything has been sent",
		message: "Your missions leave this phone and come back when you sign in.",
	};
}

export function SignOutSheet({ isOpen, onClose }) {
	const { user } = useSession();
	const { isOnline, pendingCount, attentionCount } = useSyncStatus();
	const signOut = useAction(useServices().session.signOut);
	const { data: hasDrafts } = useLocalQuery(["hasDrafts"], useUserServices().drafts.hasAny);

	return (
		<ConfirmSheet
			isOpen={isOpen}
			onClose={onClose}
			isDestructive
			icon="log-out-outline"
			title="Sign out?"
			subtitle={user.email}
			confirmLabel="Sign out"
			cancelLabel="Stay signed in"
			isLoading={signOut.isRunning}
			onConfirm={signOut.run}
		>
			<Notice {...describeLocalData(pendingCount + attentionCount, hasDrafts)} />
			{!isOnline && (
				<Notice
					tone="neutral"
					icon="cloud-offline-outline"
					message="You’ll need a connection to sign in again."
				/>
			)}
		</ConfirmSheet>
	);
}
