import { printAsync } from "expo-print";

import type { PrintHtml } from "./platform";

/** iOS rejects with this when the dialogue is closed without printing. */
const CANCELLED = "ERR_PRINT_INCOMPLETE";

export const printHtml: PrintHtml = (html) =>
	printAsync({ html }).catch((error: Error & { code?: string }) => {
		if (error.code !== CANCELLED) throw error;
	});
