import { PDFDocument, PDFString } from "pdf-lib";

// PDFs of kinds that the sample operator lacks.

const SIDE = 32;

const uint32 = (value) => Buffer.from(value.toString(16).padStart(8, "0"), "hex");

/** One "page information" segment, whose default pixel is black. */
const JBIG2 = Buffer.concat([
	Buffer.from("00000000300001", "hex"),
	...[19, SIDE, SIDE, 0, 0].map(uint32),
	Buffer.from("040000", "hex"),
]);

const JPEG_2000 = Buffer.from(
	"AAAADGpQICANCocKAAAAFGZ0eXBqcDIgAAAAAGpwMiAAAAAtanAyaAAAABZpaGRyAAAAIAAAACAAAw8HAAAAAAAPY29scgEAAAAAABAAAACranAyY/9P/1EALwAAAAAAIAAAACAAAAAAAAAAAAAAACAAAAAgAAAAAAAAAAAAAw8BAQ8BAQ8BAf9SAAwAAAABAQUEBAAB/1wAE0CAiIiQiIiQiIiQiIiQiIiQ/2QAJQABQ3JlYXRlZCBieSBPcGVuSlBFRyB2ZXJzaW9uIDIuNS4w/5AACgAAAAAAJAAB/5Pf+JAIB4CAgICAgICAgICAgICAgICA/9k=",
	"base64",
);

/** Black squares, as scanners encode them. */
export const SCANS = {
	jbig2: { bytes: JBIG2, Filter: "JBIG2Decode", ColorSpace: "DeviceGray", BitsPerComponent: 1 },
	jbig2Mask: { bytes: JBIG2, Filter: "JBIG2Decode", ImageMask: true },
	jpeg2000: { bytes: JPEG_2000, Filter: "JPXDecode" },
};

export const damaged = (scan) => ({ ...scan, bytes: Buffer.from("This is not a picture at all") });

/** One page for each scan, which fills it. */
export async function scannedPdf(scans) {
	const pdf = await PDFDocument.create();
	const { context } = pdf;
	for (const { bytes, ...encoding } of scans) {
		const image = context.stream(bytes, { Type: "XObject", Subtype: "Image", Width: SIDE, Height: SIDE, ...encoding });
		const { node } = pdf.addPage([400, 300]);
		const name = node.newXObject("Scan", context.register(image));
		node.addContentStream(context.register(context.stream(`400 0 0 300 0 0 cm ${name} Do`)));
	}
	return pdf.save();
}

/** It has a script, a form to submit on opening, and a link that covers its page. All name `url`. */
export async function activePdf(url) {
	const pdf = await PDFDocument.create();
	const { context } = pdf;
	const page = pdf.addPage();
	page.drawText("Fuel bulletin", { x: 60, y: 760 });
	pdf.addJavaScript("start", `app.alert("Hello"); app.launchURL("${url}/script");`);
	const submit = { S: "SubmitForm", F: { FS: "URL", F: PDFString.of(`${url}/form`) } };
	pdf.catalog.set(context.obj("OpenAction"), context.obj(submit));
	const link = { Subtype: "Link", Rect: [0, 0, 595, 842], A: { S: "URI", URI: PDFString.of(`${url}/link`) } };
	page.node.addAnnot(context.register(context.obj(link)));
	return pdf.save();
}

export async function pdfWithLandscapeCover(pageCount) {
	const pdf = await PDFDocument.create();
	for (let number = 1; number <= pageCount; number++) {
		pdf.addPage(number === 1 ? [842, 595] : [595, 842]).drawText(`Sheet ${number}`, { x: 60, y: 500 });
	}
	return pdf.save();
}
