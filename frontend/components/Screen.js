import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useTheme } from "../context/ThemeContext.js";
import { SPACING } from "../theme/tokens.js";
import { ScreenHeader } from "./ScreenHeader.js";

// Leaves room under the focused input for its error message.
const FOCUSED_INPUT_MARGIN = 48;

/**
 * A header, a body and a `footer` that stays above the safe area and the keyboard. The body scrolls
 * with the screen margin; with `isScrollable={false}` it is a bare view that fills the space.
 * `header` replaces the standard header, and `hero` scrolls edge to edge above the children.
 */
export function Screen({
	title,
	subtitle,
	trailing,
	onBack,
	header,
	hero,
	footer,
	isScrollable = true,
	scrollRef,
	scrollProps,
	contentStyle,
	children,
}) {
	const { colors } = useTheme();
	const insets = useSafeAreaInsets();
	const [footerHeight, setFooterHeight] = useState(0);

	return (
		<View style={[styles.fill, { backgroundColor: colors.background }]}>
			{header ?? (
				<ScreenHeader title={title} subtitle={subtitle} trailing={trailing} onBack={onBack} />
			)}
			{isScrollable ? (
				<KeyboardAwareScrollView
					ref={scrollRef}
					bottomOffset={(footer ? footerHeight - insets.bottom : 0) + FOCUSED_INPUT_MARGIN}
					keyboardShouldPersistTaps="handled"
					style={styles.fill}
					contentContainerStyle={[styles.grow, !footer && { paddingBottom: insets.bottom }]}
					{...scrollProps}
				>
					{hero}
					<View style={[styles.content, contentStyle]}>{children}</View>
				</KeyboardAwareScrollView>
			) : (
				<View style={[styles.fill, contentStyle]}>{children}</View>
			)}
			{footer ? (
				<KeyboardStickyView
					offset={{ opened: insets.bottom }}
					onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
					style={[
						styles.footer,
						{
							paddingBottom: insets.bottom + SPACING.md,
							backgroundColor: colors.card,
							borderColor: colors.border,
						},
					]}
				>
					{footer}
				</KeyboardStickyView>
			) : null}
		</View>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	grow: { flexGrow: 1 },
	content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
	footer: {
		gap: SPACING.sm,
		paddingHorizontal: SPACING.lg,
		paddingTop: SPACING.md,
		borderTopWidth: 1,
	},
});
