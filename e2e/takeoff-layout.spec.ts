import { button, chooseAircraft, field, figure, shown, signIn } from "./support/crew";
import { fillLanding, fillTakeoff, result, showDetails, tile, v1Slider } from "./support/performance";
import { expect, test } from "./support/test";

/** A tablet's status bar and home bar. */
const INSETS = 44;

const TABLETS = {
	landscape: { width: 1180, height: 820 - INSETS },
	portrait: { width: 820, height: 1180 - INSETS },
};

const inView = (part) => expect(part).toBeInViewport({ ratio: 0.99 });
const drawn = (page, testId) => page.getByTestId(testId).filter({ visible: true });

test.beforeEach(async ({ page }) => {
	await signIn(page);
	await chooseAircraft(page, "F-DEMA");
});

for (const [name, viewport] of Object.entries(TABLETS)) {
	test(`in ${name}, the fields, the result and the drawing need no scrolling, and the result stays in view`, async ({
		page,
	}) => {
		await page.setViewportSize(viewport);
		await fillTakeoff(page, { Weight: "64200" });
		const message = shown(page, /^Fits from/);
		for (const part of [field(page, "Airport"), field(page, "Weight"), result(page), drawn(page, "label-asd"), message])
			await inView(part);
		if (name === "landscape") await inView(v1Slider(page));

		await showDetails(page, "Runways");
		await inView(tile(page, "09R K2"));
		await page
			.getByRole("radiogroup", { name: /^Every runway/ })
			.getByRole("radio")
			.last()
			.scrollIntoViewIfNeeded();
		await button(page, "More").click();
		await field(page, "Max assumed").fill("45");
		await inView(figure(page, "V1"));

		await fillLanding(page, { Weight: "61200" });
		for (const part of [field(page, "Airport"), field(page, "Weight"), result(page), drawn(page, "label-2")])
			await inView(part);
	});
}
