import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../context/ThemeContext.js";
import { COMPACT_FONT_SCALE, SPACING } from "../theme/tokens.js";
import { IconButton } from "./IconButton.js";
import { Text } from "./Text.js";

/** The bar under the status bar, for a header with its own content. */
export function HeaderBar({ children }) {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	return (
		<View
			style={[
				styles.bar,
				{
					paddingTop: insets.top + SPACING.md,
					backgroundColor: colors.card,
					borderColor: colors.border,
				},
			]}
		>
			{children}
		</View>
	);
}

export function ScreenHeader({ title, subtitle, trailing, onBack, children }) {
	const navigation = useNavigation();
	const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };
	return (
		<HeaderBar>
			<View style={styles.row}>
				<IconButton icon="chevron-back" label="Back" onPress={onBack ?? navigation.goBack} />
				<View style={styles.titles}>
					<Text variant="header" role="heading" {...lineProps}>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="secondary" {...lineProps}>
							{subtitle}
						</Text>
					) : null}
				</View>
				{trailing}
			</View>
			{children}
		</HeaderBar>
	);
}

const styles = StyleSheet.create({
	bar: {
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingBottom: SPACING.md,
		borderBottomWidth: 1,
	},
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	titles: { flex: 1 },
});
