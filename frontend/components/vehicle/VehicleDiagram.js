import { memo } from "react";
import Svg, { G, Text } from "react-native-svg";
import { SKETCH_SIZE } from "../../domain/drawing/drawing.js";
import { PAPER_COLORS } from "../../theme/drawing.js";
import { VehicleShape } from "./VehicleShape.js";

const FILLS = { body: PAPER_COLORS.background, glass: PAPER_COLORS.glass, trim: PAPER_COLORS.trim };

/** The sides are unfolded from the roof, as on a paper condition report. */
const VIEW_TRANSFORMS = {
	front: "translate(600 222) scale(1.75)",
	left: "translate(240 800) rotate(90) scale(1.85)",
	top: "translate(600 800) scale(1.85)",
	right: "translate(960 800) rotate(-90) scale(1.85)",
	rear: "translate(600 1378) scale(1.75)",
};

// Seen from the front, the vehicle's right is on the viewer's left.
const CAPTIONS = [
	["FRONT", "translate(600 66)"],
	["REAR", "translate(600 1560)"],
	["LEFT", "translate(70 800) rotate(-90)"],
	["RIGHT", "translate(1130 800) rotate(90)"],
	["R", "translate(398 280)"],
	["L", "translate(802 280)"],
	["L", "translate(398 1436)"],
	["R", "translate(802 1436)"],
];

/** The five-view condition diagram on which damage is sketched. It fills its parent. */
export const VehicleDiagram = memo(function VehicleDiagram() {
	return (
		<Svg width="100%" height="100%" viewBox={`0 0 ${SKETCH_SIZE.width} ${SKETCH_SIZE.height}`}>
			{Object.entries(VIEW_TRANSFORMS).map(([view, transform]) => (
				<VehicleShape
					key={view}
					view={view}
					transform={transform}
					color={PAPER_COLORS.outline}
					fills={FILLS}
					strokeWidth={2.4}
				/>
			))}
			{CAPTIONS.map(([caption, transform]) => (
				<G key={transform} transform={transform}>
					<Text
						fill={PAPER_COLORS.hint}
						fontFamily="sans-serif"
						fontSize={36}
						fontWeight="bold"
						textAnchor="middle"
					>
						{caption}
					</Text>
				</G>
			))}
		</Svg>
	);
});
