export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADIUS = { badge: 10, tile: 12, input: 14, button: 16, card: 20, sheet: 28 };

export const SIZES = { touchTarget: 48, input: 52, button: 56 };

export const TYPOGRAPHY = {
	display: { fontSize: 26, lineHeight: 32, fontWeight: "800", letterSpacing: -0.4 },
	title: { fontSize: 21, lineHeight: 27, fontWeight: "700" },
	header: { fontSize: 18, lineHeight: 23, fontWeight: "700" },
	heading: { fontSize: 17, lineHeight: 22, fontWeight: "700" },
	bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
	body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
	label: { fontSize: 14, lineHeight: 19, fontWeight: "600" },
	secondary: { fontSize: 14, lineHeight: 19, fontWeight: "400" },
	caption: { fontSize: 13, lineHeight: 17, fontWeight: "700" },
	section: {
		fontSize: 12,
		lineHeight: 16,
		fontWeight: "700",
		letterSpacing: 0.8,
		textTransform: "uppercase",
	},
};

/**
 * Text follows the system size up to the 200% of WCAG 1.4.4, which is also Android's maximum. At
 * the 357% of iOS, a screen's header and pinned footer would leave no room for its body.
 */
export const MAX_FONT_SCALE = 2;

/** Text in a row of fixed controls stops growing here. */
export const COMPACT_FONT_SCALE = 1.3;

export const TONE_ICONS = {
	info: "information-circle",
	success: "checkmark-circle",
	warning: "warning",
	danger: "alert-circle",
	neutral: "information-circle",
};
