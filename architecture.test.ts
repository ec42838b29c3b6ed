import { execFileSync } from "node:child_process";

// ESLint loads its configuration with `import()`, which Jest does not allow.
const LINT = `
	const eslint = new (require("eslint").ESLint)({ ruleFilter: ({ ruleId }) => ruleId.includes("no-restricted") });
	const rulesBroken = async ([filePath, code]) => (await eslint.lintText(code, { filePath }))[0].messages.map(({ ruleId }) => ruleId);
	Promise.all(JSON.parse(process.argv[1]).map(rulesBroken)).then((rules) => console.log(JSON.stringify(rules)));`;

const BREACHES = [
	["engine/new.ts", 'import "react";', "no-restricted-imports"],
	["engine/new.ts", 'import "node:fs";', "no-restricted-imports"],
	["engine/new.ts", "Date.now();", "no-restricted-globals"],
	["engine/new.ts", 'import "@/formats/units";', "import/no-restricted-paths"],
	["store/new.ts", 'import "@react-native-async-storage/async-storage";', "no-restricted-imports"],
	["modules/home/new.ts", 'fetch("/package");', "no-restricted-globals"],
	["hooks/new.ts", 'import { AppState } from "react-native";', "no-restricted-imports"],
	["server/new.ts", 'import "@/testing/shared-data";', "import/no-restricted-paths"],
	["services/new.ts", "[].toSorted();", "no-restricted-properties"],
];

test("lint stops each breach of the architecture", () => {
	const broken = JSON.parse(
		execFileSync(process.execPath, ["-e", LINT, JSON.stringify(BREACHES)], { encoding: "utf8" }),
	);
	expect(broken).toEqual(BREACHES.map(([, , rule]) => expect.arrayContaining([rule])));
});
