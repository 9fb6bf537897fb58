import { DARK_THEME, LIGHT_THEME } from "./colors.js";

function getLuminance(hexColor) {
	const [red, green, blue] = hexColor.match(/\w\w/g).map((digits) => {
		const channel = parseInt(digits, 16) / 255;
		return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
	});
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(foreground, background) {
	const luminances = [getLuminance(foreground), getLuminance(background)];
	return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
	["light", LIGHT_THEME],
	["dark", DARK_THEME],
])("%s theme", (_name, { colors, tones }) => {
	const backgrounds = [colors.background, colors.card, colors.surface];
	const textPairs = [
		...[...backgrounds, colors.raised, colors.track].flatMap((background) => [
			[colors.text, background],
			[colors.muted, background],
		]),
		...Object.values(tones).flatMap(({ color, tint }) => [
			[colors.text, tint],
			...[tint, ...backgrounds].map((background) => [color, background]),
		]),
		[colors.onPrimary, colors.primary],
		[colors.onPrimary, colors.destructive],
	];

	test.each(textPairs)("keeps text %s on %s above 5:1", (foreground, background) => {
		expect(getContrastRatio(foreground, background)).toBeGreaterThan(5);
	});

	test.each(backgrounds)("keeps an input border on %s above 3:1", (background) => {
		expect(getContrastRatio(colors.inputBorder, background)).toBeGreaterThan(3);
	});
});
