import { Chip, ChipGroup } from "../../components/Chip.js";
import { TextField } from "../../components/TextField.js";
import { hasLine, toggleLine } from "../../domain/stepSuggestions.js";
import { SuggestionStrip } from "./SuggestionStrip.js";

export function ParagraphField({ ref, field, value, suggestions, onChange, onSelect }) {
	return (
		<>
			<TextField
				ref={ref}
				multiline
				isLabelHidden
				label={field.label}
				placeholder={field.placeholder}
				value={value}
				onChangeText={onChange}
			/>
			<SuggestionStrip
				rowCount={2}
				suggestions={suggestions}
				isSelected={(suggestion) => hasLine(value, suggestion)}
				onPress={(suggestion) => onSelect(toggleLine(value, suggestion))}
			/>
		</>
	);
}

/** A suggestion replaces the whole line, so it is offered only while the line is empty. */
export function LineField({ ref, field, value, suggestions, onChange, onSelect, onSubmit }) {
	return (
		<>
			<TextField
				ref={ref}
				label={field.label}
				icon={field.icon}
				value={value}
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="next"
				submitBehavior="submit"
				onChangeText={onChange}
				onSubmitEditing={onSubmit}
			/>
			{value === "" && suggestions.length > 0 && (
				<ChipGroup>
					{suggestions.map((suggestion) => (
						<Chip
							key={suggestion}
							icon="add"
							label={suggestion}
							aria-label={`Use ${suggestion}`}
							onPress={() => onSelect(suggestion)}
						/>
					))}
				</ChipGroup>
			)}
		</>
	);
}
