import { ListRow } from "../../components/ListRow.js";
import { RowGroup } from "../../components/RowGroup.js";
import { formatAddress } from "../../domain/labels.js";
import { getGarageKey } from "../../domain/search.js";

const VISIBLE_GARAGE_COUNT = 3;

/** The first of `garages`, each of which calls `onSelect(garage)`. Other props go to the rows. */
export function GarageRows({ garages, onSelect, ...rowProps }) {
	return garages.length === 0 ? null : (
		<RowGroup isInset title="Recent garages">
			{garages.slice(0, VISIBLE_GARAGE_COUNT).map((garage) => (
				<ListRow
					key={getGarageKey(garage)}
					icon="business-outline"
					title={garage.garageName}
					subtitle={formatAddress(garage) || garage.email}
					onPress={() => onSelect(garage)}
					{...rowProps}
				/>
			))}
		</RowGroup>
	);
}
