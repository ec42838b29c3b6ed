import { createContext, use } from "react";
import { StyleSheet } from "react-native";

import { darkPalette, lightPalette, type Palette } from "@/constants/palettes";

export const PaletteContext = createContext(lightPalette);

export const usePalette = () => use(PaletteContext);

/** Makes a hook that gives a style sheet in the current theme. Each theme's sheet is built once. */
export function paletteStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(build: (palette: Palette) => Sheet) {
	const light = StyleSheet.create(build(lightPalette));
	const dark = StyleSheet.create(build(darkPalette));
	return function useStyles() {
		return usePalette() === darkPalette ? dark : light;
	};
}
