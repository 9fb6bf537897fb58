import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { LIMITS } from "../domain/limits.js";
import { MAX_FONT_SCALE, RADIUS, SIZES, SPACING, TYPOGRAPHY } from "../theme/tokens.js";
import { FieldMessage } from "./FieldMessage.js";
import { Icon } from "./Icon.js";
import { Text } from "./Text.js";

/** TextInput props for an e-mail address. */
export const EMAIL_INPUT_PROPS = {
	icon: "mail-outline",
	inputMode: "email",
	autoCapitalize: "none",
	autoCorrect: false,
};

/**
 * A labelled TextInput; `ref` and unknown props go to the input. `suffix` is a unit such as "km",
 * and `trailing` is an element such as a plain IconButton.
 */
export function TextField({
	label,
	isLabelHidden = false,
	icon,
	suffix,
	trailing,
	error,
	hint,
	multiline = false,
	isDisabled = false,
	onFocus,
	onBlur,
	style,
	inputStyle,
	...inputProps
}) {
	const { colors, tones, isDark } = useTheme();
	const [isFocused, setIsFocused] = useState(false);
	const sheet = useBottomSheetInternal(true);
	const tone = (error && "danger") || (isFocused && "info") || undefined;
	const borderColor = tones[tone]?.color ?? (isDisabled ? colors.border : colors.inputBorder);

	function handleFocus(event) {
		// A sheet rises with the keyboard only once it knows that the focused input is its own.
		const { target } = event.nativeEvent ?? {};
		sheet?.animatedKeyboardState.set((state) => ({ ...state, target }));
		setIsFocused(true);
		onFocus?.(event);
	}

	function handleBlur(event) {
		setIsFocused(false);
		onBlur?.(event);
	}

	return (
		<View style={[styles.field, style]}>
			{!isLabelHidden && (
				<Text aria-hidden variant="label" tone="neutral">
					{label}
				</Text>
			)}
			<View
				style={[
					styles.frame,
					{ backgroundColor: colors.surface, borderColor },
					tone && { boxShadow: `0 0 0 1px ${borderColor}` },
				]}
			>
				<TextInput
					aria-label={label}
					aria-invalid={Boolean(error)}
					readOnly={isDisabled}
					multiline={multiline}
					maxLength={multiline ? LIMITS.paragraphLength : LIMITS.lineLength}
					maxFontSizeMultiplier={MAX_FONT_SCALE}
					keyboardAppearance={isDark ? "dark" : "light"}
					placeholderTextColor={colors.muted}
					onFocus={handleFocus}
					onBlur={handleBlur}
					style={[
						styles.input,
						icon && styles.inputAfterIcon,
						multiline && styles.multilineInput,
						{ color: isDisabled ? colors.muted : colors.text },
						inputStyle,
					]}
					{...inputProps}
				/>
				{icon && <Icon name={icon} tone={tone ?? "neutral"} style={styles.icon} />}
				{suffix ? (
					<Text tone="neutral" style={styles.suffix}>
						{suffix}
					</Text>
				) : null}
				{trailing}
			</View>
			<FieldMessage error={error} hint={hint} />
		</View>
	);
}

const styles = StyleSheet.create({
	field: { gap: 6 },
	frame: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.input, borderWidth: 1 },
	input: {
		flex: 1,
		minWidth: 0,
		minHeight: SIZES.input - 2,
		paddingHorizontal: 14,
		paddingVertical: SPACING.md,
		fontSize: TYPOGRAPHY.body.fontSize,
		outlineStyle: "solid",
		outlineWidth: 0,
	},
	inputAfterIcon: { paddingLeft: 42 },
	multilineInput: { minHeight: 96, maxHeight: 200, paddingTop: 14, textAlignVertical: "top" },
	icon: { position: "absolute", top: 15, left: 13, pointerEvents: "none" },
	suffix: { paddingRight: 14 },
});
