import { VEHICLE_VIEWS } from "../../../../frontend/components/vehicle/vehicleViews.js";
import { createVerticalGradient, fillEllipse, fillPath, fillText, strokePath } from "./paint.js";

const PAINT = ["#6E9BD6", "#2F62AC", "#4D80C8", "#234E92", "#2A589E", "#122B55"];
const GLASS = ["#9DB4C6", "#33444F", "#161F27"];

function drawLayers(context, layers) {
	const fills = {
		body: createVerticalGradient(context, -75, 58, PAINT),
		glass: createVerticalGradient(context, -70, -20, GLASS),
		trim: "#17191C",
	};
	for (const [material, path, isMirrored] of layers) {
		for (const direction of isMirrored ? [1, -1] : [1]) {
			context.save();
			context.scale(direction, 1);
			if (fills[material]) {
				fillPath(context, path, fills[material]);
			}
			strokePath(context, path, "rgba(8, 16, 32, 0.65)", 0.6);
			context.restore();
		}
	}
}

function drawWheel(context, x) {
	fillPath(context, `M${x - 38} 54A39.5 39.5 0 1 1 ${x + 38} 54Z`, "#08090B");
	fillEllipse(context, [x, 42, 33], "#1F2124");
	fillEllipse(context, [x, 42, 24], "#C4C9CF");
	fillEllipse(context, [x, 42, 22], "#24272B");
	for (let spokeIndex = 0; spokeIndex < 10; spokeIndex++) {
		const angle = Math.floor(spokeIndex / 2) * 0.4 * Math.PI + (spokeIndex % 2) * 0.36;
		const spoke = `M${x} 42l${22 * Math.cos(angle)} ${22 * Math.sin(angle)}`;
		strokePath(context, spoke, "#CDD2D8", 2.8);
	}
	fillEllipse(context, [x, 42, 4], "#6A7078");
}

function drawPlate(context, top, color) {
	fillPath(context, `M-26 ${top}h52v13h-52Z`, color);
	context.textAlign = "center";
	fillText(context, "KX21 RPL", [0, top + 10], "bold 10px", "#15161A");
}

function drawLampPair(context, path, style) {
	context.save();
	fillPath(context, path, style);
	context.scale(-1, 1);
	fillPath(context, path, style);
	context.restore();
}

/** The outline drawing has three materials; lamps, plates and wheels get their own colours here. */
function drawFittings(context, viewName) {
	const headlamp = createVerticalGradient(context, -8, 14, ["#F7FAFC", "#9FB0BF"]);
	const tailLamp = createVerticalGradient(context, -18, 0, ["#E5493D", "#8C1512"]);
	if (viewName === "front") {
		drawLampPair(context, "M48 5C58 1 72-3 82-5C85 0 85 6 83 10C72 13 60 13 52 12Z", headlamp);
		drawLampPair(context, "M69 4a4 4 0 1 0 8 0a4 4 0 1 0-8 0Z", "#55626F");
		drawPlate(context, 25, "#F2F2EE");
	} else if (viewName === "rear") {
		drawLampPair(context, "M42-12L78-17C83-12 86-8 87-3L62-2C53-3 46-7 42-12Z", tailLamp);
		drawPlate(context, 0, "#F2CB36");
	} else {
		fillPath(context, "M-211 5C-201-1-182-6-166-8C-169 0-179 7-192 9L-214 11Z", headlamp);
		fillPath(context, "M205-17L174-16C176-9 183-5 192-4L212-3Z", tailLamp);
		strokePath(context, "M-150-4C-60-14 90-16 170-12", "rgba(255, 255, 255, 0.22)", 1.4);
		drawWheel(context, -134);
		drawWheel(context, 133);
	}
}

export function drawVehicle(context, viewName) {
	const { layers, width, isFlipped } = VEHICLE_VIEWS[viewName];
	context.save();
	context.scale(isFlipped ? -1 : 1, 1);
	for (let step = 0; step < 10; step++) {
		fillEllipse(context, [0, 70, width / 2 + 10 - step * 3, 18 - step], "rgba(0, 0, 0, 0.13)");
	}
	drawLayers(context, layers);
	drawFittings(context, viewName);
	context.restore();
}

/** A dent and scrapes on the left front wing. */
export function drawDamage(context) {
	for (let step = 0; step < 7; step++) {
		fillEllipse(context, [-190, 21, 19 - step * 2, 9 - step], "rgba(6, 14, 34, 0.1)");
	}
	const scrapes = "M-211 17l14 2l9-1l14 3M-207 22l17 1l13 3M-201 27l11-1l10 3M-197 15l16 1";
	strokePath(context, scrapes, "rgba(226, 232, 238, 0.85)", 0.7);
	strokePath(context, "M-192 10l3 6l-4 5l5 6l-2 6", "#0A1226", 0.6);
}
