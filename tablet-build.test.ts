import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

const ask = (program, ...command) =>
	JSON.parse(
		execFileSync(process.execPath, [require.resolve(program), ...command, "--json"], {
			env: { ...process.env, EXPO_OFFLINE: "1" },
			encoding: "utf8",
		}),
	);

const autolinking = (command, platform) => ask("expo/bin/autolinking", command, "--platform", platform);

const linkedLibraries = (platform) => [
	...Object.keys(autolinking("react-native-config", platform).dependencies),
	...autolinking("resolve", platform === "ios" ? "apple" : platform).modules.map(({ packageName }) => packageName),
];

function permissionsOf(library) {
	const manifest = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
	const text = existsSync(manifest) ? readFileSync(manifest, "utf8") : "";
	return [...text.matchAll(/<uses-permission[^>]+android:name="([^"]+)"/g)].map(([, name]) => name);
}

/** What `expo prebuild` would write, worked out in memory. */
const config = ask("expo/bin/cli", "config", "--type", "introspect");
const { infoPlist } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;
const linked = { ios: linkedLibraries("ios"), android: linkedLibraries("android") };

it.each(["ios", "android"])("links the native libraries on %s, although they are devDependencies", (platform) => {
	const needed = ["react-native-pdf", "react-native-blob-util", "expo-secure-store", "expo-file-system", "expo-print"];
	expect(linked[platform]).toEqual(expect.arrayContaining(needed));
});

it("asks on Android for the network and for vibration, and nothing else", () => {
	const own = manifest["uses-permission"].map(({ $ }) => $);
	const removed = own.filter((entry) => entry["tools:node"] === "remove").map((entry) => entry["android:name"]);
	const asked = new Set([...own.map((entry) => entry["android:name"]), ...linked.android.flatMap(permissionsOf)]);
	expect([...asked].filter((name) => !removed.includes(name)).sort()).toEqual(
		["ACCESS_NETWORK_STATE", "INTERNET", "VIBRATE"].map((name) => `android.permission.${name}`),
	);
});

it("asks on iOS for no permission", () => {
	expect(Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"))).toEqual([]);
});

it("keeps the app's data out of Android's backups", () => {
	expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

it("runs on a tablet in either orientation", () => {
	expect(config.ios.supportsTablet).toBe(true);
	expect(infoPlist["UISupportedInterfaceOrientations~ipad"]).toHaveLength(4);
	expect(manifest.application[0].activity[0].$["android:screenOrientation"]).toBe("unspecified");
});
