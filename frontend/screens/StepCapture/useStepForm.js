import { useEffect, useRef } from "react";
import { useForm } from "react-hook-form";
import { useUserServices } from "../../context/SessionContext.js";
import { STEP_FIELDS } from "../../domain/stepFields.js";
import { parseStepFormValue, toStepFormValue, toStepFormValues } from "../../domain/stepForm.js";
import { useAutosave } from "../../hooks/useAutosave.js";
import { isEqual } from "../../utils/isEqual.js";

/**
 * The step form and its autosave. A field follows the stored mission until the user edits it; from
 * then on the screen's value is the one that is saved, so no sync overwrites typing.
 */
export function useStepForm(mission) {
	const { id, type, typeData } = mission;
	const { missions } = useUserServices();
	const autosave = useAutosave();
	const editedValues = useRef({});
	const form = useForm({
		defaultValues: toStepFormValues(mission),
		mode: "onBlur",
		reValidateMode: "onBlur",
	});
	const { getValues, setValue } = form;

	useEffect(() => {
		for (const field of STEP_FIELDS[type]) {
			const storedValue = toStepFormValue(field, typeData[field.name]);
			if (!(field.name in editedValues.current) && !isEqual(getValues(field.name), storedValue)) {
				setValue(field.name, storedValue);
			}
		}
	}, [type, typeData, getValues, setValue]);

	// Validating at each save reports a value that is not stored even while its field has the focus.
	function saveEditedValues() {
		form.trigger();
		return missions.update(id, { typeData: editedValues.current });
	}

	return {
		form,
		autosave,
		recordEdit(field, formValue) {
			const { value } = parseStepFormValue(field, formValue);
			editedValues.current = { ...editedValues.current, [field.name]: value };
			form.clearErrors(field.name);
			autosave.schedule(saveEditedValues);
		},
		/** Stores what the screen shows. Resolves to the error, or null. */
		saveNow() {
			if (Object.keys(editedValues.current).length > 0) {
				autosave.schedule(saveEditedValues);
			}
			return autosave.flush();
		},
	};
}
