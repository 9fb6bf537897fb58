import { ConfirmSheet } from "../../components/ConfirmSheet.js";
import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useObservable, useServices } from "../../context/ServicesContext.js";
import { useAction } from "../../hooks/useAction.js";
import { useDutyPermissions } from "../../hooks/useDutyPermissions.js";

const REASONS = {
	location: {
		icon: "location-outline",
		title: "Location",
		subtitle:
			"Your dispatch team sees where you are, also while Layby is in the background. Nothing is tracked off duty.",
	},
	notifications: {
		icon: "notifications-outline",
		title: "Notifications",
		subtitle: "Hear at once about a new mission, a transfer or a cancellation.",
	},
};

/** Gives the reasons before the system's prompts, the first time that a technician is on duty. */
export function DutyPermissionSheet() {
	const { preferences } = useServices();
	const { hasSeenDutyReasons } = useObservable(preferences);
	const { states, missingNames, request } = useDutyPermissions();
	const dismiss = useAction(() => preferences.update({ hasSeenDutyReasons: true }));

	// Android reports notifications as denied before it has asked.
	const isUnasked = (name) =>
		states[name] === "undetermined" || (name === "notifications" && states[name] === "denied");

	return (
		<ConfirmSheet
			isOpen={!hasSeenDutyReasons && missingNames.some(isUnasked)}
			icon="radio-outline"
			title="You’re on duty"
			subtitle="Let missions reach you"
			confirmLabel="Continue"
			cancelLabel="Not now"
			onConfirm={() => dismiss.run().then(request.run)}
			onClose={dismiss.run}
		>
			<RowGroup isInset>
				{missingNames.map((name) => (
					<ListRow key={name} {...REASONS[name]} />
				))}
			</RowGroup>
		</ConfirmSheet>
	);
}
