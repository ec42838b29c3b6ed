import JSZip from "jszip";

import { accept, type ParseResult, refuse } from "@/formats/read";

const MOST_UNPACKED_MB = 100;
const MOST_CELLS = 1_000_000;
const MOST_SHEETS = 500;

const WORKBOOK = "xl/workbook.xml";
const SHEET = /^xl\/worksheets\/sheet\d+\.xml$/;
const SHARED_PARTS = [WORKBOOK, "xl/_rels/workbook.xml.rels", "xl/sharedStrings.xml", "xl/styles.xml"];

const EMPTY_CELL = /<c\b[^<>]*\/>/g;
const EMPTY_ROW = /<row\b[^<>]*(\/>|><\/row>)/g;
/** A formula whose stored value is empty text. ExcelJS would report it as having none. */
const EMPTY_RESULT = /<c\b[^<>]* t="str"[^<>]*><f\b[^<>]*>([^<]*<\/f>)?<v(\/>|><\/v>)<\/c>/g;

/** A part's text, or `undefined` as soon as it passes `mostBytes`: the size that a zip declares may be false. */
function inflate(part: JSZip.JSZipObject, mostBytes: number) {
	return new Promise<string | undefined>((resolve, reject) => {
		const chunks: Buffer[] = [];
		let size = 0;
		const stream = part.nodeStream();
		stream.on("error", reject).on("end", () => resolve(Buffer.concat(chunks).toString()));
		stream.on("data", (chunk: Buffer) => {
			size += chunk.length;
			if (size <= mostBytes) return void chunks.push(chunk);
			stream.pause();
			resolve(undefined);
		});
	});
}

/** The element with its content, or nothing if it is missing or empty. */
function element(xml: string, name: string) {
	const [start, end] = [xml.indexOf(`<${name}>`), xml.lastIndexOf(`</${name}>`)];
	return start < 0 || end < 0 ? "" : `${xml.slice(start, end)}</${name}>`;
}

const filledCells = (sheet: string) =>
	element(sheet, "sheetData").replace(EMPTY_CELL, "").replace(EMPTY_RESULT, "").replace(EMPTY_ROW, "");

const columnNumber = (letters: string) =>
	[...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Each row counts up to its last filled cell, since the gaps before that take memory too. */
function countCells(xml: string) {
	let count = 0;
	let column = 0;
	for (const [tag] of xml.matchAll(/<(?:row|c)\b[^<>]*/g)) {
		const letters = / r="([A-Z]+)/.exec(tag)?.[1];
		const next = tag.startsWith("<row") ? 0 : letters ? columnNumber(letters) : column + 1;
		count += next === 0 ? 0 : Math.max(1, next - column);
		column = next;
	}
	return count;
}

/**
 * Holds a workbook to its limits, and packs it again with its filled cells alone. ExcelJS would make an object for
 * every cell that a merge, a name or a validation covers, and fails on some pictures and notes.
 */
export async function onlyCells(bytes: Uint8Array): Promise<ParseResult<ArrayBuffer>> {
	const zip = await JSZip.loadAsync(bytes);
	if (!zip.file(WORKBOOK)) return refuse('The file is not an Excel workbook. Save it as "Excel Workbook (.xlsx)".');
	const sheets = zip.file(SHEET);
	if (sheets.length > MOST_SHEETS) return refuse(`The workbook has more than ${MOST_SHEETS} sheets.`);

	const slim = new JSZip();
	let bytesLeft = MOST_UNPACKED_MB * 1024 * 1024;
	let cells = 0;
	for (const part of [...SHARED_PARTS.flatMap((name) => zip.file(name) ?? []), ...sheets]) {
		let xml = await inflate(part, bytesLeft);
		if (xml === undefined) return refuse(`The workbook is over ${MOST_UNPACKED_MB} MB when unpacked.`);
		bytesLeft -= Buffer.byteLength(xml);

		// Some writers put a prefix on every tag, which ExcelJS does not expect.
		if (xml.includes('xmlns:x="')) xml = xml.replace(/(<\/?)x:/g, "$1");
		if (part.name === WORKBOOK) xml = xml.replace(element(xml, "definedNames"), "");
		if (sheets.includes(part)) {
			xml = `<worksheet>${filledCells(xml)}</worksheet>`;
			cells += countCells(xml);
			if (cells > MOST_CELLS) return refuse("The workbook has more than a million cells.");
		}
		slim.file(part.name, Buffer.from(xml));
	}
	return accept(await slim.generateAsync({ type: "arraybuffer" }));
}
