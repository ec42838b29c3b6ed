import ExcelJS from "exceljs";

/** An .xlsx file with these rows in each named sheet. `adjust` is given the first sheet. */
export async function workbookOf(sheets, adjust = (_sheet) => {}) {
	const workbook = new ExcelJS.Workbook();
	for (const [name, rows] of Object.entries(sheets)) workbook.addWorksheet(name).addRows(rows);
	adjust(workbook.worksheets[0]);
	return Buffer.from(await workbook.xlsx.writeBuffer());
}
