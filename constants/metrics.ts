export const GAP = { hair: 2, tight: 4, close: 8, normal: 12, wide: 16, section: 24 } as const;

export const CORNER = { mark: 4, control: 12, card: 14, dialog: 20, pill: 999 } as const;

/** The least height and width of anything that can be tapped. */
export const TOUCH_TARGET = 44;

export const WIDTH = {
	/** Below this, a window is a phone. */
	tablet: 700,
	/** From this on, inputs stand beside results. */
	sideBySide: 1000,
	inputs: 384,
	/** Lists and forms are no wider, so that a line stays easy to follow. */
	page: 840,
	dialog: 480,
} as const;
