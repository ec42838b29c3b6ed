import { darkPalette, lightPalette } from "./palettes";

function luminance(colour) {
	const [red, green, blue] = colour
		.match(/\w\w/g)
		.map((pair) => parseInt(pair, 16) / 255)
		.map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(one, other) {
	const [dark, light] = [one, other].map(luminance).sort((a, b) => a - b);
	return (light + 0.05) / (dark + 0.05);
}

const INKS = ["text", "muted", "accent", "good", "caution", "danger", "landing", "zeroFuel", "landingWeight"];
const GROUNDS = ["ground", "bar", "card", "field", "accentSoft", "goodSoft", "cautionSoft", "dangerSoft"];

test.each(Object.entries({ light: lightPalette, dark: darkPalette }))("%s text meets WCAG AA", (_, palette) => {
	const pairs = [
		...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground])),
		["onAccent", "accent"],
		["onAccent", "danger"],
	];
	expect(pairs.filter(([ink, ground]) => contrast(palette[ink], palette[ground]) < 4.5)).toEqual([]);
	expect(contrast(palette.fieldLine, palette.card)).toBeGreaterThan(3);
});
