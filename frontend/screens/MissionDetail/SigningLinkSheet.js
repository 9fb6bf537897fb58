import { Button } from "../../components/Button.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { requiredEmailSchema } from "../../domain/input.js";
import { useAction } from "../../hooks/useAction.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { EmailFields, useEmailForm } from "./EmailFields.js";

const PARTIES = ["garage"];

export function SigningLinkSheet({ mission, onClose }) {
	return (
		<Sheet
			isOpen
			onClose={onClose}
			icon="send"
			title="Send the link again"
			subtitle={mission.destination.garageName}
		>
			<SigningLinkForm mission={mission} onClose={onClose} />
		</Sheet>
	);
}

function SigningLinkForm({ mission, onClose }) {
	const { links } = useUserServices();
	const { showToast } = useToast();
	const isGuarded = useTapGuard();
	const form = useEmailForm(mission, PARTIES, requiredEmailSchema);
	const resend = useAction(async ({ garage }) => {
		await links.resendSigningLink(mission.id, garage);
		showToast("Queued to be sent again");
		onClose();
	});

	return (
		<>
			<EmailFields form={form} parties={PARTIES} />
			<Text variant="secondary">If you change the address, the earlier link stops working.</Text>
			<Button
				label="Send link"
				icon="send"
				disabled={isGuarded}
				isLoading={resend.isRunning}
				onPress={form.handleSubmit(resend.run)}
			/>
		</>
	);
}
