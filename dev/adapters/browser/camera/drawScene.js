import { createSeededRandom } from "../seededRandom.js";
import { drawPaperForm } from "./drawPaperForm.js";
import { drawRoadside } from "./drawRoadside.js";
import { drawDamage, drawVehicle } from "./drawVehicle.js";

/** Scenes are drawn in a 600 × 800 space. */
const SCENE_WIDTH = 600;
const GRAIN_TILE_SIZE = 128;

const FRAMINGS = {
	front: { view: "front", x: 300, y: 420, scale: 2.15 },
	rear: { view: "rear", x: 300, y: 420, scale: 2.15 },
	left: { view: "left", x: 300, y: 420, scale: 1.2 },
	right: { view: "right", x: 300, y: 420, scale: 1.2 },
	damage: { view: "left", x: 730, y: 400, scale: 3.1 },
	dropOff: { view: "right", x: 300, y: 440, scale: 0.95 },
	other: { view: "right", x: 560, y: 410, scale: 2.2 },
};

/** Sensor noise makes the JPEG as large as a real photo's. */
function drawGrain(context) {
	const random = createSeededRandom(7);
	const tile = new OffscreenCanvas(GRAIN_TILE_SIZE, GRAIN_TILE_SIZE);
	const pixels = new ImageData(GRAIN_TILE_SIZE, GRAIN_TILE_SIZE);
	for (let offset = 0; offset < pixels.data.length; offset += 4) {
		pixels.data.fill(random(0, 255), offset, offset + 3);
		pixels.data[offset + 3] = 16;
	}
	tile.getContext("2d").putImageData(pixels, 0, 0);
	context.setTransform(2, 0, 0, 2, 0, 0);
	context.imageSmoothingEnabled = false;
	context.fillStyle = context.createPattern(tile, "repeat");
	context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}

/** Fills a 3:4 canvas with the scene for `subject`, a media category. */
export function drawScene(canvas, subject) {
	const context = canvas.getContext("2d", { willReadFrequently: true });
	context.reset();
	context.scale(canvas.width / SCENE_WIDTH, canvas.width / SCENE_WIDTH);

	if (subject === "paperForm") {
		drawPaperForm(context);
	} else {
		const { view, x, y, scale } = FRAMINGS[subject] ?? FRAMINGS.other;
		drawRoadside(context, createSeededRandom(11 + Object.keys(FRAMINGS).indexOf(subject) * 977));
		context.translate(x, y);
		context.scale(scale, scale);
		drawVehicle(context, view);
		if (view === "left") {
			drawDamage(context);
		}
	}
	drawGrain(context);
}
