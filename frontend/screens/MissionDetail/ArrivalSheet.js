import { ActivityIndicator } from "react-native";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Sheet } from "../../components/Sheet.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useTheme } from "../../context/ThemeContext.js";
import { useToast } from "../../context/ToastContext.js";
import { describeError } from "../../domain/errors.js";
import { requiredEmailSchema } from "../../domain/input.js";
import { DOCUMENT_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { formatCount, getFirstName, joinDetails } from "../../utils/text.js";
import { formatTime } from "../../utils/time.js";
import { EmailFields, useEmailForm } from "./EmailFields.js";

const PARTIES = ["member"];

export function ArrivalSheet({ mission, document, onClose }) {
	return (
		<Sheet
			isOpen
			onClose={onClose}
			icon="location"
			tone="success"
			title={`Arrived at ${formatTime(document.createdAt)}`}
			subtitle={`Send ${getFirstName(mission.member.name)} the pickup record`}
		>
			<PdfRow document={document} />
			<ArrivalForm mission={mission} document={document} />
		</Sheet>
	);
}

function PdfRow({ document }) {
	const { documents, sync } = useUserServices();
	const { colors } = useTheme();
	const view = useAction(() => documents.view(document));
	const retry = useAction(sync.syncNow);
	const { isBuilt, pageCount, error } = document.upload;

	let state = { subtitle: "Making the PDF…", trailing: <ActivityIndicator color={colors.muted} /> };
	if (isBuilt) {
		state = {
			subtitle: joinDetails("PDF", pageCount && formatCount(pageCount, "page")),
			trailing: <Button variant="text" label="View" onPress={view.run} />,
		};
	} else if (error) {
		state = {
			subtitle:
				error.code === "storage_full" ? describeError(error) : "The PDF couldn’t be made yet.",
			subtitleTone: "danger",
			trailing: (
				<Button variant="text" label="Retry" isLoading={retry.isRunning} onPress={retry.run} />
			),
		};
	}

	return (
		<RowGroup isInset>
			<ListRow icon="document-text-outline" title={DOCUMENT_LABELS.pickup} {...state} />
		</RowGroup>
	);
}

function ArrivalForm({ mission, document }) {
	const { documents } = useUserServices();
	const { showToast } = useToast();
	const isOnline = useIsOnline();
	const isGuarded = useTapGuard();
	const form = useEmailForm(mission, PARTIES, requiredEmailSchema);
	const confirm = useAction(async (email) => {
		await documents.confirmPickup(document, email);
		showToast(
			isOnline
				? `Sending the pickup record to ${email ?? "the platform"}`
				: "The pickup record will be sent when you have signal",
		);
	});
	const submit = form.handleSubmit(({ member }) => confirm.run(member));

	return (
		<>
			<EmailFields
				form={form}
				parties={PARTIES}
				returnKeyType="send"
				onSubmitEditing={() => submit()}
			/>
			<Button label="Send record" icon="send" disabled={isGuarded} onPress={submit} />
			<Button
				label="Skip, send to the platform only"
				variant="secondary"
				disabled={isGuarded}
				onPress={() => confirm.run(null)}
			/>
		</>
	);
}
