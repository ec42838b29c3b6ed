/** One family for each weight, since Android picks no weight within a bundled family. */
export const FONT = {
	regular: "Inter_400Regular",
	semibold: "Inter_600SemiBold",
	heavy: "Inter_800ExtraBold",
} as const;

export const LETTERING = {
	eyebrow: { fontFamily: FONT.heavy, fontSize: 11, lineHeight: 16, letterSpacing: 0.8, textTransform: "uppercase" },
	small: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
	smallStrong: { fontFamily: FONT.semibold, fontSize: 13, lineHeight: 18 },
	body: { fontFamily: FONT.regular, fontSize: 15, lineHeight: 21 },
	strong: { fontFamily: FONT.semibold, fontSize: 15, lineHeight: 21 },
	heading: { fontFamily: FONT.semibold, fontSize: 17, lineHeight: 23 },
	title: { fontFamily: FONT.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
	figure: { fontFamily: FONT.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
	hero: { fontFamily: FONT.heavy, fontSize: 40, lineHeight: 46, letterSpacing: -1 },
} as const;

export type Lettering = keyof typeof LETTERING;
