/** Drawings are stored and printed, so their colours are the same in both themes. */
export const INK_COLORS = {
	red: "#F5281B",
	yellow: "#FFD60A",
	green: "#12A150",
	blue: "#1663F0",
	black: "#111827",
	white: "#FFFFFF",
};

export const PAPER_COLORS = {
	background: "#FFFFFF",
	signatureInk: "#14286B",
	rule: "#C4CAD4",
	hint: "#5B6575",
	outline: "#4B5565",
	glass: "#E4ECF5",
	trim: "#D3D8E0",
	eraserTrail: "rgba(140, 150, 168, 0.45)",
};

/** The camera, the viewer and the labels over photos are dark in both themes. */
export const PHOTO_COLORS = {
	background: "#000000",
	text: "#FFFFFF",
	mutedText: "#B8C0CC",
	control: "#23272F",
	scrim: "rgba(0, 0, 0, 0.62)",
	guide: "rgba(255, 255, 255, 0.75)",
	highlight: "#FFD60A",
	success: "#34D399",
	danger: "#FF9B9B",
};
