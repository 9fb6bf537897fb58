/** Spreads `colors` evenly from `top` to `bottom`. */
export function createVerticalGradient(context, top, bottom, colors) {
	const gradient = context.createLinearGradient(0, top, 0, bottom);
	colors.forEach((color, index) => gradient.addColorStop(index / (colors.length - 1), color));
	return gradient;
}

export function fillPath(context, path, style) {
	context.fillStyle = style;
	context.fill(new Path2D(path));
}

export function strokePath(context, path, style, lineWidth) {
	Object.assign(context, { strokeStyle: style, lineWidth, lineCap: "round", lineJoin: "round" });
	context.stroke(new Path2D(path));
}

export function fillEllipse(context, [x, y, radiusX, radiusY = radiusX], style) {
	context.fillStyle = style;
	context.beginPath();
	context.ellipse(x, y, radiusX, radiusY, 0, 0, 2 * Math.PI);
	context.fill();
}

export function fillText(context, text, [x, y], font, style) {
	Object.assign(context, { font: `${font} Roboto, sans-serif`, fillStyle: style });
	context.fillText(text, x, y);
}
