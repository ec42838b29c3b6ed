import { PDFDocument } from "pdf-lib";

import { buildSamplePdf } from "./pdf-manual";

test.each([1, 6, 14])("the manual can be made with %i pages", async (pageCount) => {
	expect((await PDFDocument.load(await buildSamplePdf(pageCount))).getPageCount()).toBe(pageCount);
});

test("it has the same bytes each time, so a seed can publish it again under the same version", async () => {
	expect(await buildSamplePdf()).toEqual(await buildSamplePdf());
});
