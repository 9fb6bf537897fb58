import { useState } from "react";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { useToast } from "../../context/ToastContext.js";
import { ROLE_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useUserChanges } from "../../hooks/useUsers.js";
import { joinDetails } from "../../utils/text.js";
import { formatDayAndTime } from "../../utils/time.js";

export function InvitationRow({ invitation, nowMs, isDisabled }) {
	const { id, displayName, email, role, expiresAt } = invitation;
	const { resendInvitation, revokeInvitation } = useUserChanges();
	const { showToast } = useToast();
	const [isOpen, setIsOpen] = useState(false);
	const isExpired = Date.parse(expiresAt) <= nowMs;
	const tone = isExpired ? "danger" : "warning";
	const validity = isExpired
		? "The code has expired."
		: `The code works until ${formatDayAndTime(expiresAt, nowMs)}.`;

	const resend = useAction(async () => {
		await resendInvitation(id);
		showToast(`New code sent to ${email}`);
		setIsOpen(false);
	});
	const revoke = useAction(async () => {
		await revokeInvitation(id);
		showToast("Invitation revoked");
	});

	return (
		<>
			<ListRow
				icon={isExpired ? "time-outline" : "mail-outline"}
				tone={tone}
				title={displayName}
				subtitle={isExpired ? "Expired. Tap to resend." : email}
				subtitleTone={isExpired ? "danger" : undefined}
				isDisabled={isDisabled}
				onPress={() => setIsOpen(true)}
			/>
			<Sheet
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
				icon="mail-outline"
				tone={tone}
				title={displayName}
				subtitle={joinDetails(ROLE_LABELS[role], email)}
			>
				<Text>{validity} Resending e-mails a new one in its place.</Text>
				<Button
					label="Resend invitation"
					icon="send"
					isLoading={resend.isRunning}
					onPress={resend.run}
				/>
				<Button
					label="Revoke invitation"
					variant="secondary"
					tone="danger"
					isLoading={revoke.isRunning}
					onPress={revoke.run}
				/>
			</Sheet>
		</>
	);
}
