import { StyleSheet, View } from "react-native";
import { EmptyState } from "../components/EmptyState.js";
import { useServices } from "../context/ServicesContext.js";
import { useSession } from "../context/SessionContext.js";
import { useTheme } from "../context/ThemeContext.js";
import { describeError } from "../domain/errors.js";
import { useAction } from "../hooks/useAction.js";

/** Blank for the moment that the stored session takes to open; explains a failure to open it. */
export function StartupScreen() {
	const { colors } = useTheme();
	const { status, error } = useSession();
	const restore = useAction(useServices().session.restore);

	return (
		<View style={[styles.screen, { backgroundColor: colors.background }]}>
			{status === "failed" && (
				<EmptyState
					icon="lock-closed-outline"
					tone="warning"
					title="Layby couldn’t start"
					message={
						error.code === "storage_full"
							? describeError(error)
							: "This phone didn’t let Layby open its saved data. Nothing was deleted."
					}
					action={{
						label: "Try again",
						icon: "refresh",
						isLoading: restore.isRunning,
						onPress: restore.run,
					}}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1 },
});
