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

const layers = MAY_IMPORT.map(([folder, allowed]) => ({
	target: folder,
	from: MAY_IMPORT.map(([other]) => other).filter((other) => other !== folder && !allowed.includes(other)),
	message: `${folder}/ may import only: ${allowed.join(", ") || "itself"}.`,
}));

const modules = readdirSync(`${__dirname}/modules`).map((name) => ({
	target: `modules/${name}`,
	from: "modules",
	except: [name],
	message: "A module does not import another module.",
}));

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
	{
		files: [...CORE, ...LEAVES, ...APP].map((folder) => `${folder}/**`),
		ignores: [...TESTS, "**/*.web.{ts,tsx}"],
		rules: {
			"no-restricted-globals": ["error", { name: "crypto", message: "Hermes has none: use expo-crypto." }],
			"no-restricted-properties": [
				"error",
				{ property: "toSorted", message: "Hermes lacks it." },
				{ object: "Object", property: "groupBy", message: "Hermes lacks it." },
				{ object: "Map", property: "groupBy", message: "Hermes lacks it." },
			],
		},
	},
	{ files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
]);
