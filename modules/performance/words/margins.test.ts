import fc from "fast-check";

import { toUnit } from "@/formats/units";

import { compareWithLimit } from "./margins";

test("the figures shown subtract exactly, agree with the verdict, and stay within one unit of the truth", () => {
	const metres = fc.integer({ min: 500, max: 5000 });
	const gap = fc.oneof(fc.integer({ min: -2, max: 2 }), fc.integer({ min: -400, max: 400 }));
	fc.assert(
		fc.property(metres, gap, fc.constantFrom("m", "ft"), (limitM, gapM, unit) => {
			const { needed, limit, margin } = compareWithLimit(limitM - gapM, limitM, unit, gapM >= 0);
			expect(limit - needed).toBe(margin);
			expect(margin >= 0).toBe(gapM >= 0);
			expect(limit).toBeLessThanOrEqual(toUnit(limitM, unit) + 1e-6);
			expect(Math.abs(needed - toUnit(limitM - gapM, unit))).toBeLessThan(1);
		}),
		{ seed: 1 },
	);
});
