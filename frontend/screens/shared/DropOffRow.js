import { ListRow } from "../../components/ListRow.js";

/** The way to a night drop-off, offered wherever the garage's signature is asked for. */
export function DropOffRow(rowProps) {
	return (
		<ListRow
			icon="moon-outline"
			title="Garage closed?"
			subtitle="Record a night drop-off"
			{...rowProps}
		/>
	);
}
