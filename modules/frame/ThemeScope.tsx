import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { useColorScheme } from "react-native";

import { darkPalette, lightPalette } from "@/constants/palettes";
import { PaletteContext } from "@/hooks/usePalette";
import { setColorScheme } from "@/services/color-scheme";
import { usePreferences } from "@/store/usePreferences";

/** Gives the chosen theme to the app's own parts, the navigator and the system. */
export function ThemeScope({ children }: { children: ReactNode }) {
	const choice = usePreferences((preferences) => preferences.theme);
	useEffect(() => setColorScheme(choice), [choice]);
	const system = useColorScheme();
	const dark = (choice === "system" ? system : choice) === "dark";
	const palette = dark ? darkPalette : lightPalette;
	const stock = dark ? DarkTheme : DefaultTheme;
	return (
		<PaletteContext value={palette}>
			<ThemeProvider value={{ ...stock, colors: { ...stock.colors, background: palette.ground } }}>
				<StatusBar style={dark ? "light" : "dark"} />
				{children}
			</ThemeProvider>
		</PaletteContext>
	);
}
