import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

/** Reference cases and real data live beside the checkout, and are no part of it. */
export const sharedPath = (...parts) => path.join(__dirname, "..", "..", "shared", ...parts);

export const hasSharedData = existsSync(sharedPath("cases"));

export const NO_SHARED_DATA = "skipped: no ../shared folder beside this checkout";

export const readSharedJson = (file) => JSON.parse(readFileSync(sharedPath(file), "utf8"));

/** Jest's `describe` for tests that read the shared folder. The body runs only where it exists. */
export function describeShared(title, body) {
	if (hasSharedData) describe(title, body);
	else test.skip(`${title} (${NO_SHARED_DATA})`, () => {});
}
