import { StyleSheet, View } from "react-native";
import { PAPER_COLORS } from "../../theme/drawing.js";

/** The white background of a sketch or signature, in both themes. It fills its parent. */
export function Paper({ children }) {
	return <View style={[StyleSheet.absoluteFill, styles.paper]}>{children}</View>;
}

const styles = StyleSheet.create({
	paper: { backgroundColor: PAPER_COLORS.background },
});
