import type { Node as YogaNode } from "yoga-layout/load";

import { type Box, inset, intersect } from "./box";

/** What React's renderer hands to the native side. A change makes a new node with the same tag. */
export type ShadowNode = { tag: number; type: string; props: any; children: ShadowNode[]; instance: unknown };

/** The characters of the icon font. */
const ICONS = /[\ue000-\uf8ff]/g;

const textOf = ({ props, children }: ShadowNode) => props.text ?? children.map(textOf).join("");

/** One native view. */
export class View {
	parent?: View;
	children: View[] = [];
	scroll = { x: 0, y: 0 };
	/** The frame that the app was last told of. */
	reportedFrame = "";

	constructor(
		public node: ShadowNode,
		readonly yoga: YogaNode,
	) {}

	get props() {
		return this.node.props;
	}

	get kind() {
		const { type } = this.node;
		if (type === "RCTText") return "text";
		if (/TextInput/.test(type)) return "input";
		if (/^RNC\w*Picker$/.test(type)) return "picker";
		if (/^RNSVGSvgView/.test(type)) return "svg";
		if (/ScrollView$/.test(type)) return "scroller";
		return type === "RCTModalHostView" ? "dialog" : "box";
	}

	get scrollAxis() {
		if (this.kind !== "scroller") return undefined;
		return this.props.horizontal || /Horizontal/.test(this.node.type) ? "x" : "y";
	}

	get role(): string | undefined {
		return { input: "textbox", picker: "combobox" }[this.kind] ?? this.props.role ?? this.props.accessibilityRole;
	}

	/** What it shows, in reading order. */
	get text(): string {
		const isLeaf = this.kind === "text" || this.kind === "input";
		const text = isLeaf ? textOf(this.node) : this.shownChildren.map((child) => child.text).join(" ");
		return text.replace(ICONS, "").replace(/\s+/g, " ").trim();
	}

	/** What a screen reader calls it. */
	get name(): string {
		return this.props.accessibilityLabel ?? this.text;
	}

	/** Without the tabs that are not chosen, and the screens that lie under another. */
	get shownChildren() {
		const children = this.node.type === "RNSScreenStack" ? this.children.slice(-1) : this.children;
		return children.filter(({ props }) => props.display !== "none" && props.activityState !== 0);
	}

	/** Itself and all that is shown within it, but for dialogs, which have a window of their own. */
	get contents(): View[] {
		return [this, ...this.shownChildren.flatMap((child) => (child.kind === "dialog" ? [] : child.contents))];
	}

	/** From its parent up to its window. */
	get ancestors(): View[] {
		return this.parent && this.kind !== "dialog" ? [this.parent, ...this.parent.ancestors] : [];
	}

	/** Within its parent. */
	get frame(): Box {
		const { left, top, width, height } = this.yoga.getComputedLayout();
		return { x: left, y: top, width, height };
	}

	/** Within the window. */
	get box(): Box {
		const { frame, parent } = this;
		if (!parent || this.kind === "dialog") return { ...frame, x: 0, y: 0 };
		const { x, y } = parent.box;
		return { ...frame, x: x + frame.x - parent.scroll.x, y: y + frame.y - parent.scroll.y };
	}

	/** Its box less its border and padding. */
	get contentBox(): Box {
		const [left, top, right, bottom] = [0, 1, 2, 3].map(
			(edge) => this.yoga.getComputedBorder(edge) + this.yoga.getComputedPadding(edge),
		);
		return inset(this.box, { left, top, right, bottom });
	}

	get clips() {
		return this.kind === "scroller" || this.props.overflow === "hidden" || this.ancestors.length === 0;
	}

	/** The part of `box` that the views around this one let through. */
	visiblePart(box = this.box): Box {
		return this.ancestors.reduce((part, around) => (around.clips ? intersect(part, around.box) : part), box);
	}
}
