import { useIsFocused, useNavigation } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "../../components/IconButton.js";
import { Text } from "../../components/Text.js";
import { ThemeProvider } from "../../context/ThemeContext.js";
import { OVERLAY_COLORS } from "../../theme/colors.js";
import { COMPACT_FONT_SCALE, SPACING } from "../../theme/tokens.js";

const LINE_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_FONT_SCALE };

/**
 * The frame of the camera and the viewer, which are black in both themes. `sheet` is mounted outside
 * the dark theme, because a sheet's content renders in a portal with the app's theme.
 */
export function DarkScreen({ sheet, ...frameProps }) {
	return (
		<>
			<ThemeProvider preference="dark">
				<Frame {...frameProps} />
			</ThemeProvider>
			{sheet}
		</>
	);
}

function Frame({ title, subtitle, trailing, footer, children }) {
	const navigation = useNavigation();
	const insets = useSafeAreaInsets();
	const isFocused = useIsFocused();
	return (
		<View style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
			{isFocused && <StatusBar style="light" />}
			<View style={styles.header}>
				<IconButton
					variant="overlay"
					icon="chevron-back"
					label="Back"
					onPress={navigation.goBack}
				/>
				<View style={styles.titles}>
					<Text variant="header" role="heading" {...LINE_PROPS}>
						{title}
					</Text>
					{subtitle ? (
						<Text variant="secondary" color={OVERLAY_COLORS.muted} {...LINE_PROPS}>
							{subtitle}
						</Text>
					) : null}
				</View>
				{trailing}
			</View>
			<View style={styles.body}>{children}</View>
			{footer ? <View style={styles.footer}>{footer}</View> : null}
		</View>
	);
}

const styles = StyleSheet.create({
	screen: { flex: 1, backgroundColor: OVERLAY_COLORS.background },
	header: {
		flexDirection: "row",
		alignItems: "center",
		gap: 10,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
	},
	titles: { flex: 1 },
	body: { flex: 1, overflow: "hidden" },
	footer: {
		gap: SPACING.sm,
		padding: SPACING.lg,
		paddingTop: SPACING.sm,
		paddingBottom: SPACING.md,
	},
});
