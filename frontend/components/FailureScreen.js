import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../context/ThemeContext.js";
import { EmptyState } from "./EmptyState.js";

/** An EmptyState that replaces the whole app. It needs no navigator and no session. */
export function FailureScreen(emptyStateProps) {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	return (
		<ScrollView
			style={{ backgroundColor: colors.background }}
			contentContainerStyle={[
				styles.content,
				{ paddingTop: insets.top, paddingBottom: insets.bottom },
			]}
		>
			<EmptyState tone="warning" {...emptyStateProps} />
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	content: { flexGrow: 1 },
});
