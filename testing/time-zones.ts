import { runInThisContext } from "node:vm";

/** UTC−8 and UTC+13, all year. */
export const FAR_TIME_ZONES = ["Pacific/Pitcairn", "Pacific/Tongatapu"];

// Jest gives tests a copy of `process.env`, and Node follows only the real one.
const { env } = runInThisContext("process");
const home = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
	env.TZ = home;
});

/** Until the end of the test. */
export function moveToTimeZone(zone) {
	env.TZ = zone;
	expect(new Date().getTimezoneOffset()).not.toBe(0);
}
