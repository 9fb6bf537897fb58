import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { DARK_THEME, LIGHT_THEME } from "../theme/colors.js";

const ThemeContext = createContext(LIGHT_THEME);

/** `preference` is "system", "light" or "dark". */
export function ThemeProvider({ preference = "system", children }) {
	const systemScheme = useColorScheme();
	const scheme = preference === "system" ? systemScheme : preference;
	return (
		<ThemeContext value={scheme === "dark" ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
	);
}

/** Returns `{colors, tones, shadows, isDark}`. */
export function useTheme() {
	return useContext(ThemeContext);
}
