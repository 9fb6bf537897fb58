/** A tone is a foreground `color` and the `tint` behind it. */
export const LIGHT_THEME = {
	isDark: false,
	colors: {
		background: "#F0EDE7",
		card: "#FFFFFF",
		surface: "#F7F4EF",
		raised: "#FFFFFF",
		track: "#E9E5DE",
		border: "#E2DDD6",
		inputBorder: "#8F867C",
		text: "#1B1916",
		muted: "#655B52",
		primary: "#1663F0",
		destructive: "#BF261C",
		onPrimary: "#FFFFFF",
		backdrop: "#02040A",
	},
	tones: {
		info: { color: "#1257D6", tint: "#E9F0FF" },
		success: { color: "#0A7050", tint: "#E5F3EE" },
		warning: { color: "#8F5600", tint: "#FBF0DC" },
		danger: { color: "#BF261C", tint: "#FDECEA" },
		neutral: { color: "#655B52", tint: "#F0EDE7" },
	},
	shadows: {
		card: "0 2px 8px rgba(27, 25, 22, 0.06)",
		toast: "0 8px 24px rgba(27, 25, 22, 0.22)",
		primary: "0 8px 18px rgba(22, 99, 240, 0.35)",
	},
};

export const DARK_THEME = {
	isDark: true,
	colors: {
		background: "#060B18",
		card: "#0D1424",
		surface: "#151E32",
		raised: "#263350",
		track: "#151E32",
		border: "#1E2940",
		inputBorder: "#5A6B8A",
		text: "#F4F7FB",
		muted: "#9AA8C0",
		primary: "#1663F0",
		destructive: "#BF261C",
		onPrimary: "#FFFFFF",
		backdrop: "#02040A",
	},
	tones: {
		info: { color: "#7AB2FF", tint: "#11264D" },
		success: { color: "#34D399", tint: "#0F2A2B" },
		warning: { color: "#F5B040", tint: "#2E2515" },
		danger: { color: "#F98A8A", tint: "#311A22" },
		neutral: { color: "#9AA8C0", tint: "#1E2940" },
	},
	shadows: {
		card: "0 2px 8px rgba(0, 0, 0, 0.2)",
		toast: "0 8px 24px rgba(0, 0, 0, 0.6)",
		primary: "0 8px 18px rgba(22, 99, 240, 0.35)",
	},
};

/** For controls over the camera or a photo, in both themes. */
export const OVERLAY_COLORS = {
	background: "#000000",
	scrim: "rgba(0, 0, 0, 0.6)",
	control: "rgba(255, 255, 255, 0.18)",
	text: "#FFFFFF",
	muted: "#C7CEDB",
	active: "#FFC400",
};
