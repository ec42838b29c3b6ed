import { Platform } from "react-native";

export const MONOSPACE = Platform.select({ ios: "Menlo", default: "monospace" });
