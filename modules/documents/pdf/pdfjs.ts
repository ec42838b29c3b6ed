import type * as PdfJs from "pdfjs-dist";

import type { FailureReason } from "../ViewerFailure";

/** The build copies pdf.js here, and the service worker keeps it. Its script engine and link layer are left out. */
const FOLDER = "/pdfjs/";

/** The largest canvas that Safari on an iPad draws. */
const MAX_CANVAS_PIXELS = 16_000_000;

export interface OpenPdf {
	document: PdfJs.PDFDocumentProxy;
	/** A usual page's height over its width. */
	aspect: number;
}

const loadLibrary = (): Promise<typeof PdfJs> => import(/* @metro-ignore */ `${FOLDER}pdf.min.mjs`);

/** The document stays open, with a worker of its own, until `signal` aborts. */
export async function openPdf(bytes: Uint8Array, signal: AbortSignal): Promise<OpenPdf | FailureReason> {
	const library = await loadLibrary().catch(() => null);
	if (!library || signal.aborted) return "viewer";
	library.GlobalWorkerOptions.workerSrc = `${FOLDER}pdf.worker.min.mjs`;
	const loading = library.getDocument({
		// The worker takes the bytes that it is given away from their owner.
		data: bytes.slice(),
		cMapUrl: `${FOLDER}cmaps/`,
		iccUrl: `${FOLDER}iccs/`,
		standardFontDataUrl: `${FOLDER}standard_fonts/`,
		wasmUrl: `${FOLDER}wasm/`,
		useSystemFonts: false,
		verbosity: library.VerbosityLevel.ERRORS,
	});
	signal.addEventListener("abort", () => void loading.destroy());
	try {
		const document = await loading.promise;
		return { document, aspect: await usualAspect(document) };
	} catch (error) {
		return error instanceof Error && error.name === "PasswordException" ? "locked" : "broken";
	}
}

/** The median of a few pages from all through the file, so that a cover or a fold-out does not decide. */
async function usualAspect(pdf: PdfJs.PDFDocumentProxy): Promise<number> {
	const numbers = new Set([0.1, 0.3, 0.5, 0.7, 0.9].map((share) => Math.ceil(share * pdf.numPages)));
	const pages = await Promise.all([...numbers].map((number) => pdf.getPage(number)));
	const aspects = pages.map((page) => page.getViewport({ scale: 1 })).map(({ width, height }) => height / width);
	return aspects.sort((a, b) => a - b)[Math.floor(aspects.length / 2)] ?? Math.SQRT2;
}

export interface DrawnPage {
	canvas: HTMLCanvasElement;
	flaw: "incomplete" | "blank" | null;
}

/** Draws one page as large as fits the box. The canvas holds the page's words, for a screen reader. */
export async function drawPage(
	{ document: pdf }: OpenPdf,
	number: number,
	box: { width: number; height: number },
	signal: AbortSignal,
): Promise<DrawnPage> {
	const page = await pdf.getPage(number);
	signal.throwIfAborted();
	const { width, height } = page.getViewport({ scale: 1 });
	const sharpScale = Math.min(box.width / width, box.height / height) * devicePixelRatio;
	const viewport = page.getViewport({ scale: Math.min(sharpScale, Math.sqrt(MAX_CANVAS_PIXELS / (width * height))) });
	const canvas = Object.assign(document.createElement("canvas"), { width: viewport.width, height: viewport.height });

	const rendering = page.render({ canvas, viewport });
	signal.addEventListener("abort", () => rendering.cancel());
	try {
		const [{ items }] = await Promise.all([page.getTextContent(), rendering.promise]);
		canvas.textContent = items.map((item) => ("str" in item ? item.str : "")).join(" ");
		// pdf.js passes over a picture that it cannot decode, and leaves a null in its place.
		const lostPicture = [...page.objs].some(([, picture]) => picture === null);
		return { canvas, flaw: lostPicture ? "incomplete" : items.length === 0 && isWhite(canvas) ? "blank" : null };
	} finally {
		page.cleanup();
	}
}

function isWhite(canvas: HTMLCanvasElement): boolean {
	const pixels = canvas.getContext("2d")?.getImageData(0, 0, canvas.width, canvas.height).data;
	return !pixels || new Int32Array(pixels.buffer).every((pixel) => pixel === -1);
}
