import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { useTheme } from "../../context/ThemeContext.js";
import { isLightColor } from "../../domain/drawing/label.js";
import { INK_COLORS } from "../../theme/drawing.js";
import { RADIUS, SIZES } from "../../theme/tokens.js";
import { Icon } from "../Icon.js";
import { PressableScale } from "../PressableScale.js";
import { Text } from "../Text.js";
import { STROKE_PROPS } from "./ShapeLayer.js";
import { TOOLS } from "./tools.js";

const COLOR_LABELS = {
	[INK_COLORS.red]: "Red",
	[INK_COLORS.yellow]: "Yellow",
	[INK_COLORS.green]: "Green",
	[INK_COLORS.blue]: "Blue",
	[INK_COLORS.black]: "Black",
	[INK_COLORS.white]: "White",
};

/** One row, to leave the canvas its height: the tools, or the colours while one is being chosen. */
export function DrawingToolbar({ drawing, tools, inkColors }) {
	const { colors, tones } = useTheme();
	const [isChoosingColor, setIsChoosingColor] = useState(false);
	const { brush } = drawing;

	function chooseColor(color) {
		drawing.setColor(color);
		setIsChoosingColor(false);
	}

	if (isChoosingColor) {
		return (
			<View role="radiogroup" aria-label="Colour" style={styles.row}>
				{inkColors.map((color) => (
					<ToolbarItem
						key={color}
						label={COLOR_LABELS[color]}
						isSelected={color === brush.color}
						onPress={() => chooseColor(color)}
					>
						<Swatch color={color} isSelected={color === brush.color} />
					</ToolbarItem>
				))}
			</View>
		);
	}

	return (
		<View role="toolbar" aria-label="Drawing tools" style={styles.row}>
			{tools.map((tool) => (
				<ToolbarItem
					key={tool}
					label={TOOLS[tool].label}
					isSelected={tool === brush.tool}
					onPress={() => drawing.setTool(tool)}
				>
					<Svg width={24} height={24} viewBox="0 0 24 24">
						<Path
							d={TOOLS[tool].icon}
							stroke={tool === brush.tool ? tones.info.color : colors.text}
							strokeWidth={2}
							{...STROKE_PROPS}
						/>
					</Svg>
				</ToolbarItem>
			))}
			<ToolbarItem
				role="button"
				label="Colour"
				aria-label={`Colour: ${COLOR_LABELS[brush.color]}`}
				onPress={() => setIsChoosingColor(true)}
			>
				<Swatch color={brush.color} />
			</ToolbarItem>
		</View>
	);
}

function ToolbarItem({ label, isSelected, children, ...pressableProps }) {
	const { tones } = useTheme();
	return (
		<PressableScale
			role="radio"
			aria-label={label}
			aria-checked={isSelected}
			style={[styles.item, isSelected && { backgroundColor: tones.info.tint }]}
			{...pressableProps}
		>
			{children}
			<Text
				variant="caption"
				tone={isSelected ? "info" : "neutral"}
				numberOfLines={1}
				adjustsFontSizeToFit
			>
				{label}
			</Text>
		</PressableScale>
	);
}

function Swatch({ color, isSelected }) {
	const { colors } = useTheme();
	const tickColor = isLightColor(color) ? INK_COLORS.black : INK_COLORS.white;
	return (
		<View style={[styles.swatch, { backgroundColor: color, borderColor: colors.inputBorder }]}>
			{isSelected && <Icon name="checkmark" size={16} color={tickColor} />}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", gap: 2 },
	item: {
		flex: 1,
		alignItems: "center",
		justifyContent: "center",
		gap: 2,
		minHeight: SIZES.button,
		borderRadius: RADIUS.input,
	},
	swatch: {
		width: 24,
		height: 24,
		alignItems: "center",
		justifyContent: "center",
		borderRadius: 12,
		borderWidth: 1,
	},
});
