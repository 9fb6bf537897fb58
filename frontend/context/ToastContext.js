import Ionicons from "@expo/vector-icons/Ionicons";
import { createContext, useContext, useEffect, useMemo, useState } from "react";
import { AccessibilityInfo, StyleSheet, Text } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_FONT_SCALE, RADIUS, SPACING, TONE_ICONS, TYPOGRAPHY } from "../theme/tokens.js";
import { useTheme } from "./ThemeContext.js";

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 50;
const BORDER_ALPHA = "55";

const ToastContext = createContext(null);

export function ToastProvider({ children }) {
	const [toast, setToast] = useState(null);
	const value = useMemo(
		() => ({ showToast: (message, tone = "success") => setToast({ message, tone }) }),
		[],
	);

	useEffect(() => {
		if (!toast) {
			return undefined;
		}
		AccessibilityInfo.announceForAccessibility(toast.message);
		const durationMs = BASE_DURATION_MS + toast.message.length * DURATION_PER_CHARACTER_MS;
		const timeoutId = setTimeout(() => setToast(null), durationMs);
		return () => clearTimeout(timeoutId);
	}, [toast]);

	return (
		<ToastContext value={value}>
			{children}
			{toast && <Toast key={toast.message} {...toast} />}
		</ToastContext>
	);
}

/** Returns `{showToast(message, tone = "success")}`. A new toast replaces the current one. */
export function useToast() {
	return useContext(ToastContext);
}

// At the top, a toast stays clear of the keyboard, sheets and the pinned action.
function Toast({ message, tone }) {
	const { colors, tones, shadows } = useTheme();
	const insets = useSafeAreaInsets();
	return (
		<Animated.View
			role="alert"
			entering={FadeInUp.duration(180)}
			style={[
				styles.toast,
				{
					top: insets.top + SPACING.sm,
					backgroundColor: tones[tone].tint,
					borderColor: `${tones[tone].color}${BORDER_ALPHA}`,
					boxShadow: shadows.toast,
				},
			]}
		>
			<Ionicons aria-hidden name={TONE_ICONS[tone]} size={22} color={tones[tone].color} />
			<Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.message, { color: colors.text }]}>
				{message}
			</Text>
		</Animated.View>
	);
}

const styles = StyleSheet.create({
	toast: {
		position: "absolute",
		left: SPACING.lg,
		right: SPACING.lg,
		flexDirection: "row",
		alignItems: "center",
		gap: SPACING.md,
		paddingHorizontal: SPACING.lg,
		paddingVertical: SPACING.md,
		minHeight: 52,
		borderRadius: RADIUS.button,
		borderWidth: 1,
		pointerEvents: "none",
	},
	message: { ...TYPOGRAPHY.label, flex: 1, fontSize: 15 },
});
