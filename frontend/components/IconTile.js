import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../context/ThemeContext.js";
import { Icon } from "./Icon.js";

export const IconTile = memo(function IconTile({ icon, tone = "info", size = 40, style }) {
	const { tones } = useTheme();
	return (
		<View
			style={[
				styles.tile,
				{ width: size, height: size, borderRadius: size * 0.3, backgroundColor: tones[tone].tint },
				style,
			]}
		>
			<Icon name={icon} tone={tone} size={size / 2} />
		</View>
	);
});

const styles = StyleSheet.create({
	tile: { alignItems: "center", justifyContent: "center" },
});
