import { useState } from "react";
import { IconButton } from "./IconButton.js";
import { TextField } from "./TextField.js";

/** Pass `autoComplete="new-password"` where the user chooses one. */
export function PasswordField(fieldProps) {
	const [isVisible, setIsVisible] = useState(false);
	return (
		<TextField
			icon="lock-closed-outline"
			autoCapitalize="none"
			autoComplete="current-password"
			autoCorrect={false}
			secureTextEntry={!isVisible}
			trailing={
				<IconButton
					variant="plain"
					icon={isVisible ? "eye-off-outline" : "eye-outline"}
					label={isVisible ? "Hide characters" : "Show characters"}
					onPress={() => setIsVisible(!isVisible)}
				/>
			}
			{...fieldProps}
		/>
	);
}
