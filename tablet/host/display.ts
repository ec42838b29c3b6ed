export type Platform = "ios" | "android";

export type Display = { width: number; height: number; fontScale: number; scheme: "light" | "dark" };

/** The largest text that iPadOS offers short of its accessibility sizes. */
const LARGE_TEXT = 1.35;

export const DISPLAYS = {
	landscape: { width: 1180, height: 820, fontScale: 1, scheme: "light" },
	portrait: { width: 820, height: 1180, fontScale: 1, scheme: "light" },
	"landscape-large": { width: 1180, height: 820, fontScale: LARGE_TEXT, scheme: "dark" },
	"portrait-large": { width: 820, height: 1180, fontScale: LARGE_TEXT, scheme: "dark" },
} satisfies Record<string, Display>;

export const PIXELS_PER_POINT = 2;

/** The status bar, and the home indicator or Android's row of three buttons. */
export const INSETS = {
	ios: { top: 24, right: 0, bottom: 20, left: 0 },
	android: { top: 24, right: 0, bottom: 48, left: 0 },
};
