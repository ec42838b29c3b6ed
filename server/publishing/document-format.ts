import { createReadStream } from "node:fs";
import path from "node:path";
import { buffer } from "node:stream/consumers";

import type { StagedFile } from "../storage/file-store";

import { unfit } from "./upload";

/** PDF readers look this far from each end for the marks of a whole file. */
const PDF_MARK_BYTES = 1024;

const TEXT_EXTENSIONS = ["", ".md", ".markdown", ".txt"];

/** Tells a PDF from Markdown by its content, and refuses what is neither: a crew would find out in the air. */
export async function readDocumentFormat(file: StagedFile, name = ""): Promise<"pdf" | "md"> {
	const read = (start: number) => buffer(createReadStream(file.path, { start, end: start + PDF_MARK_BYTES - 1 }));
	const extension = path.extname(name).toLowerCase();

	const headerAt = (await read(0)).indexOf("%PDF-");
	if (headerAt === 0 || (headerAt > 0 && extension === ".pdf")) {
		const tail = await read(Math.max(0, file.size - PDF_MARK_BYTES));
		if (!tail.includes("%%EOF")) throw unfit(["The PDF is cut short. Export or copy it again"]);
		return "pdf";
	}
	if (extension === ".pdf") throw unfit([`${name} is not a PDF, despite its name`]);
	if (TEXT_EXTENSIONS.includes(extension) && (await isText(file))) return "md";
	throw unfit(["A document must be a PDF, or Markdown saved as UTF-8 text"]);
}

async function isText(file: StagedFile) {
	for await (const text of createReadStream(file.path, "utf8")) {
		// Bytes that are not UTF-8 decode to the replacement character.
		if (/[\0\uFFFD]/.test(text)) return false;
	}
	return true;
}
