import { useController } from "react-hook-form";
import { TextField } from "./TextField.js";

/**
 * Binds a TextField, or the `component` given, to react-hook-form. `control` is a prop because a
 * sheet renders outside its screen's contexts.
 */
export function FormField({
	control,
	name,
	rules,
	component: Field = TextField,
	onChangeText,
	onBlur,
	...fieldProps
}) {
	const {
		field: { ref, value, onChange: changeValue, onBlur: markTouched },
		fieldState,
	} = useController({ control, name, rules });

	return (
		<Field
			ref={ref}
			value={value ?? ""}
			error={fieldState.error?.message}
			onChangeText={(text) => {
				changeValue(text);
				onChangeText?.(text);
			}}
			onBlur={(event) => {
				markTouched();
				onBlur?.(event);
			}}
			{...fieldProps}
		/>
	);
}
