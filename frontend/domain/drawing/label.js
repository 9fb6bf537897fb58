import { normalizeLine } from "../input.js";

export const MAX_LABEL_LENGTH = 40;

/** The halo's stroke width, per unit of font size. */
export const HALO_RATIO = 0.2;

// SVG text cannot be measured before it is drawn. These ratios to the font size are on the wide
// side for a bold system font.
const UPPER_CASE_WIDTH_RATIO = 0.74;
const LOWER_CASE_WIDTH_RATIO = 0.56;
const WIDE_CHARACTER_WIDTH_RATIO = 1;
const ASCENT_RATIO = 0.85;
const DESCENT_RATIO = 0.3;
const MARGIN_RATIO = 0.02;

function getCharacterWidthRatio(character) {
	if (/[mwMW@%]/.test(character) || character.codePointAt(0) >= 0x2e80) {
		return WIDE_CHARACTER_WIDTH_RATIO;
	}
	return character === character.toLowerCase() ? LOWER_CASE_WIDTH_RATIO : UPPER_CASE_WIDTH_RATIO;
}

function getTextWidthRatio(text) {
	return [...text].reduce((sum, character) => sum + getCharacterWidthRatio(character), 0);
}

function clamp(value, min, max) {
	return Math.round(Math.min(Math.max(value, min), max));
}

/** Returns a text shape centred on `point`, moved and reduced as needed to stay inside the image. */
export function createLabel({ text, point, brush, imageSize }) {
	const cleanText = normalizeLine(text);
	const margin = imageSize.width * MARGIN_RATIO;
	const widthRatio = getTextWidthRatio(cleanText);
	const size = Math.floor(Math.min(brush.size, (imageSize.width - 2 * margin) / widthRatio));
	const width = size * widthRatio;
	return {
		tool: "text",
		color: brush.color,
		size,
		text: cleanText,
		x: clamp(point.x - width / 2, margin, imageSize.width - margin - width),
		y: clamp(
			point.y + size * DESCENT_RATIO,
			margin + size * ASCENT_RATIO,
			imageSize.height - margin - size * DESCENT_RATIO,
		),
	};
}

export function getLabelBounds({ text, x, y, size }) {
	return {
		left: x,
		top: y - size * ASCENT_RATIO,
		right: x + size * getTextWidthRatio(text),
		bottom: y + size * DESCENT_RATIO,
	};
}

/** Whether text in the `#RRGGBB` colour needs a dark halo rather than a white one. */
export function isLightColor(color) {
	const [red, green, blue] = [1, 3, 5].map((index) => parseInt(color.slice(index, index + 2), 16));
	return 0.299 * red + 0.587 * green + 0.114 * blue > 160;
}
