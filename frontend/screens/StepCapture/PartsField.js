import { StyleSheet, TextInput, View } from "react-native";
import { Button } from "../../components/Button.js";
import { FieldMessage } from "../../components/FieldMessage.js";
import { IconButton } from "../../components/IconButton.js";
import { TextField } from "../../components/TextField.js";
import { useTheme } from "../../context/ThemeContext.js";
import { LIMITS } from "../../domain/limits.js";
import { parsePartQuantity } from "../../domain/stepForm.js";
import { COMPACT_FONT_SCALE, RADIUS, SIZES, SPACING } from "../../theme/tokens.js";
import { SuggestionStrip } from "./SuggestionStrip.js";

export function PartsField({ value: parts, suggestions, onChange, onSelect }) {
	const isFull = parts.length >= LIMITS.partCount;

	function addPart(name) {
		onSelect([...parts, { name, quantity: "1" }]);
	}

	return (
		<>
			{parts.map((part, index) => (
				<PartRow
					key={index}
					part={part}
					partNumber={index + 1}
					onChange={(changedPart) =>
						onChange(parts.map((other) => (other === part ? changedPart : other)))
					}
					onRemove={() => onSelect(parts.filter((other) => other !== part))}
				/>
			))}
			{isFull ? (
				<FieldMessage hint={`A mission holds up to ${LIMITS.partCount} parts.`} />
			) : (
				<>
					<SuggestionStrip
						suggestions={suggestions.filter((name) => !parts.some((part) => part.name === name))}
						isSelected={() => false}
						onPress={addPart}
					/>
					<Button
						isCompact
						variant="secondary"
						icon="create-outline"
						label="Add a part by name"
						onPress={() => addPart("")}
					/>
				</>
			)}
		</>
	);
}

function PartRow({ part, partNumber, onChange, onRemove }) {
	const { colors, isDark } = useTheme();
	const quantity = parsePartQuantity(part.quantity);
	const spokenName = part.name.trim() || `part ${partNumber}`;

	function setQuantity(newQuantity) {
		onChange({ ...part, quantity: String(newQuantity) });
	}

	return (
		<View style={styles.row}>
			<TextField
				isLabelHidden
				label={`Part ${partNumber}`}
				placeholder="Part name"
				value={part.name}
				autoFocus={part.name === ""}
				returnKeyType="done"
				onChangeText={(name) => onChange({ ...part, name })}
				style={styles.name}
			/>
			<View style={[styles.stepper, { backgroundColor: colors.track }]}>
				{quantity === 1 ? (
					<IconButton
						variant="plain"
						tone="danger"
						icon="trash-outline"
						label={`Remove ${spokenName}`}
						onPress={onRemove}
					/>
				) : (
					<IconButton
						variant="plain"
						tone="info"
						icon="remove"
						label={`One less ${spokenName}`}
						onPress={() => setQuantity(quantity - 1)}
					/>
				)}
				<TextInput
					selectTextOnFocus
					aria-label={`Quantity of ${spokenName}`}
					value={part.quantity}
					inputMode="numeric"
					returnKeyType="done"
					keyboardAppearance={isDark ? "dark" : "light"}
					maxLength={String(LIMITS.partQuantity).length}
					maxFontSizeMultiplier={COMPACT_FONT_SCALE}
					onChangeText={(text) => /^\d*$/.test(text) && setQuantity(text)}
					onBlur={() => part.quantity !== String(quantity) && setQuantity(quantity)}
					style={[styles.quantity, { color: colors.text }]}
				/>
				<IconButton
					variant="plain"
					tone="info"
					icon="add"
					label={`One more ${spokenName}`}
					isDisabled={quantity >= LIMITS.partQuantity}
					onPress={() => setQuantity(quantity + 1)}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm },
	name: { flex: 1 },
	stepper: { flexDirection: "row", alignItems: "center", borderRadius: RADIUS.input },
	quantity: {
		width: 36,
		height: SIZES.touchTarget,
		padding: 0,
		fontSize: 16,
		fontWeight: "700",
		textAlign: "center",
	},
});
