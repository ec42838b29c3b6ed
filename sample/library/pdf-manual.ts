import { PDFDocument, rgb, StandardFonts } from "pdf-lib";

import { SAMPLE_WARNING } from "./markdown-manuals";

export const PDF_MANUAL_TITLE = "Tern 180 performance guide";

const CHAPTERS: Record<string, string[]> = {
	"About this guide": [
		"The Tern 180 is a twin-engined airliner with 180 seats. It exists only as sample data, and its figures come from a simple model.",
		"This guide says what lies behind the takeoff and landing figures, and what a crew should check before using them.",
	],
	"Takeoff speeds": [
		"V1 is the last speed at which a stop may begin. A lower V1 shortens the stop, and lengthens a takeoff that goes on after an engine fails.",
		"At the balanced V1 the two distances are as near equal as whole knots allow.",
		"VR and V2 rise with weight and fall with more flap. Neither changes with the chosen V1.",
	],
	"Limit weight": [
		"The limit weight is the lowest of the structural, field, climb, obstacle and tyre limits. Its code names the one that applies.",
		"More flap helps on a short runway. Less flap helps when the climb or a distant obstacle sets the limit.",
	],
	"Assumed temperature": [
		"Below the limit weight, the engines may be set as for a hotter day. They give less thrust and last longer.",
		"Use full thrust on a contaminated runway, and whenever anti-skid is inoperative.",
	],
	"Landing distance": [
		"Each distance runs from the threshold to a full stop. In flight it includes a margin of 15 per cent.",
		"An autobrake setting holds a steady deceleration, so reverse thrust cools the brakes and seldom shortens the stop on a dry runway.",
	],
	"Cross-checking": [
		"Each pilot calculates alone. Then compare the runway, the intersection, the weight, the flap and the speeds.",
		"Calculate again after any change of runway, load or weather, and after any new deferral.",
	],
};

const MARGIN = 60;
const WARNING_RED = rgb(0.7, 0.1, 0.1);

/** One chapter a page, repeated for as many pages as are asked for. The same count always gives the same bytes. */
export async function buildSamplePdf(pageCount = Object.keys(CHAPTERS).length): Promise<Uint8Array> {
	const pdf = await PDFDocument.create({ updateMetadata: false });
	pdf.setTitle(PDF_MANUAL_TITLE);
	const font = await pdf.embedFont(StandardFonts.Helvetica);
	const bold = await pdf.embedFont(StandardFonts.HelveticaBold);

	while (pdf.getPageCount() < pageCount) {
		for (const [heading, paragraphs] of Object.entries(CHAPTERS).slice(0, pageCount - pdf.getPageCount())) {
			const page = pdf.addPage();
			const number = pdf.getPageCount();
			const top = page.getHeight() - MARGIN;
			const text = { x: MARGIN, font, maxWidth: page.getWidth() - 2 * MARGIN, lineHeight: 21 };
			page.drawText(SAMPLE_WARNING, { ...text, y: top, size: 11, font: bold, color: WARNING_RED });
			page.drawText(`${number}. ${heading}`, { ...text, y: top - 55, size: 24, font: bold });
			page.drawText(paragraphs.join("\n \n"), { ...text, y: top - 100, size: 14 });
			page.drawText(`${PDF_MANUAL_TITLE}, page ${number} of ${pageCount}`, { ...text, y: MARGIN, size: 10 });
		}
	}
	return pdf.save();
}
