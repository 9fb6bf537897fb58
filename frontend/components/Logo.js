import { Image } from "expo-image";
import { StyleSheet, View } from "react-native";
import markImage from "../assets/mark.png";
import { useTheme } from "../context/ThemeContext.js";

export function Logo() {
	const { colors, shadows } = useTheme();
	return (
		<View
			aria-hidden
			style={[styles.tile, { backgroundColor: colors.primary, boxShadow: shadows.primary }]}
		>
			<Image source={markImage} style={styles.mark} />
		</View>
	);
}

const styles = StyleSheet.create({
	tile: { width: 76, height: 76, alignItems: "center", justifyContent: "center", borderRadius: 22 },
	mark: { width: 54, height: 54 },
});
