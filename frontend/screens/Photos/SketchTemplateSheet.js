import { StyleSheet, View } from "react-native";
import { Paper } from "../../components/drawing/Paper.js";
import { Icon } from "../../components/Icon.js";
import { PressableScale } from "../../components/PressableScale.js";
import { Sheet } from "../../components/Sheet.js";
import { Text } from "../../components/Text.js";
import { VehicleDiagram } from "../../components/vehicle/VehicleDiagram.js";
import { useTheme } from "../../context/ThemeContext.js";
import { SKETCH_SIZE } from "../../domain/drawing/drawing.js";
import { PAPER_COLORS } from "../../theme/drawing.js";
import { RADIUS, SPACING } from "../../theme/tokens.js";

export function SketchTemplateSheet({ isOpen, onChoose, onClose }) {
	return (
		<Sheet isOpen={isOpen} onClose={onClose} title="New sketch" subtitle="Choose what to draw on">
			<View style={styles.row}>
				<Template
					label="Vehicle outline"
					hint="Mark the damage"
					onPress={() => onChoose("vehicleOutline")}
				>
					<VehicleDiagram />
				</Template>
				<Template label="Blank page" hint="Draw the scene" onPress={() => onChoose("blank")}>
					<Icon name="brush-outline" size={40} color={PAPER_COLORS.rule} style={styles.icon} />
				</Template>
			</View>
		</Sheet>
	);
}

function Template({ label, hint, onPress, children }) {
	const { colors } = useTheme();
	return (
		<PressableScale aria-label={label} onPress={onPress} style={styles.template}>
			<View style={[styles.preview, { borderColor: colors.inputBorder }]}>
				<Paper>{children}</Paper>
			</View>
			<Text variant="bodyStrong">{label}</Text>
			<Text variant="secondary">{hint}</Text>
		</PressableScale>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: SPACING.md },
	template: { flex: 1, alignItems: "center" },
	preview: {
		width: "100%",
		aspectRatio: SKETCH_SIZE.width / SKETCH_SIZE.height,
		overflow: "hidden",
		marginBottom: SPACING.sm,
		borderRadius: RADIUS.button,
		borderWidth: 1,
	},
	icon: { margin: "auto" },
});
