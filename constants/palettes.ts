export const lightPalette = {
	ground: "#ffffff",
	bar: "#ffffff",
	card: "#f3f7fb",
	field: "#ffffff",
	line: "#d5e0e8",
	/** The edge of something that can be typed in: at least 3:1 against its surroundings. */
	fieldLine: "#7f8f9c",
	track: "#d8e2ea",
	scrim: "rgba(9, 16, 23, 0.55)",

	text: "#11181c",
	muted: "#56636e",
	accent: "#1268b3",
	accentSoft: "#e2f0fd",
	onAccent: "#ffffff",

	good: "#1a7338",
	goodSoft: "#e5f5e9",
	caution: "#8a5600",
	cautionSoft: "#fff4dc",
	danger: "#bf2020",
	dangerSoft: "#fdecec",

	landing: "#b34d00",
	landingLine: "#e06c00",
	zeroFuel: "#7440b8",
	landingWeight: "#00707a",
	taxiway: "#e9dc9c",
	runway: "#8796a3",
	otherRunway: "#c3ced7",
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
	ground: "#091017",
	bar: "#0d1720",
	card: "#101b25",
	field: "#16232e",
	line: "#263746",
	fieldLine: "#5c7183",
	track: "#2a3b4b",
	scrim: "rgba(0, 0, 0, 0.7)",

	text: "#f3f7fa",
	muted: "#9cabb9",
	accent: "#7cc7ff",
	accentSoft: "#10283c",
	onAccent: "#06121c",

	good: "#62cf88",
	goodSoft: "#12291e",
	caution: "#ffcc66",
	cautionSoft: "#2b2413",
	danger: "#ff8585",
	dangerSoft: "#33181b",

	landing: "#ffa14d",
	landingLine: "#ffa14d",
	zeroFuel: "#c9a7ff",
	landingWeight: "#5fd4d9",
	taxiway: "#77734d",
	runway: "#4b5c6b",
	otherRunway: "#2e3d4a",
};

/** The colours that text and icons may take. Red means "not allowed" and amber "check this". */
export type Tone =
	"text" | "muted" | "accent" | "onAccent" | "good" | "caution" | "danger" | "landing" | "zeroFuel" | "landingWeight";

/** The tones that have a soft ground of their own. */
export type Signal = "accent" | "good" | "caution" | "danger";
