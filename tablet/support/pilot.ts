import { mkdirSync, writeFileSync } from "node:fs";
import path from "node:path";

import { expect } from "@playwright/test";

import { overhang } from "../host/box";
import { clippedText } from "../host/clipped-text";
import { DISPLAYS } from "../host/display";
import { paint } from "../host/paint";
import type { Tablet } from "../host/tablet";
import type { View } from "../host/view";

const PICTURES = path.join(__dirname, "../pictures");

const TAPPABLE = ["button", "tab", "radio", "checkbox", "switch", "link"];
const TOAST_MS = 10_000;

type Name = string | RegExp;

const matches = (name: Name, text: string) => (typeof name === "string" ? text === name : name.test(text));

/** A user's hands and eyes. Controls are found by role and name, in the front window only. */
export class Pilot {
	#typedCount = 0;

	constructor(readonly tablet: Tablet) {}

	get window(): View {
		return this.tablet.screen.windows.at(-1);
	}

	findAll(roles: string | string[], name: Name = /./, within = this.window): View[] {
		return within.contents.filter((view) => [roles].flat().includes(view.role) && matches(name, view.name));
	}

	find(roles: string | string[], name: Name, within = this.window): View {
		const [found] = this.findAll(roles, name, within);
		if (found) return found;
		const names = this.findAll(roles, /./, within).map((view) => view.name);
		throw new Error(`No ${[roles].flat().join(" or ")} is named ${name}. There are: ${names.join(" | ")}`);
	}

	findText(words: Name, within = this.window): View {
		const found = within.contents.find((view) => view.kind === "text" && matches(words, view.text));
		if (!found) throw new Error(`No text reads ${words}. The screen says: ${within.text}`);
		return found;
	}

	/** Whether all of it can be seen without scrolling. */
	sees(view: View): boolean {
		const hidden = overhang(view.box, view.visiblePart());
		return hidden.x < 1 && hidden.y < 1;
	}

	async scrollTo(view: View) {
		for (const scroller of view.ancestors.filter(({ scrollAxis }) => scrollAxis)) {
			if (this.sees(view)) return;
			const [axis, { box, scroll }] = [scroller.scrollAxis, scroller];
			await this.tablet.act(() =>
				this.tablet.screen.scrollTo(scroller, { [axis]: scroll[axis] + view.box[axis] - box[axis] }),
			);
		}
	}

	async tap(target: Name | View) {
		const view = typeof target === "string" || target instanceof RegExp ? this.find(TAPPABLE, target) : target;
		if (view.props.accessibilityState?.disabled) throw new Error(`"${view.name}" is disabled`);
		await this.scrollTo(view);
		const { screen, clock } = this.tablet;
		const { x, y } = view.box;
		const touch = { identifier: 0, target: view.node.tag, pageX: x, pageY: y, timestamp: clock.now + 1 };
		await this.tablet.act(
			() => screen.send(view, "topTouchStart", { ...touch, touches: [touch], changedTouches: [touch] }),
			0,
		);
		await this.tablet.act(() => screen.send(view, "topTouchEnd", { ...touch, touches: [], changedTouches: [touch] }));
	}

	openTab = (name: string) => this.tap(this.find("tab", name));

	send = (view: View, event: string, payload = {}) =>
		this.tablet.act(() => this.tablet.screen.send(view, event, payload));

	/** One change of what a field holds, for `Tablet.act`. */
	keystroke(field: View, text: string) {
		this.tablet.screen.send(field, "topChange", { text, eventCount: ++this.#typedCount });
	}

	/** Types or chooses each entry, in order, by the label of its control. */
	async enter(entries: Record<string, string | number>) {
		for (const [label, value] of Object.entries(entries)) {
			const control = this.findAll(["textbox", "combobox", "radiogroup"], label)[0] ?? this.find("button", label);
			if (control.role === "textbox") await this.#type(control, String(value));
			else if (control.role === "radiogroup") await this.tap(this.find("radio", String(value), control));
			else await this.#pick(control, String(value));
		}
	}

	async #type(field: View, text: string) {
		if (field.props.editable === false) throw new Error(`"${field.name}" is disabled`);
		await this.scrollTo(field);
		await this.send(field, "topFocus");
		await this.tablet.act(() => this.keystroke(field, text));
		await this.send(field, "topBlur");
	}

	/** Android's picker is the control itself. On iOS a button opens a dialog with the wheel. */
	async #pick(control: View, label: string) {
		const isWheel = control.role === "button";
		if (isWheel) await this.tap(control);
		const picker = isWheel ? this.window.contents.find(({ kind }) => kind === "picker") : control;
		const { items } = picker.props;
		expect(items.map((item) => item.label)).toContain(label);
		const index = items.findIndex((item) => item.label === label);
		if (!isWheel) return this.send(picker, "topSelect", { position: index });
		await this.send(picker, "topChange", { newIndex: index, newValue: items[index].value });
		await this.tap("Done");
	}

	/** Each figure reads as given, unit included: `{ V1: "139 kt" }`. */
	expectFigures(figures: Record<string, string>) {
		for (const [name, value] of Object.entries(figures)) {
			const texts = this.find("group", name).contents.map(({ text }) => text);
			expect(texts, name).toContain(value);
		}
	}

	/**
	 * Saves a picture of the screen on each display, and fails the test for clipped text.
	 * `inView` gives, by display, the views that must show without scrolling.
	 */
	async inspect(name: string, inView: Record<string, () => View[]> = {}) {
		const { tablet } = this;
		await tablet.wait(TOAST_MS);
		const { window } = this;
		for (const [displayName, display] of Object.entries(DISPLAYS)) {
			await tablet.setDisplay(display);
			if (this.window !== window) throw new Error(`${name}: the change to ${displayName} closed the dialog`);
			const scrollers = this.window.contents.filter(({ scrollAxis }) => scrollAxis && inView[displayName]);
			await tablet.act(() => scrollers.forEach((scroller) => tablet.screen.scrollTo(scroller, {})));
			const folder = path.join(PICTURES, `${tablet.platform}-${displayName}`);
			mkdirSync(folder, { recursive: true });
			writeFileSync(path.join(folder, `${name.toLowerCase().replaceAll(" ", "-")}.png`), await paint(tablet.screen));

			const outOfView = (inView[displayName]?.() ?? []).filter((view) => !this.sees(view));
			const faults = [...clippedText(tablet.screen), ...outOfView.map((view) => `"${view.name}" needs scrolling`)];
			faults.forEach((fault) => tablet.faults.add(`${name}, ${displayName}: ${fault}`));
		}
		await tablet.setDisplay(DISPLAYS.landscape);
	}
}
