import { printAsync } from "expo-print";

import type { PrintHtml } from "./platform";

/** iOS rejects with this when the dialogue is closed without printing. */
const CANCELLED = "ERR_PRINT_INCOMPLETE";

/** In points. iOS lays the page out to these, where Android and browsers follow its `@page` rule. */
const MARGINS = { top: 28, right: 34, bottom: 28, left: 34 };

export const printHtml: PrintHtml = (html) =>
	printAsync({ html, margins: MARGINS }).catch((error: Error & { code?: string }) => {
		if (error.code !== CANCELLED) throw error;
	});
