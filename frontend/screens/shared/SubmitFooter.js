import { StyleSheet, View } from "react-native";
import { Button } from "../../components/Button.js";
import { Notice } from "../../components/Notice.js";
import { SPACING } from "../../theme/tokens.js";

/** The button of a `useServerForm` form, with any failure above it, where the keyboard cannot hide it. */
export function SubmitFooter({ form, label, icon }) {
	return (
		<View style={styles.footer}>
			{form.failureMessage && <Notice tone="danger" message={form.failureMessage} />}
			<Button label={label} icon={icon} isLoading={form.isSubmitting} onPress={form.submit} />
		</View>
	);
}

const styles = StyleSheet.create({
	footer: { gap: SPACING.sm },
});
