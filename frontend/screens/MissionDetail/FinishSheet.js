import { StyleSheet } from "react-native";
import { Button } from "../../components/Button.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup, RowList } from "../../components/RowGroup.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { getDocumentParties, toEmailPatch } from "../../domain/documents.js";
import { canRecordDropOff } from "../../domain/dropOff.js";
import { getFinishChecklist } from "../../domain/tasks.js";
import { useAction } from "../../hooks/useAction.js";
import { usePayments } from "../../hooks/usePayments.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { SPACING } from "../../theme/tokens.js";
import { formatCount } from "../../utils/text.js";
import { DropOffRow } from "../shared/DropOffRow.js";
import { EmailFields, useEmailForm } from "./EmailFields.js";
import { getTaskRoute, TaskRow } from "./TaskRow.js";

/** Lists what blocks Finish, or else confirms it. `onNavigate` takes the arguments of `navigate`. */
export function FinishSheet({ mission, onNavigate, onClose }) {
	const { warnings } = usePayments(mission);
	const checklist = getFinishChecklist(mission);
	const missingCount = checklist.filter((task) => !task.isComplete).length;

	if (missingCount === 0) {
		return (
			<Sheet
				isOpen
				onClose={onClose}
				icon="checkmark-circle"
				tone="success"
				title="Finish this mission?"
				subtitle="It can’t be changed afterwards"
			>
				{warnings.length > 0 && (
					<RowGroup isInset>
						{warnings.map(({ key, title, subtitle, route }) => (
							<ListRow
								key={key}
								icon="wallet-outline"
								tone="warning"
								title={title}
								subtitle={subtitle}
								onPress={() => onNavigate(route.name, route.params)}
							/>
						))}
					</RowGroup>
				)}
				<FinishForm mission={mission} />
			</Sheet>
		);
	}
	return (
		<Sheet
			isOpen
			onClose={onClose}
			title={`${formatCount(missingCount, "thing")} before you finish`}
			subtitle="Tap one to go straight to it"
		>
			<RowList style={styles.rows}>
				{checklist.flatMap((task) => [
					<TaskRow
						key={task.id}
						task={task}
						openTone="warning"
						onPress={
							task.isComplete ? undefined : () => onNavigate(...getTaskRoute(task, mission.id))
						}
					/>,
					task.signer === "garage" && canRecordDropOff(mission) && (
						<DropOffRow
							key="dropOff"
							onPress={() => onNavigate("DropOff", { missionId: mission.id })}
						/>
					),
				])}
			</RowList>
			<Button label="Finish mission" isDisabled />
		</Sheet>
	);
}

function FinishForm({ mission }) {
	const { steps } = useUserServices();
	const { showToast } = useToast();
	const isOnline = useIsOnline();
	const isGuarded = useTapGuard();
	const parties = getDocumentParties(mission, "report");
	const form = useEmailForm(mission, parties);
	const finish = useAction(async (emails) => {
		await steps.finish(mission.id, toEmailPatch(mission, emails));
		showToast(
			isOnline
				? "Mission finished. The report is on its way."
				: "Mission finished. The report will be sent when you have signal.",
		);
	});

	return (
		<>
			<EmailFields form={form} parties={parties} />
			<Text variant="secondary">The report goes to the platform and to each address above.</Text>
			<Button
				label="Finish mission"
				icon="checkmark-circle"
				disabled={isGuarded}
				isLoading={finish.isRunning}
				onPress={form.handleSubmit(finish.run)}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	rows: { marginVertical: -SPACING.sm },
});
