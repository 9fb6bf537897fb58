/** Scales `{width, height}` so that its long edge is at most `maxEdge`. It never enlarges. */
export function fitWithinEdge({ width, height }, maxEdge) {
	const scale = Math.min(1, maxEdge / Math.max(width, height));
	return {
		width: Math.max(1, Math.round(width * scale)),
		height: Math.max(1, Math.round(height * scale)),
	};
}
