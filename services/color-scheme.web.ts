import type * as Tablet from "./color-scheme";

/** A browser draws the scroll bars, the pickers' lists and the calendar. */
export const setColorScheme: typeof Tablet.setColorScheme = (theme) => {
	document.documentElement.style.colorScheme = theme === "system" ? "" : theme;
};
