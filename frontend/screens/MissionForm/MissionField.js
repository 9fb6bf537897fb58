import { FormField } from "../../components/FormField.js";

/**
 * One line of the mission form, whose return key moves to the next. Text is checked on leaving the
 * field, while the caller is still on the line; a blank field is reported only on saving. Autofill
 * is off because it would offer the technician's own details.
 */
export function MissionField({ missionForm, name, onChangeText, onBlur, ...fieldProps }) {
	const { form, focusNextField } = missionForm;

	function handleChangeText(text) {
		form.clearErrors(name);
		onChangeText?.(text);
	}

	function handleBlur() {
		onBlur?.();
		if (form.getValues(name) !== "") {
			form.trigger(name);
		}
	}

	return (
		<FormField
			control={form.control}
			name={name}
			autoCapitalize="words"
			autoComplete="off"
			autoCorrect={false}
			importantForAutofill="no"
			returnKeyType="next"
			submitBehavior="submit"
			onChangeText={handleChangeText}
			onBlur={handleBlur}
			onSubmitEditing={() => focusNextField(name)}
			{...fieldProps}
		/>
	);
}
