import { Badge } from "../../components/Badge.js";
import { RowGroup } from "../../components/RowGroup.js";
import { useSession } from "../../context/SessionContext.js";
import { MODULE_LABELS, setModuleOverride } from "../../domain/administration.js";
import { getEffectiveModules } from "../../domain/modules.js";
import { ChoiceRow } from "../shared/ChoiceRow.js";

const OVERRIDE_OPTIONS = [
	{ value: null, label: "Default" },
	{ value: true, label: "Always on" },
	{ value: false, label: "Always off" },
];

const ON_BADGE = { label: "On", icon: "checkmark-circle", tone: "success" };
const OFF_BADGE = { label: "Off", icon: "remove-circle", tone: "neutral" };

/** Calls `onChange` with the user's whole `moduleOverrides`. */
export function ModuleOverrides({ user, isDisabled, onChange }) {
	const { company } = useSession();
	const effectiveModules = getEffectiveModules(company, user);
	return (
		<RowGroup title="Modules">
			{Object.entries(MODULE_LABELS).map(([moduleName, { label, icon }]) => (
				<ChoiceRow
					key={moduleName}
					icon={icon}
					title={label}
					subtitle={`Company default: ${company.modules[moduleName] ? "on" : "off"}`}
					trailing={<Badge {...(effectiveModules[moduleName] ? ON_BADGE : OFF_BADGE)} />}
					options={OVERRIDE_OPTIONS}
					value={user.moduleOverrides[moduleName] ?? null}
					isDisabled={isDisabled}
					onChange={(value) => onChange(setModuleOverride(user.moduleOverrides, moduleName, value))}
				/>
			))}
		</RowGroup>
	);
}
