import { useState } from "react";
import { Button } from "../../components/Button.js";
import { Sheet } from "../../components/Sheet.js";
import { TextField } from "../../components/TextField.js";
import { useServices } from "../../context/ServicesContext.js";
import { useUserServices } from "../../context/SessionContext.js";
import { useToast } from "../../context/ToastContext.js";
import { normalizeLine } from "../../domain/input.js";
import { EMPTY_MISSION_FORM } from "../../domain/missionForm.js";
import { suggestGarages } from "../../domain/search.js";
import { useAction } from "../../hooks/useAction.js";
import { useRecentGarages } from "../../hooks/useSearch.js";
import { useTapGuard } from "../../hooks/useTapGuard.js";
import { joinDetails } from "../../utils/text.js";
import { GarageRows } from "../shared/GarageRows.js";

/** Asks for the one thing that a tow needs and a repair lacks: the garage. */
export function TowSheet({ repair, isOpen, onCreated, onClose }) {
	return (
		<Sheet
			isOpen={isOpen}
			onClose={onClose}
			icon="car"
			title="Tow to which garage?"
			subtitle={joinDetails(repair.vehicle.plate, repair.member.name)}
		>
			<TowForm repairId={repair.id} onCreated={onCreated} />
		</Sheet>
	);
}

function TowForm({ repairId, onCreated }) {
	const { haptics } = useServices().adapters;
	const { linkedTows } = useUserServices();
	const { showToast } = useToast();
	const garages = useRecentGarages();
	const isGuarded = useTapGuard();
	const [text, setText] = useState("");
	const [isSubmitted, setIsSubmitted] = useState(false);
	const typedGarage = { ...EMPTY_MISSION_FORM.destination, garageName: normalizeLine(text) };
	const creation = useAction(async (destination) => {
		const towId = await linkedTows.create(repairId, destination);
		haptics.notifySuccess();
		showToast("Towing mission created");
		onCreated(towId);
	});

	function submitTypedGarage() {
		setIsSubmitted(true);
		if (typedGarage.garageName) {
			creation.run(typedGarage);
		}
	}

	return (
		<>
			<GarageRows
				garages={suggestGarages(garages, typedGarage)}
				accessibilityHint="Creates the towing mission"
				disabled={isGuarded}
				onSelect={creation.run}
			/>
			<TextField
				label={garages.length > 0 ? "Another garage" : "Garage"}
				aria-label="Garage’s name"
				placeholder="Garage’s name"
				icon="business-outline"
				autoCapitalize="words"
				autoComplete="off"
				autoCorrect={false}
				returnKeyType="done"
				value={text}
				onChangeText={setText}
				onSubmitEditing={submitTypedGarage}
				hint="You can add its address and e-mail later."
				error={isSubmitted && !typedGarage.garageName ? "Enter the garage’s name." : undefined}
			/>
			<Button
				label="Create towing mission"
				disabled={isGuarded}
				isLoading={creation.isRunning}
				onPress={submitTypedGarage}
			/>
		</>
	);
}
