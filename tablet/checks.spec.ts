import { Script } from "node:vm";

import { expect, test } from "@playwright/test";
import { loadYoga } from "yoga-layout/load";

import { clippedText } from "./host/clipped-text";
import { DISPLAYS } from "./host/display";
import { Tablet } from "./host/tablet";
import { Pilot } from "./support/pilot";

// Each kind of check is shown a screen that must fail it.

let lastTag = 1;
const node = (type, props, ...children) => ({ tag: ++lastTag, type, props, children });
const box = (props, ...children) => node("RCTView", props, ...children);
const text = (words, props = {}) => node("RCTText", props, node("RCTRawText", { text: words }));

/** Launches an app that shows `content` clear of the status bar, and then runs `script`. */
async function launch(content, script = "") {
	const screen = JSON.stringify([box({ padding: 50 }, content)]);
	const app = `RN$AppRegistry = { runApplication() { nativeFabricUIManager.completeRoot(1, ${screen}); ${script} } }`;
	const tablet = new Tablet("android", new Script(app), await loadYoga());
	await tablet.launch();
	tablet.disk.erase();
	return tablet;
}

for (const [name, script] of Object.entries({
	"an exception at launch": "throw new Error('Boom')",
	"an exception in a timer": "setTimeout(() => { throw new Error('Boom') }, 100)",
	"an exception that React Native catches": "RN$handleException(new Error('Boom'))",
	"a logged warning": "nativeLoggingHook('Boom', 2)",
})) {
	test(`${name} is a fault`, async () => {
		expect([...(await launch(box({}), script)).faults]).toEqual([expect.stringContaining("Boom")]);
	});
}

for (const [fault, content] of Object.entries({
	outlineWidth: node("RNCAndroidDropdownPicker", { backgroundColor: -1, outlineWidth: 0 }),
	"the keypad number-pad": node("RCTSinglelineTextInputView", { keyboardType: "number-pad" }),
	"a path that is not all numbers": node("RNSVGSvgView", {}, node("RNSVGPath", { d: "M0 0L5 NaN" })),
})) {
	test(`${fault} is a fatal prop`, async () => {
		expect([...(await launch(content)).faults]).toEqual([`${content.type} does not survive ${fault}`]);
	});
}

for (const [fault, content] of Object.entries({
	'"Max assumed" is cut short': text("Max assumed", { width: 100, numberOfLines: 1 }),
	'"STRUCTURAL" breaks in the middle of a word': text("STRUCTURAL", { width: 100 }),
	'"Stop margin" is higher than its view': text("Stop margin", { width: 90, height: 20 }),
	'"42,300" overflows its field': node("AndroidTextInput", { text: "42,300", width: 52 }),
	'"Overweight by" reaches out of its box': box(
		{ height: 19, overflow: "hidden" },
		box({ height: 99, width: 110 }, text("Overweight by")),
	),
	'"142" lies over "139"': box({}, text("139"), text("142", { position: "absolute", left: 27 })),
})) {
	test(`with large text only, ${fault}`, async () => {
		const { screen } = await launch(content);
		expect(clippedText(screen)).toEqual([]);
		screen.setDisplay(DISPLAYS["landscape-large"]);
		expect(clippedText(screen)).toEqual([fault]);
	});
}

test("text under a system bar is clipped, but text that can be scrolled to is only out of view", async () => {
	const fixed = await launch(text("Save", { top: 740 }));
	expect(clippedText(fixed.screen)).toEqual(['"Save" reaches out of its box']);

	const scrolled = await launch(node("RCTScrollView", { height: 100 }, box({ paddingTop: 900 }, text("Save"))));
	const pilot = new Pilot(scrolled);
	expect(clippedText(scrolled.screen)).toEqual([]);
	expect(pilot.sees(pilot.findText("Save"))).toBe(false);
});

test("a wrong figure fails", async () => {
	const pilot = new Pilot(await launch(box({ role: "group", accessibilityLabel: "V1" }, text("V1"), text("139 kt"))));
	pilot.expectFigures({ V1: "139 kt" });
	expect(() => pilot.expectFigures({ V1: "39 kt" })).toThrow("39 kt");
});
