import { useState } from "react";
import { ListRow, SwitchRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { Screen } from "../../components/Screen.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { getCompanySetting, MODULE_LABELS } from "../../domain/administration.js";
import { useImmediateSave } from "../../hooks/useImmediateSave.js";
import { useIsOnline } from "../../hooks/useSyncStatus.js";
import { ChoiceRow } from "../shared/ChoiceRow.js";
import { OfflineSettingsNotice, SavingBadge } from "../shared/SettingsState.js";
import { TEXT_SETTINGS } from "./textSettings.js";
import { TextSettingSheet } from "./TextSettingSheet.js";

const DISTANCE_UNIT_OPTIONS = [
	{ value: "km", label: "Kilometres" },
	{ value: "mi", label: "Miles" },
];

export function CompanySettingsScreen() {
	const { company } = useSession();
	const isOffline = !useIsOnline();
	const { updateCompany } = useUserServices().administration;
	const { save, isSaving, pendingChanges } = useImmediateSave(updateCompany);
	const [editedName, setEditedName] = useState(null);
	const modules = { ...company.modules, ...pendingChanges.modules };

	function renderTextRow(name) {
		return (
			<ListRow
				key={name}
				icon={TEXT_SETTINGS[name].inputProps.icon}
				title={TEXT_SETTINGS[name].label}
				subtitle={getCompanySetting(company, name) || "Not set"}
				isDisabled={isOffline}
				onPress={() => setEditedName(name)}
			/>
		);
	}

	return (
		<Screen title="Company settings" subtitle={company.name} trailing={isSaving && <SavingBadge />}>
			{isOffline && <OfflineSettingsNotice />}
			<RowGroup title="Modules" note="These apply to everyone. You can make exceptions in Users.">
				{Object.entries(MODULE_LABELS).map(([moduleName, { label, icon, summary }]) => (
					<SwitchRow
						key={moduleName}
						icon={icon}
						title={label}
						subtitle={summary}
						isOn={modules[moduleName]}
						isDisabled={isOffline}
						onChange={(isOn) => save({ modules: { [moduleName]: isOn } })}
					/>
				))}
			</RowGroup>
			<RowGroup title="On PDFs and e-mails">
				{["name", "address", "phone", "email"].map(renderTextRow)}
			</RowGroup>
			<RowGroup title="Missions">
				{["platformEmail", "currency"].map(renderTextRow)}
				<ChoiceRow
					icon="speedometer-outline"
					title="Distance unit"
					subtitle="For routes and odometers"
					options={DISTANCE_UNIT_OPTIONS}
					value={pendingChanges.distanceUnit ?? company.distanceUnit}
					isDisabled={isOffline}
					onChange={(distanceUnit) => save({ distanceUnit })}
				/>
			</RowGroup>
			{editedName && <TextSettingSheet name={editedName} onClose={() => setEditedName(null)} />}
		</Screen>
	);
}
