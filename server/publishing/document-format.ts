import { readFile } from "node:fs/promises";
import { extname } from "node:path";

import { MAX_MARKDOWN_MB, megabytes } from "@/contract/admin";
import type { PackageFileOf } from "@/contract/package";
import { accept, type ParseResult, readText, refuse } from "@/formats/read";

/** PDF readers look this far from each end for the marks of a whole file. */
const PDF_MARK_BYTES = 1024;

const TEXT_EXTENSIONS = ["", ".md", ".markdown", ".txt"];

export type DocumentFormat = Pick<PackageFileOf<"document">, "format" | "isPlainText">;

/** A PDF that is encrypted only to bar copying or printing opens without a password, and is welcome. */
async function needsPassword(pdf: Buffer) {
	if (!pdf.includes("/Encrypt")) return false;
	const { getResolvedPDFJS } = await import("unpdf");
	const opening = (await getResolvedPDFJS()).getDocument({ data: new Uint8Array(pdf), verbosity: 0 });
	try {
		await opening.promise;
		return false;
	} catch (error) {
		return error instanceof Object && "name" in error && error.name === "PasswordException";
	} finally {
		await opening.destroy();
	}
}

async function checkPdf(pdf: Buffer): Promise<ParseResult<DocumentFormat>> {
	if (!pdf.subarray(-PDF_MARK_BYTES).includes("%%EOF")) return refuse("The PDF is cut short. Export or copy it again");
	return (await needsPassword(pdf))
		? refuse("The PDF needs a password to open. Save a copy without one")
		: accept({ format: "pdf" });
}

/** Tells a PDF from Markdown by its content, and refuses what a tablet cannot show: a crew would find out in the air. */
export async function readDocumentFormat(path: string, name = ""): Promise<ParseResult<DocumentFormat>> {
	const bytes = await readFile(path);
	const extension = extname(name).toLowerCase();

	const headerAt = bytes.subarray(0, PDF_MARK_BYTES).indexOf("%PDF-");
	if (headerAt === 0 || (headerAt > 0 && extension === ".pdf")) return checkPdf(bytes);
	if (extension === ".pdf") return refuse(`${name} is not a PDF, despite its name`);
	if (!TEXT_EXTENSIONS.includes(extension) || bytes.includes(0) || !readText(bytes).ok) {
		return refuse("A document must be a PDF, or Markdown saved as UTF-8 text");
	}
	return bytes.length > megabytes(MAX_MARKDOWN_MB)
		? refuse(`Markdown over ${MAX_MARKDOWN_MB} MB is too large for a tablet. Split it, or publish it as a PDF`)
		: accept({ format: "md", ...(extension === ".txt" && { isPlainText: true }) });
}
