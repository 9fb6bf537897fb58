import { useNavigation } from "@react-navigation/native";
import { EmptyState } from "../../components/EmptyState.js";
import { Screen } from "../../components/Screen.js";

/** Replaces a screen whose subject has gone. `heading` and `message` say why. */
export function UnavailableScreen({ title, icon, heading, message }) {
	const navigation = useNavigation();
	return (
		<Screen title={title}>
			<EmptyState
				icon={icon}
				tone="neutral"
				title={heading}
				message={message}
				action={{ label: "Go back", onPress: navigation.goBack }}
			/>
		</Screen>
	);
}
