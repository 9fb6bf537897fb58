import { HALO_RATIO, isLightColor } from "../domain/drawing/label.js";
import { MEDIA_CATEGORY_LABELS } from "../domain/labels.js";
import { joinDetails } from "../utils/text.js";
import { html } from "./html.js";
import { formatInstant, renderLine } from "./layout.js";

const FIGURE_GAP_PX = 10;
const MIN_ASPECT_RATIO = 0.55;
const MAX_ASPECT_RATIO = 2.5;
// A row's aspect ratio is the sum of its figures': two landscape photos, or three portrait ones.
const MIN_ROW_ASPECT_RATIO = 2.25;
const MAX_ROW_ASPECT_RATIO = 3.05;

function renderAnnotation({ tool, color, size, path, text, x, y }) {
	if (tool !== "text") {
		return html`<path d="${path}" stroke="${color}" stroke-width="${size}" fill="none" />`;
	}
	const haloColor = isLightColor(color) ? "#1B1916" : "#FFFFFF";
	// prettier-ignore
	return html`<text x="${x}" y="${y}" font-size="${size}" font-weight="700" fill="${color}" stroke="${haloColor}" stroke-width="${size * HALO_RATIO}" paint-order="stroke">${text}</text>`;
}

/** The inner `svg` clips the shapes to the photo, as the editor does. */
function renderOverlay({ width, height, annotations }) {
	return html`<svg viewBox="0 0 ${width} ${height}">
		<svg width="${width}" height="${height}" stroke-linecap="round" stroke-linejoin="round">
			${annotations.map(renderAnnotation)}
		</svg>
	</svg>`;
}

/** Sketches and signatures get no overlay, because their PNG already holds the strokes. */
export function renderFrame(media, images, aspectRatio) {
	const image = images[media.id];
	const hasOverlay = media.kind === "photo" && media.annotations.length > 0;
	const content = image
		? html`<img src="${image}" alt="${MEDIA_CATEGORY_LABELS[media.category]}" />${
					hasOverlay && renderOverlay(media)
				}`
		: renderLine("Picture not on the phone that issued this document", "absent muted");
	return html`<div
		class="frame ${media.kind === "sketch" && "drawing"}"
		style="padding-top: ${(100 / aspectRatio).toFixed(3)}%"
	>
		${content}
	</div>`;
}

function getAspectRatio({ width, height }) {
	return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, width / height));
}

function sumAspectRatios(mediaItems) {
	return mediaItems.reduce((sum, media) => sum + getAspectRatio(media), 0);
}

function groupIntoRows(mediaItems) {
	const rows = [];
	for (const media of mediaItems) {
		const row = rows.at(-1);
		if (row && sumAspectRatios([...row, media]) <= MAX_ROW_ASPECT_RATIO) {
			row.push(media);
		} else {
			rows.push([media]);
		}
	}
	return rows;
}

function renderFigureRow(row, images) {
	const rowAspectRatio = Math.max(MIN_ROW_ASPECT_RATIO, sumAspectRatios(row));
	// The extra pixel absorbs rounding, which would otherwise wrap the last figure.
	const reservedWidth = (row.length - 1) * FIGURE_GAP_PX + 1;
	const figures = row.map((media, index) => {
		const aspectRatio = getAspectRatio(media);
		const width = `calc((100% - ${reservedWidth}px) * ${(aspectRatio / rowAspectRatio).toFixed(4)})`;
		return html`<figure style="width: ${width}; margin-left: ${index > 0 ? FIGURE_GAP_PX : 0}px">
			${renderFrame(media, images, aspectRatio)}
			<figcaption>
				${renderLine(
					joinDetails(MEDIA_CATEGORY_LABELS[media.category], media.isLate && "Received late"),
					"strong",
				)}
				${renderLine(formatInstant(media.createdAt), "muted")}
			</figcaption>
		</figure>`;
	});
	return html`<div class="keep block figures">${figures}</div>`;
}

/** Returns one block per row. Widths follow the aspect ratios, so nothing is cropped or padded. */
export function renderFigureRows(mediaItems, images) {
	return groupIntoRows(mediaItems).map((row) => renderFigureRow(row, images));
}
