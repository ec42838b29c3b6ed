import { formatAge, formatUtcDateTime, utcDay } from "./utc";

test("a moment is written in UTC, whatever offset it came with", () => {
	expect(formatUtcDateTime("2027-01-06T09:05:00+13:00")).toBe("5 Jan 2027 20:05 UTC");
	expect(utcDay("2027-03-31T18:00:00-08:00")).toBe("2027-04-01");
});

test.each([
	["2027-01-06T11:48:00Z", "12 min"],
	["2027-01-06T07:55:00Z", "4 h 05 min"],
	["2027-01-03T11:00:00Z", "3 days"],
	["2027-01-06T12:03:00Z", "0 min"],
])("at noon, %s is %s old", (moment, age) => {
	expect(formatAge(moment, "2027-01-06T12:00:00Z")).toBe(age);
});
