import { Appearance } from "react-native";

/** Gives the chosen theme to what the system draws for the app, such as keyboards and pickers. */
export function setColorScheme(theme: "system" | "light" | "dark"): void {
	Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
}
