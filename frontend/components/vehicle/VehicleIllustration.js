import Svg from "react-native-svg";
import { fitImage } from "../../domain/drawing/viewport.js";
import { VehicleShape } from "./VehicleShape.js";
import { VEHICLE_VIEWS } from "./vehicleViews.js";

/** A line drawing of one side of a vehicle, as large as fits `width` by `height` points. */
export function VehicleIllustration({ side, width, height, color, fills, lineWidth = 1.5 }) {
	const view = VEHICLE_VIEWS[side];
	const { scale } = fitImage(view, { width, height });
	return (
		<Svg
			width={width}
			height={height}
			viewBox={`${-view.width / 2} ${-view.height / 2} ${view.width} ${view.height}`}
		>
			<VehicleShape view={side} color={color} fills={fills} strokeWidth={lineWidth / scale} />
		</Svg>
	);
}
