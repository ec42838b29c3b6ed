import { Platform } from "react-native";
import { config } from "zod";

// zod compiles its parsers with `new Function`, which the web page's security policy forbids.
config({ jitless: Platform.OS === "web" });
