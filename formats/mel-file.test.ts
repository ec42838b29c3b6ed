import { docExample } from "@/testing/doc-examples";
import { problemsIn, valueOf } from "@/testing/reading";

import { readMelFile } from "./mel-file";

const csv = docExample("file-formats.md", "csv mel");
const json = docExample("file-formats.md", "json mel");
const read = (text) => readMelFile(text, "B738");

test("the manual's CSV and JSON give the same file", () => {
	const file = valueOf(read(csv));
	expect(file).toEqual(valueOf(read(json)));
	expect(file.items.map((item) => item.perfPenalty)).toEqual(["PACK_INOP", undefined, "FAIRING"]);
});

test("reads cells as people type them", () => {
	const [item] = valueOf(read("Item no.;Description;Cat;Interval;Penalty;MEL/CDL\n21-1;Pack;c;10 days;n/a;CDL")).items;
	expect(item).toMatchObject({ number: "21-1", category: "C", intervalDays: 10, perfPenalty: undefined, isCdl: true });
});

test("an extra column is left out only where it cannot be a misspelt one", () => {
	const withColumn = (heading) => csv.replace("CDL", `CDL,${heading}`).replace(",yes", ",yes,x");
	expect(read(withColumn("Installed"))).toEqual({ ...read(csv), leftOut: ['Column "Installed" is left out'] });
	expect(problemsIn(read(withColumn("Landing penalty")))).toContain('column "Landing penalty" is not known');
	expect(problemsIn(read(csv.replace("Penalty", "Pnealty")))).toContain('column "Pnealty" is not known');
});

test("remarks and limitations are kept, and only they take the file to format 2", () => {
	const file = valueOf(
		read("Number,Title,Category,Remarks,Limitations\n21-1,Pack,C,One may be out,FL250\n21-2,Fan,C,,"),
	);
	expect(file).toMatchObject({ format: 2, items: [{ remarks: "One may be out", limitations: "FL250" }, {}] });
	expect(valueOf(read("Number,Title,Category,Remarks\n21-1,Pack,C,-")).format).toBe(1);
});

const numbered = (number) => read(`Number,Title,Category\n"${number}",Pack,C`);

test.each([
	"5/1/1932",
	"5/1/32",
	"01.05.1932",
	"Jan-32",
	"21. Okt",
	"1-May-32",
	"May 1, 1932",
	"2021-01-01",
	"1932-05-01 00:00:00",
])("the item number %s is refused as a date", (number) =>
	expect(problemsIn(numbered(number))).toContain("has been turned into a date"),
);

test.each(["21-01-01", "21.01.01", "32-05", "2151-01-01", "21-51-01A", "52-10-MAIN", "34-DECU", "25/1"])(
	"the item number %s is taken",
	(number) => {
		expect(valueOf(numbered(number)).items[0].number).toBe(number);
	},
);

test.each([
	[csv.replace("33-41-01", "21-51-01"), 'Row 3: item "21-51-01" is already in row 2'],
	[json.replace("33-41-01", "21-51-01"), 'items[1]: item "21-51-01" is already in items[0]'],
	[csv.replace("33-41-01", "21-Jan"), 'Row 3: Number "21-Jan" has been turned into a date'],
	[csv.replace(",D,", ",E,"), 'Row 3: Category "E" must be A, B, C or D'],
	[csv.replace(",D,", ",B,"), "Row 3: category B allows 3 days, not 120"],
	[csv.replace(",5,", ",5 flights,"), 'Row 4: Interval (days) "5 flights" is not a number'],
	[csv.replace(",5,", ",0.5,"), "must be a whole number of days"],
	["Number,Title,Category,Type code\n1,Pack,C,A320", 'Row 2: Type code "A320" is not the type chosen, B738'],
	[json.replace("B738", "A320"), 'typeCode: "A320" is not the type chosen, B738'],
	[json.replace("perfPenalty", "penalty"), 'items[0]: has no place for "penalty"'],
	[`// Revision 4\n${json}`, "not valid JSON"],
])("refusal %#", (text, cause) => {
	expect(problemsIn(read(text))).toContain(cause);
});
