import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { rootCertificates } from "node:tls";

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
	const needed = [
		"react-native-pdf",
		"react-native-blob-util",
		"expo-secure-store",
		"expo-file-system",
		"expo-print",
		"expo-keep-awake",
	];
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

it("trusts only the system's certificate authorities unless it is told of another", () => {
	expect(manifest.application[0].$).not.toHaveProperty("android:networkSecurityConfig");
});

describe("the generated projects", () => {
	const [authority] = rootCertificates;
	const copy = mkdtempSync(path.join(tmpdir(), "efb-prebuild-"));
	const generated = (file) => readFileSync(path.join(copy, file), "utf8");

	function prebuild(authorityFile, ...options) {
		writeFileSync(path.join(copy, "authority.pem"), authorityFile);
		execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "prebuild", "--no-install", ...options], {
			cwd: copy,
			env: { ...process.env, EXPO_OFFLINE: "1", SERVER_CA_FILE: "authority.pem" },
			stdio: "pipe",
		});
	}

	beforeAll(() => {
		for (const name of ["app.json", "assets", "package.json", "plugins"]) {
			cpSync(name, path.join(copy, name), { recursive: true });
		}
		symlinkSync(path.resolve("node_modules"), path.join(copy, "node_modules"), "junction");
		prebuild(`${authority}\nA private key may follow.\n`);
	}, 180_000);
	afterAll(() => rmSync(copy, { recursive: true }));

	it("adopt the scene life cycle, without which an iPad ends an app built with Xcode 27 at launch", () => {
		expect(generated("ios/FlightCrewPerformance/Info.plist")).toContain("EXExpoAppSceneDelegate");
		const delegate = generated("ios/FlightCrewPerformance/AppDelegate.swift");
		expect(delegate).toContain("ExpoReactNativeFactoryProvider");
		expect(delegate).not.toContain("UIWindow(frame:");
	});

	it("trust the operator's one authority on Android, never the user's, and allow plain HTTP only in development", () => {
		const rules = (variant) => generated(`android/app/src/${variant}/res/xml/network_security_config.xml`);
		expect(generated("android/app/src/main/AndroidManifest.xml")).toContain('"@xml/network_security_config"');
		expect(rules("main").match(/(?<=certificates src=")[^"]+/g)).toEqual(["system", "@raw/server_authority"]);
		expect(generated("android/app/src/main/res/raw/server_authority.pem").replace(/\s/g, "")).toBe(
			authority.replace(/\s/g, ""),
		);
		expect(rules("main")).toContain('cleartextTrafficPermitted="false"');
		expect(rules("debug")).toContain('cleartextTrafficPermitted="true"');
	});

	it("are not made with an authority file that holds no certificate", () => {
		expect(() => prebuild("Not a certificate", "--platform=android")).toThrow("SERVER_CA_FILE must name a certificate");
	});
});
