import { Button } from "../../components/Button.js";
import { Notice } from "../../components/Notice.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { getDocumentParties, toEmailPatch } from "../../domain/documents.js";
import { DOCUMENT_LABELS } from "../../domain/labels.js";
import { isClosed } from "../../domain/status.js";
import { useAction } from "../../hooks/useAction.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { EmailFields, useEmailForm } from "./EmailFields.js";

export function ResendSheet({ mission, document, onClose }) {
	return (
		<Sheet
			isOpen
			onClose={onClose}
			icon="send"
			title="Resend"
			subtitle={DOCUMENT_LABELS[document.kind]}
		>
			<ResendForm mission={mission} document={document} onClose={onClose} />
		</Sheet>
	);
}

function ResendForm({ mission, document, onClose }) {
	const { documents } = useUserServices();
	const { showToast } = useToast();
	const isGuarded = useTapGuard();
	const parties = getDocumentParties(mission, document.kind);
	const form = useEmailForm(mission, parties);
	const resend = useAction(async (emails) => {
		// A blank field leaves that party out of this send, and keeps their stored address.
		const givenEmails = Object.fromEntries(Object.entries(emails).filter(([, email]) => email));
		await documents.resend(document, {
			recipients: [...new Set(Object.values(givenEmails))],
			patch: toEmailPatch(mission, givenEmails),
		});
		showToast("Queued to be sent again");
		onClose();
	});

	return (
		<>
			{document.upload && (
				<Notice
					icon="time"
					title="It hasn’t left your phone yet"
					message="These addresses replace the queued ones. Anyone left blank gets no copy."
				/>
			)}
			<EmailFields form={form} parties={parties} />
			<Text variant="secondary">
				{isClosed(mission)
					? "The same PDF is sent again."
					: "The PDF is made again with the current details and photos."}{" "}
				The platform always gets a copy.
			</Text>
			<Button
				label="Send again"
				icon="send"
				disabled={isGuarded}
				isLoading={resend.isRunning}
				onPress={form.handleSubmit(resend.run)}
			/>
		</>
	);
}
