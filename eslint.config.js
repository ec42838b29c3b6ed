const { readdirSync } = require("node:fs");

const { defineConfig } = require("eslint/config");
const expo = require("eslint-config-expo/flat");

const LEAVES = ["constants", "data", "i18n"];
const CORE = ["contract", "engine", "formats"];
const APP = ["services", "store", "hooks", "components", "modules", "app"];
const BACKEND = ["server", "sample", "cli"];
const TESTS = ["**/*.test.{ts,tsx}", "testing/**", "e2e/**", "tablet/**", "bench/screens/**"];

/** In a chain, each folder may import those before it. */
const chain = (folders, base) => folders.map((folder, index) => [folder, [...base, ...folders.slice(0, index)]]);

const MAY_IMPORT = [
	["contract", []],
	["engine", ["contract"]],
	["formats", ["contract"]],
	...LEAVES.map((leaf) => [leaf, []]),
	...chain(APP, [...CORE, ...LEAVES]),
	...chain(BACKEND, CORE),
];

const TEST_FOLDERS = ["bench", "e2e", "tablet", "testing"];

const layers = MAY_IMPORT.map(([folder, allowed]) => ({
	target: folder,
	from: [...MAY_IMPORT.map(([other]) => other), ...TEST_FOLDERS].filter(
		(other) => other !== folder && !allowed.includes(other),
	),
	message: `${folder}/ may import only: ${allowed.join(", ") || "itself"}.`,
}));

const modules = readdirSync(`${__dirname}/modules`).map((name) => ({
	target: `modules/${name}`,
	from: "modules",
	except: [name],
	message: "A module does not import another module.",
}));

const NOT_IN_HERMES = {
	message: "Hermes lacks it.",
	globals: ["crypto"],
	properties: [
		{ property: "toSorted" },
		{ object: "Object", property: "groupBy" },
		{ object: "Map", property: "groupBy" },
	],
};

/** Libraries are allowed by name, so that a new one which reaches the device cannot slip in. */
const HARMLESS_LIBRARIES = [
	"zod|zustand|date-fns|@date-fns/utc|papaparse|geomagnetism",
	"react|react-native|expo-(router|font|splash-screen|status-bar)|@expo/vector-icons|@expo-google-fonts/inter",
	"react-native-(gesture-handler|gifted-charts|markdown-display|pdf|safe-area-context|screens|svg|toast-message)",
	"@react-native-community/datetimepicker|@react-native-picker/picker|pdfjs-dist",
];
const allBut = (libraries) => `^(?!\\.|@/|(${libraries.join("|")})(/|$))`;

const DEVICE = {
	message: "Only services/ touches storage, the network or the device.",
	globals:
		"fetch XMLHttpRequest WebSocket localStorage sessionStorage indexedDB caches navigator window globalThis".split(
			" ",
		),
	imports: [
		{ regex: allBut(HARMLESS_LIBRARIES) },
		{
			regex: "^react-native$",
			importNames: ["Appearance", "AppState", "Linking", "NativeModules", "Share", "Vibration"],
		},
	],
};

const IMPURE = {
	message: "The engine has no React, Node, clock or I/O: the same input always gives the same answer.",
	globals: "Date performance process require Buffer console setTimeout setInterval".split(" "),
	properties: [{ object: "Math", property: "random" }],
	imports: [{ regex: allBut(["zod"]) }],
};

/** A later entry replaces a rule's whole list, so each names every ban that holds in its folders. */
function restrict(folders, bans, ignores = []) {
	const all = (kind, entry) =>
		bans.flatMap((ban) => (ban[kind] ?? []).map((each) => ({ ...entry(each), message: ban.message })));
	return {
		files: folders.map((folder) => `${folder}/**`),
		ignores: [...TESTS, ...ignores],
		rules: {
			"no-restricted-globals": ["error", ...all("globals", (name) => ({ name }))],
			"no-restricted-properties": ["error", ...all("properties", Object)],
			"no-restricted-imports": ["error", { patterns: all("imports", Object) }],
		},
	};
}

module.exports = defineConfig([
	{ ignores: ["dist", ".expo", ".data", "test-results", "playwright-report"] },
	expo,
	{
		rules: {
			"import/order": [
				"error",
				{
					groups: ["builtin", "external", "internal", "parent", ["sibling", "index"]],
					"newlines-between": "always",
					alphabetize: { order: "asc" },
				},
			],
			"max-lines": ["error", { max: 300, skipBlankLines: true }],
			// The compiler checks these, and much faster.
			"import/namespace": "off",
			"import/no-named-as-default": "off",
			"import/no-named-as-default-member": "off",
		},
		settings: { "import/internal-regex": "^@/", "import/resolver": { typescript: true } },
	},
	{
		files: ["**/*.{ts,tsx}"],
		ignores: TESTS,
		rules: {
			"@typescript-eslint/no-explicit-any": "error",
			"@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
			"import/no-restricted-paths": ["error", { zones: [...layers, ...modules] }],
		},
	},
	restrict([...CORE, ...LEAVES, ...APP], [NOT_IN_HERMES], ["**/*.web.{ts,tsx}"]),
	restrict(
		APP.filter((folder) => folder !== "services"),
		[NOT_IN_HERMES, DEVICE],
	),
	restrict(["contract", "formats", ...LEAVES], [NOT_IN_HERMES, DEVICE]),
	restrict(["engine"], [NOT_IN_HERMES, DEVICE, IMPURE]),
	{ files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
