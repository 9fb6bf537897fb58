import { G, Path } from "react-native-svg";
import { VEHICLE_VIEWS } from "./vehicleViews.js";

const REFLECTION = "scale(-1 1)";
const DETAIL_STROKE_RATIO = 0.6;

/** One view of the vehicle, for use inside an Svg. `fills` has `body`, `glass` and `trim`. */
export function VehicleShape({ view, color, fills, strokeWidth, transform }) {
	const { layers, isFlipped } = VEHICLE_VIEWS[view];
	return (
		<G transform={transform} stroke={color} strokeLinecap="round" strokeLinejoin="round">
			<G transform={isFlipped ? REFLECTION : undefined}>
				{layers.map(([material, path, isMirrored]) => {
					const pathProps = {
						d: path,
						fill: fills[material] ?? "none",
						strokeWidth: material === "body" ? strokeWidth : strokeWidth * DETAIL_STROKE_RATIO,
					};
					return (
						<G key={path}>
							<Path {...pathProps} />
							{isMirrored && <Path {...pathProps} transform={REFLECTION} />}
						</G>
					);
				})}
			</G>
		</G>
	);
}
