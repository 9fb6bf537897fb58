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
