import { melItemSchema } from "@/contract/mel";

import { expiryProblem, offeredExpiry } from "./repair-interval";

const item = (details) => melItemSchema.parse({ number: "1", title: "Item", ...details });

test.each([
	[{ category: "B" }, "2028-03-01"],
	[{ category: "C" }, "2028-03-08"],
	[{ category: "D" }, "2028-06-26"],
	[{ category: "A", intervalDays: 2 }, "2028-02-29"],
	[{ category: "C", intervalDays: 5 }, "2028-03-03"],
	[{ category: "C", intervalDays: 5, isCdl: true }, "2028-03-03"],
	[{ category: "A" }, undefined],
	[{ category: "C", isCdl: true }, undefined],
])("%j, found at any time on 27 Feb 2028, is offered %s", (details, day) => {
	for (const time of ["00:00:00", "23:59:59"]) {
		expect(offeredExpiry(item(details), new Date(`2028-02-27T${time}Z`))).toBe(day);
	}
});

test.each([
	[{ category: "B" }, "", { cause: "missing" }],
	[{ category: "B" }, "2027-02-30", { cause: "missing" }],
	[{ category: "B" }, "2027-01-05", { cause: "past" }],
	[{ category: "B" }, "2027-01-06", undefined],
	[{ category: "B" }, "2027-01-09", undefined],
	[{ category: "B" }, "2027-01-10", { cause: "beyond", days: 3, latest: "2027-01-09" }],
	[{ category: "C", isCdl: true }, "2027-01-17", { cause: "beyond", days: 10, latest: "2027-01-16" }],
	[{ category: "A" }, "2030-01-01", undefined],
])("%j until '%s', late on 6 Jan 2027, gives %j", (details, day, problem) => {
	expect(expiryProblem(item(details), day, new Date("2027-01-06T23:59:00Z"))).toEqual(problem);
});
