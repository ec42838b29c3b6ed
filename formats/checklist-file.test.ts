import { docExample } from "@/testing/doc-examples";
import { problemsIn, valueOf } from "@/testing/reading";

import { readChecklistFile } from "./checklist-file";

const read = (text) => readChecklistFile(text, "B738");
const sheet = (...rows) => read(["Checklist,Kind,Item,Response", ...rows].join("\n"));

test("the manual's CSV and JSON give the same file", () => {
	const [csv, json] = ["csv", "json"].map((format) => docExample("file-formats.md", `${format} checklists`));
	expect(valueOf(read(csv))).toEqual(valueOf(read(json)));
});

test.each([
	["on every row", ["Fire,Emergency,A,1", "Fire,Emergency,B,2"]],
	["on a row of its own", ["Fire,Non-Normal,,", ",,A,1", ",,B,2"]],
])("the title may stand %s", (_, rows) => {
	const items = [
		{ text: "A", response: "1" },
		{ text: "B", response: "2" },
	];
	expect(valueOf(sheet(...rows)).checklists).toEqual([{ kind: "nonnormal", title: "Fire", items }]);
});

test.each([
	[["Taxi,normal,A,1", "Fire,abnormal,B,2", "TAXI,normal,C,3"], 'Row 4: checklist "TAXI" is already in row 2'],
	[["Taxi,normal,A,1", ",emergency,B,2"], 'Row 3: "Taxi" is both normal and non-normal'],
	[["Taxi,normal,A,1", "Fire,,B,2"], "Row 3: the first row of a checklist needs its title and kind"],
	[["Taxi,normal,,", "Fire,abnormal,B,2"], 'Row 2: "Taxi" has no items'],
	[["Taxi,normal,,Set"], "Row 2: Item is required"],
	[["Taxi,routine,A,1"], 'Row 2: Kind "routine" must be normal or non-normal'],
])("refuses %j", (rows, problem) => {
	expect(problemsIn(sheet(...rows))).toBe(problem);
});

test("a numbered Item column never stands in for the challenge beside it", () => {
	const problems = problemsIn(read("Checklist,Kind,Item,Challenge,Response\nTaxi,normal,1,Flaps,Set"));
	expect(problems).toContain('column "Challenge" means the same as "Item"');
});

test("remarks stay where they stand, and only they take the file to format 2", () => {
	const rows = [
		"Fire,emergency,,,On the ground",
		",,Bottle 1,Discharge,",
		",,Bottle 2,Discharge,Only if it persists",
		",,,,Wait 30 s",
	];
	expect(valueOf(read(["Checklist,Kind,Item,Response,Remarks", ...rows].join("\n")))).toMatchObject({
		format: 2,
		checklists: [
			{ remarks: "On the ground", items: [{ text: "Bottle 1" }, { remarks: "Only if it persists\nWait 30 s" }] },
		],
	});
	expect(valueOf(sheet("Taxi,normal,A,1")).format).toBe(1);
});
