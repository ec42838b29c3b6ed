import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { extname } from "node:path";
import { buffer } from "node:stream/consumers";

import { MAX_MARKDOWN_MB, megabytes } from "@/contract/admin";
import type { PackageFileOf } from "@/contract/package";
import { accept, type ParseResult, readText, refuse } from "@/formats/read";

import type { StagedFile } from "../storage/file-store";

/** PDF readers look this far from each end for the marks of a whole file. */
const PDF_MARK_BYTES = 1024;

const TEXT_EXTENSIONS = ["", ".md", ".markdown", ".txt"];
const NEITHER = "A document must be a PDF, or Markdown saved as UTF-8 text";

export type DocumentFormat = Pick<PackageFileOf<"document">, "format" | "isPlainText">;

const readMarks = (path: string, start: number) =>
	buffer(createReadStream(path, { start, end: start + PDF_MARK_BYTES - 1 }));

/** Spares most PDFs from being held in memory. */
async function mentionsEncryption(path: string) {
	const mark = "/Encrypt";
	let window = "";
	for await (const text of createReadStream(path, "latin1")) {
		window = window.slice(-mark.length) + text;
		if (window.includes(mark)) return true;
	}
	return false;
}

/** A PDF that is encrypted only to bar copying or printing opens without a password, and is welcome. */
async function needsPassword(path: string) {
	if (!(await mentionsEncryption(path))) return false;
	const { getResolvedPDFJS } = await import("unpdf");
	const opening = (await getResolvedPDFJS()).getDocument({ data: new Uint8Array(await readFile(path)), verbosity: 0 });
	try {
		await opening.promise;
		return false;
	} catch (error) {
		return error instanceof Object && "name" in error && error.name === "PasswordException";
	} finally {
		await opening.destroy();
	}
}

async function checkPdf(path: string, size: number): Promise<ParseResult<DocumentFormat>> {
	const tail = await readMarks(path, Math.max(0, size - PDF_MARK_BYTES));
	if (!tail.includes("%%EOF")) return refuse("The PDF is cut short. Export or copy it again");
	if (await needsPassword(path)) return refuse("The PDF needs a password to open. Save a copy without one");
	return accept({ format: "pdf" });
}

/** Tells a PDF from Markdown by its content, and refuses what a tablet cannot show: a crew would find out in the air. */
export async function readDocumentFormat({ path, size }: StagedFile, name = ""): Promise<ParseResult<DocumentFormat>> {
	const head = await readMarks(path, 0);
	const extension = extname(name).toLowerCase();

	const headerAt = head.indexOf("%PDF-");
	if (headerAt === 0 || (headerAt > 0 && extension === ".pdf")) return checkPdf(path, size);
	if (extension === ".pdf") return refuse(`${name} is not a PDF, despite its name`);
	if (!TEXT_EXTENSIONS.includes(extension) || head.includes(0)) return refuse(NEITHER);
	if (size > megabytes(MAX_MARKDOWN_MB)) {
		return refuse(`Text over ${MAX_MARKDOWN_MB} MB is too large for a tablet. Split it, or publish it as a PDF`);
	}
	const text = readText(await readFile(path));
	if (!text.ok || text.value.includes("\0")) return refuse(NEITHER);
	return accept({ format: "md", ...(extension === ".txt" && { isPlainText: true }) });
}
