import { StyleSheet, View } from "react-native";
import { useTheme } from "../../context/ThemeContext.js";
import { RADIUS } from "../../theme/tokens.js";
import { Paper } from "./Paper.js";
import { ShapeLayer } from "./ShapeLayer.js";

/** Draws a signature's media record from its strokes. `style` gives the size. */
export function SignaturePreview({ signature: { signerName, annotations, width, height }, style }) {
	const { colors } = useTheme();
	return (
		<View
			accessible
			role="img"
			aria-label={`Signature of ${signerName}`}
			style={[styles.frame, { borderColor: colors.border }, style]}
		>
			<Paper />
			<ShapeLayer shapes={annotations} width={width} height={height} />
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { overflow: "hidden", borderWidth: 1, borderRadius: RADIUS.input },
});
