import { button, chooseAircraft, expectAccessible, signIn } from "./support/crew";
import { fillLanding, fillTakeoff, v1Slider } from "./support/performance";
import { expect, test } from "./support/test";

const STEPS = 10;

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
});

const part = (page, testId) => page.getByTestId(testId).filter({ visible: true });
const sizeOf = async (page, name) => Number(await part(page, "runway-strip").getAttribute(name));

/** Moves real touches, each `[fromX, fromY, toX, toY]` about the middle of `target`, so that Chromium may scroll. */
async function swipe(target, ...fingers) {
	const box = await target.boundingBox();
	const session = await target.page().context().newCDPSession(target.page());
	const at = (share) =>
		fingers.map(([fromX, fromY, toX, toY], id) => ({
			id,
			x: box.x + box.width / 2 + fromX + share * (toX - fromX),
			y: box.y + box.height / 2 + fromY + share * (toY - fromY),
		}));
	for (let step = 0; step <= STEPS; step++) {
		const type = step === 0 ? "touchStart" : "touchMove";
		await session.send("Input.dispatchTouchEvent", { type, touchPoints: at(step / STEPS) });
	}
	await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
	// The last move may not have been drawn yet.
	await target.page().evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
}

test("the slider follows a finger and the keys, and stays put when V1 stops fitting", async ({ page }) => {
	await fillTakeoff(page, { Runway: "09L", Weight: "64200" });
	const slider = v1Slider(page);
	const place = await slider.boundingBox();
	const [min, max] = await Promise.all(["min", "max"].map((end) => slider.getAttribute(`aria-value${end}`)));

	await swipe(slider, [0, 0, -place.width / 2, 15]);
	await expect(slider).toHaveAttribute("aria-valuenow", min);
	await expect(slider).toHaveAttribute("aria-valuetext", /Does not fit/);
	expect(await slider.boundingBox()).toEqual(place);
	await expectAccessible(page);

	for (const [key, v1] of Object.entries({ End: max, ArrowLeft: max - 1, Home: min, ArrowUp: Number(min) + 1 })) {
		await slider.press(key);
		await expect(slider).toHaveAttribute("aria-valuenow", String(v1));
	}
});

test("the diagram is pinched, dragged and moved by keys", async ({ page }) => {
	await fillTakeoff(page, { Weight: "64200" });
	const diagram = page.getByRole("img", { name: /^Diagram of LFPG 09R/ });
	const atRest = await sizeOf(page, "width");

	await swipe(diagram, [-30, 0, -150, 0], [30, 0, 150, 0]);
	await expect.poll(() => sizeOf(page, "width")).toBeGreaterThan(2 * atRest);
	const pinched = await sizeOf(page, "x");
	await swipe(diagram, [0, 0, 100, 0]);
	await expect.poll(() => sizeOf(page, "x")).toBeGreaterThan(pinched + 50);
	const dragged = await sizeOf(page, "x");
	await diagram.press("ArrowRight");
	await expect.poll(() => sizeOf(page, "x")).toBeLessThan(dragged);

	await button(page, "Show the whole runway").click();
	await expect.poll(() => sizeOf(page, "width")).toBe(atRest);
});

test.describe("on a phone", () => {
	test.use({ viewport: { width: 390, height: 844 } });

	test("a swipe over the zoomed diagram or the slider scrolls the page", async ({ page }) => {
		await fillTakeoff(page, { Weight: "64200" });
		await button(page, "Zoom in").click();
		const v1 = await v1Slider(page).getAttribute("aria-valuenow");
		for (const target of [part(page, "diagram"), v1Slider(page)]) {
			await target.evaluate((element) => element.scrollIntoView({ block: "center" }));
			const { y } = await target.boundingBox();
			await swipe(target, [0, 0, 0, 120]);
			await expect.poll(async () => (await target.boundingBox()).y).toBeGreaterThan(y + 50);
		}
		await expect(v1Slider(page)).toHaveAttribute("aria-valuenow", v1);
	});
});

test("in the real typeface, each label's words fit the room that was left for them", async ({ page }) => {
	await fillLanding(page, { Weight: "61200" });
	const labels = part(page, /^label-/);
	await expect(labels).toHaveCount(5);
	const spilling = await labels.evaluateAll((plates) =>
		plates.filter((plate) => plate.firstChild.offsetHeight > plate.clientHeight).map((plate) => plate.textContent),
	);
	expect(spilling).toEqual([]);
});
