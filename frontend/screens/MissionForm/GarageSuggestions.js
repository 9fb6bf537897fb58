import { useWatch } from "react-hook-form";
import { Icon } from "../../components/Icon.js";
import { suggestGarages } from "../../domain/search.js";
import { useRecentGarages } from "../../hooks/useSearch.js";
import { GarageRows } from "../shared/GarageRows.js";

/** Recent garages that match the typed name. One tap fills in the whole destination. */
export function GarageSuggestions({ form }) {
	const destination = useWatch({ control: form.control, name: "destination" });
	const garages = suggestGarages(useRecentGarages(), destination);

	function fillGarage(garage) {
		for (const name of ["garageName", "address", "email", "lat", "lng"]) {
			form.setValue(`destination.${name}`, garage[name]);
		}
		form.clearErrors("destination");
	}

	return (
		<GarageRows
			garages={garages}
			accessibilityHint="Fills in this garage"
			hasChevron={false}
			trailing={<Icon name="add-circle-outline" tone="info" size={24} />}
			onSelect={fillGarage}
		/>
	);
}
