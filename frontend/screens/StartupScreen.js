import { StyleSheet, View } from "react-native";
import { FailureScreen } from "../components/FailureScreen.js";
import { useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { useTheme } from "../context/ThemeContext.js";
import { describeStorageError } from "../domain/errors.js";
import { useAction } from "../hooks/useAction.js";

/** Blank for the moment that the stored session takes to open; explains a failure to open it. */
export function StartupScreen() {
	const { colors } = useTheme();
	const { status, error } = useSession();
	const restore = useAction(useServices().session.restore);

	if (status !== "failed") {
		return <View style={[styles.screen, { backgroundColor: colors.background }]} />;
	}
	return (
		<FailureScreen
			icon="phone-portrait-outline"
			title="Layby couldn’t start"
			message={describeStorageError(error)}
			action={{
				label: "Try again",
				icon: "refresh",
				isLoading: restore.isRunning,
				onPress: restore.run,
			}}
		/>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
});
