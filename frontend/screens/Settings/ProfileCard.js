import { Card } from "../../components/Card.js";
import { SegmentedControl } from "../../components/SegmentedControl.js";
import { Text } from "../../components/Text.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { AVAILABILITY_LABELS } from "../../domain/labels.js";
import { useAction } from "../../hooks/useAction.js";
import { UserSummary } from "../shared/UserSummary.js";

const AVAILABILITY_OPTIONS = Object.entries(AVAILABILITY_LABELS).map(([value, { label }]) => ({
	value,
	label,
}));

const AVAILABILITY_EFFECTS = {
	available: "You’re open to new missions. With location on, dispatch sees your position.",
	busy: "Nobody can transfer a mission to you. With location on, dispatch sees your position.",
	off: "You get no alerts, and your position isn’t tracked.",
};

export function ProfileCard() {
	const { user } = useSession();
	const setAvailability = useAction(useUserServices().availability.set);

	function handleChange(availability) {
		if (availability !== user.availability) {
			setAvailability.run(availability);
		}
	}

	return (
		<Card>
			<UserSummary user={user} />
			<SegmentedControl
				label="Availability"
				options={AVAILABILITY_OPTIONS}
				value={user.availability}
				onChange={handleChange}
			/>
			<Text variant="secondary">{AVAILABILITY_EFFECTS[user.availability]}</Text>
		</Card>
	);
}
