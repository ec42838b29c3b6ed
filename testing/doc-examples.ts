import { readFileSync } from "node:fs";
import path from "node:path";

/** The code block of a page under docs/ whose opening fence carries `label`, such as "csv mel". */
export function docExample(page, label) {
	const markdown = readFileSync(path.join(__dirname, "..", "docs", page), "utf8");
	return markdown.split(`\`\`\`${label}\n`)[1].split("```")[0];
}
