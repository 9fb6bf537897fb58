import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { useTheme } from "../../context/ThemeContext.js";
import { SPACING } from "../../theme/tokens.js";

const BUTTON_SIZE = 64;

/** The space that a list leaves under its last card, above the safe area. */
export const CREATE_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * SPACING.lg;

export function CreateButton({ onPress }) {
	const { colors, shadows } = useTheme();
	const insets = useSafeAreaInsets();
	return (
		<PressableScale
			aria-label="New mission"
			pressedScale={0.92}
			onPress={onPress}
			style={[
				styles.button,
				{
					bottom: insets.bottom + SPACING.lg,
					backgroundColor: colors.primary,
					boxShadow: shadows.primary,
				},
			]}
		>
			<Icon name="add" size={34} color={colors.onPrimary} />
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	button: {
		position: "absolute",
		right: SPACING.lg,
		width: BUTTON_SIZE,
		height: BUTTON_SIZE,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 22,
	},
});
