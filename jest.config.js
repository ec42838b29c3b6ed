const { transformIgnorePatterns } = require("jest-expo/jest-preset");

const under = (folders) => folders.map((folder) => `<rootDir>/${folder}/**/*.test.{ts,tsx}`);

const common = {
	moduleNameMapper: { "^@/(.*)$": "<rootDir>/$1" },
	modulePathIgnorePatterns: ["<rootDir>/dist"],
};

// These are published as untranspiled modules.
const UNTRANSPILED = ["gifted-charts-core"];

const tablet = (platform) => ({
	...common,
	displayName: platform,
	preset: `jest-expo/${platform}`,
	testMatch: under(["components", "hooks", "modules", "services", "store"]),
	setupFilesAfterEnv: ["<rootDir>/testing/tablet-setup.ts"],
	transform: {
		// With React Compiler on, as the app ships.
		"\\.[jt]sx?$": [
			"babel-jest",
			{ caller: { name: "metro", bundler: "jest", platform, supportsReactCompiler: true } },
		],
	},
	transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
		pattern.replace("(?!(", `(?!(${UNTRANSPILED.join("|")}|`),
	),
});

module.exports = {
	testTimeout: 60_000,
	projects: [
		{
			...common,
			displayName: "node",
			testEnvironment: "node",
			testMatch: under(["cli", "constants", "contract", "engine", "formats", "sample", "server"]).concat(
				"<rootDir>/*.test.ts",
			),
			setupFilesAfterEnv: ["<rootDir>/testing/seed-properties.ts"],
			transform: { "\\.[jt]s$": "<rootDir>/testing/esbuild-transform.js" },
		},
		tablet("ios"),
		tablet("android"),
	],
};
