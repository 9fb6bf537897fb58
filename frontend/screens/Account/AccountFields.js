import { StyleSheet } from "react-native";
import { FormField } from "../../components/FormField.js";
import { PasswordField } from "../../components/PasswordField.js";
import { PASSWORD_HINT } from "../../domain/accounts.js";
import { describeError } from "../../domain/errors.js";

/** The `describeRefusal` of a form with a CodeField. */
export function describeCodeRefusal(error) {
	return error.code === "invalid_code" ? { name: "code", message: describeError(error) } : null;
}

export function CodeField({ form, ...fieldProps }) {
	return (
		<FormField
			control={form.control}
			name="code"
			label="Code"
			icon="key-outline"
			placeholder="XXXX-XXXX"
			autoCapitalize="characters"
			autoComplete="one-time-code"
			autoCorrect={false}
			returnKeyType="next"
			submitBehavior="submit"
			inputStyle={styles.code}
			onSubmitEditing={() => form.setFocus("password")}
			{...fieldProps}
		/>
	);
}

export function NewPasswordField({ form, label = "New password" }) {
	return (
		<FormField
			control={form.control}
			name="password"
			label={label}
			hint={PASSWORD_HINT}
			component={PasswordField}
			autoComplete="new-password"
			returnKeyType="go"
			onSubmitEditing={form.submit}
		/>
	);
}

const styles = StyleSheet.create({
	code: { fontWeight: "700", letterSpacing: 2 },
});
