import { resetTablet, tablet } from "@/testing/tablet/hardware";

import { printHtml } from "./printing";

beforeEach(resetTablet);

test("prints the page that it is given", async () => {
	await printHtml("<h1>Loadsheet</h1>");
	expect(tablet.printed).toEqual(["<h1>Loadsheet</h1>"]);
});

test("closing the dialogue is no failure, but an error is", async () => {
	tablet.cancelsPrinting = true;
	await expect(printHtml("<h1>Loadsheet</h1>")).resolves.toBeUndefined();
	await expect(printHtml("")).rejects.toThrow("html");
});
