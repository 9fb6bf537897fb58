import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Chip } from "../../components/Chip.js";
import { ErrorState } from "../../components/EmptyState.js";
import { Icon } from "../../components/Icon.js";
import { IconButton } from "../../components/IconButton.js";
import { ListRow } from "../../components/ListRow.js";
import { RowList } from "../../components/RowGroup.js";
import { Sheet } from "../../components/Sheet.js";
import { SkeletonCards } from "../../components/Skeleton.js";
import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { useTechnicians } from "../../hooks/useTechnicians.js";
import { SPACING } from "../../theme/tokens.js";

const UNFILTERED_LABEL = "All technicians";

/** `technician` is the one whose missions are shown, or null for the whole company. */
export function TechnicianFilter({ technician, onChange }) {
	const [isOpen, setIsOpen] = useState(false);
	const label = technician?.displayName ?? UNFILTERED_LABEL;

	function select(selection) {
		setIsOpen(false);
		onChange(selection);
	}

	return (
		<View style={styles.row}>
			<Chip
				aria-label={`Filter by technician: ${label}`}
				icon="filter"
				label={label}
				isSelected={technician !== null}
				style={styles.chip}
				onPress={() => setIsOpen(true)}
			/>
			{technician && (
				<IconButton icon="close" label="Clear the filter" onPress={() => onChange(null)} />
			)}
			<Sheet isOpen={isOpen} title="Show missions of" onClose={() => setIsOpen(false)}>
				<TechnicianOptions selectedId={technician?.id} onSelect={select} />
			</Sheet>
		</View>
	);
}

function TechnicianOptions({ selectedId, onSelect }) {
	const { data: technicians, error, refetch } = useTechnicians();
	if (!technicians) {
		return error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards count={1} />;
	}

	function getOptionProps(option) {
		const isSelected = option?.id === selectedId;
		return {
			role: "radio",
			"aria-checked": isSelected,
			hasChevron: false,
			trailing: isSelected && <Icon name="checkmark-circle" tone="info" size={24} />,
			onPress: () => onSelect(option),
		};
	}

	return (
		<RowList>
			<ListRow icon="people" title={UNFILTERED_LABEL} {...getOptionProps(null)} />
			{technicians.map((option) => {
				const { label, tone } = AVAILABILITY_LABELS[option.availability];
				return (
					<ListRow
						key={option.id}
						leading={<Avatar name={option.displayName} statusTone={tone} />}
						title={option.displayName}
						subtitle={label}
						{...getOptionProps(option)}
					/>
				);
			})}
		</RowList>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm, marginBottom: SPACING.md },
	chip: { flexShrink: 1 },
});
