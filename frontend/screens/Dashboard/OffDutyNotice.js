import { StyleSheet } from "react-native";
import { Notice } from "../../components/Notice.js";
import { useSession, useUserServices } from "../../context/SessionContext.js";
import { useAction } from "../../hooks/useAction.js";
import { SPACING } from "../../theme/tokens.js";

export function OffDutyNotice() {
	const { user } = useSession();
	const setAvailability = useAction(useUserServices().availability.set);
	if (user.availability !== "off") {
		return null;
	}
	return (
		<Notice
			icon="moon"
			message="You get no alerts while you’re off duty."
			action={{ label: "Go on duty", onPress: () => setAvailability.run("available") }}
			style={styles.notice}
		/>
	);
}

const styles = StyleSheet.create({
	notice: { marginBottom: SPACING.md },
});
