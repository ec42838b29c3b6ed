import type { FileSource } from "@/services/platform";

import type { FailureReason } from "../ViewerFailure";

/** At 1, a page fits across the window. */
export const ZOOMS = { least: 0.5, most: 3, step: 0.5 };

/** What `PdfPages.tsx` and its web twin both take. */
export interface PdfPagesProps {
	source: FileSource;
	/** Where the controls last asked to go. Each request is a new object. */
	target: { page: number; zoom: number };
	onLoad: (pageCount: number) => void;
	/** The page in view, counted from 1. */
	onPage: (page: number) => void;
	onFailure: (reason: FailureReason) => void;
}
