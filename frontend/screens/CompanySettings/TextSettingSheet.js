import { z } from "zod";
import { Chip, ChipGroup } from "../../components/Chip.js";
import { FormField } from "../../components/FormField.js";
import { Sheet } from "../../components/Sheet.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import {
	companySettingSchemas,
	createCompanyPatch,
	getCompanySetting,
} from "../../domain/administration.js";
import { useServerForm } from "../../hooks/useServerForm.js";
import { SubmitFooter } from "../shared/SubmitFooter.js";
import { TEXT_SETTINGS } from "./textSettings.js";

/** Edits the setting called `name`. */
export function TextSettingSheet({ name, onClose }) {
	const { label, purpose, inputProps } = TEXT_SETTINGS[name];
	return (
		<Sheet isOpen onClose={onClose} title={label} subtitle={purpose} icon={inputProps.icon}>
			<TextSettingForm name={name} onSaved={onClose} />
		</Sheet>
	);
}

function TextSettingForm({ name, onSaved }) {
	const { label, inputProps, suggestions, refusal } = TEXT_SETTINGS[name];
	const { company } = useSession();
	const { administration } = useUserServices();
	const { showToast } = useToast();
	const form = useServerForm({
		schema: z.object({ value: companySettingSchemas[name] }),
		defaultValues: { value: getCompanySetting(company, name) },
		describeRefusal: (error) =>
			refusal && error.code === "validation_failed" ? { name: "value", message: refusal } : null,
		async onSubmit({ value }) {
			await administration.updateCompany(createCompanyPatch(company, name, value));
			showToast(`${label} saved`);
			onSaved();
		},
	});

	return (
		<>
			{suggestions && (
				<ChipGroup>
					{suggestions.map((suggestion) => (
						<Chip
							key={suggestion}
							label={suggestion}
							isSelected={suggestion === form.watch("value")}
							onPress={() => form.setValue("value", suggestion, { shouldValidate: true })}
						/>
					))}
				</ChipGroup>
			)}
			<FormField
				control={form.control}
				name="value"
				label={label}
				isLabelHidden
				{...inputProps}
				returnKeyType="done"
				onSubmitEditing={form.submit}
			/>
			<SubmitFooter form={form} label="Save" />
		</>
	);
}
