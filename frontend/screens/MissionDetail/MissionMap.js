import { StyleSheet } from "react-native";
import { useObservable, useServices } from "../../context/ServicesContext.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { useTheme } from "../../context/ThemeContext.js";
import { hasCoordinates } from "../../domain/distance.js";
import { isClosed, isIncomingTransfer } from "../../domain/status.js";
import { getCurrentPosition } from "../../domain/technicians.js";
import { useTechnicians } from "../../hooks/useTechnicians.js";
import { LIGHT_THEME } from "../../theme/colors.js";
import { getInitials } from "../../utils/initials.js";

// Markers have a white outline and white text, so they keep their colours in both themes.
const { colors, tones } = LIGHT_THEME;

/** The user's own position on their mission, or the assignee's last position for a dispatcher. */
function useTechnicianMarker(mission) {
	const { user, isDispatcher } = useSession();
	const { position } = useUserServices();
	useObservable(position);
	const isDriver = mission.assigneeId === user.id || isIncomingTransfer(mission, user.id);
	const isFollowed = isDispatcher && !isDriver && !isClosed(mission) && Boolean(mission.assigneeId);
	const technicians = useTechnicians({ isEnabled: isFollowed }).data;
	const assignee = isFollowed && technicians?.find(({ id }) => id === mission.assigneeId);

	if (assignee) {
		const { displayName } = assignee;
		return {
			...getCurrentPosition(assignee),
			label: displayName,
			initials: getInitials(displayName),
		};
	}
	return isDriver && !isClosed(mission) ? { ...position.getRecent(), label: "You" } : null;
}

/** Renders nothing when the phone has no map or neither stop has coordinates. */
export function MissionMap({ mission, path }) {
	const { map } = useServices().adapters;
	const { isDark } = useTheme();
	const technician = useTechnicianMarker(mission);
	const stops = [
		{ ...mission.pickup, kind: "pickup", label: "Pickup", color: colors.destructive },
		{ ...mission.destination, kind: "destination", label: "Drop-off", color: tones.success.color },
	];
	if (!map.isAvailable || !stops.some(hasCoordinates)) {
		return null;
	}
	const markers = [...stops, { ...technician, kind: "technician", color: colors.primary }]
		.filter(hasCoordinates)
		.map((marker) => ({ ...marker, id: marker.kind }));

	return (
		<map.View
			style={styles.map}
			markers={markers}
			path={path}
			pathColor={colors.primary}
			isDark={isDark}
		/>
	);
}

const styles = StyleSheet.create({
	map: { height: 168 },
});
