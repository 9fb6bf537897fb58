import { memo } from "react";
import { View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";

export const Divider = memo(function Divider() {
	const { colors } = useTheme();
	return <View style={{ height: 1, backgroundColor: colors.border }} />;
});
