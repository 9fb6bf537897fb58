import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Avatar } from "../../components/Avatar.js";
import { Chip } from "../../components/Chip.js";
import { Divider } from "../../components/Divider.js";
import { ErrorState } from "../../components/EmptyState.js";
import { Icon } from "../../components/Icon.js";
import { IconButton } from "../../components/IconButton.js";
import { ListRow } from "../../components/ListRow.js";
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
			{isOpen && (
				<FilterSheet
					selectedId={technician?.id}
					onSelect={select}
					onClose={() => setIsOpen(false)}
				/>
			)}
		</View>
	);
}

function FilterSheet({ selectedId, onSelect, onClose }) {
	const { data: technicians, error, refetch } = useTechnicians();

	function renderOption({ item: option }) {
		const isSelected = option?.id === selectedId;
		const rowProps = {
			role: "radio",
			"aria-checked": isSelected,
			hasChevron: false,
			trailing: isSelected && <Icon name="checkmark-circle" tone="info" size={24} />,
			onPress: () => onSelect(option),
		};
		if (!option) {
			return <ListRow icon="people" title={UNFILTERED_LABEL} {...rowProps} />;
		}
		const { label, tone } = AVAILABILITY_LABELS[option.availability];
		return (
			<ListRow
				leading={<Avatar name={option.displayName} statusTone={tone} />}
				title={option.displayName}
				subtitle={label}
				{...rowProps}
			/>
		);
	}

	return (
		<Sheet
			isOpen
			title="Show missions of"
			listProps={{
				data: technicians ? [null, ...technicians] : [],
				keyExtractor: (option) => option?.id ?? UNFILTERED_LABEL,
				renderItem: renderOption,
				ItemSeparatorComponent: Divider,
			}}
			onClose={onClose}
		>
			{!technicians &&
				(error ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonCards count={1} />)}
		</Sheet>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.sm, marginBottom: SPACING.md },
	chip: { flexShrink: 1 },
});
