import { Errata, MeasureMode, type Yoga } from "yoga-layout/load";

import { type Display, INSETS, PIXELS_PER_POINT, type Platform } from "./display";
import { applyStyle } from "./style";
import { shape, typeset } from "./text";
import { type ShadowNode, View } from "./view";

export const ROOT_TAG = 1;

/** What these hold is drawn by the view itself. */
const LEAVES = ["text", "input", "svg"];

/** The sheet in which an iPad shows a modal screen. */
const SHEET = { width: 704, margin: 44 };

/** The native views: it mounts what React commits, lays it out with Yoga, and tells the app where things are. */
export class Screen {
	views = new Map<number, View>();
	/** The tags of the views that were created or changed, since someone cleared it. */
	touched = new Set<number>();
	/** Hands an event to React. */
	send: (view: View, type: string, payload?: object) => void;
	onProps = (_view: View) => {};

	#committed: ShadowNode = { tag: ROOT_TAG, type: "RootView", props: {}, children: [], instance: null };
	#hasNews = false;
	#config;
	#unstyled;

	constructor(
		readonly yoga: Yoga,
		readonly platform: Platform,
		public display: Display,
	) {
		this.#config = yoga.Config.create();
		// As React Native sets it.
		this.#config.setErrata(Errata.All);
		this.#config.setPointScaleFactor(PIXELS_PER_POINT);
		this.#unstyled = yoga.Node.create(this.#config);
	}

	get insets() {
		return INSETS[this.platform];
	}

	/** The app's window, and then each dialog over it. */
	get windows(): View[] {
		return [this.layOut(), ...[...this.views.values()].filter(({ kind }) => kind === "dialog")];
	}

	commit(children: ShadowNode[]) {
		this.#committed = { ...this.#committed, children };
	}

	setDisplay(display: Display) {
		this.display = display;
		for (const view of this.views.values()) this.#restyle(view);
		this.commit(this.#committed.children);
	}

	/** Brings the views up to date with the last commit, and gives their root. */
	layOut(): View {
		if (this.views.get(ROOT_TAG)?.node !== this.#committed) {
			this.#mount(this.#committed).yoga.calculateLayout(this.display.width, this.display.height);
			this.#hasNews = true;
		}
		return this.views.get(ROOT_TAG);
	}

	/** The events that tell the app of a new layout, ready to be sent. */
	takeLayoutEvents(): (() => void)[] {
		this.layOut();
		if (!this.#hasNews) return [];
		this.#hasNews = false;
		const events = [];
		for (const view of this.views.values()) {
			// Content that has shrunk takes the scroll position with it.
			if (view.scroll.x || view.scroll.y) events.push(() => this.scrollTo(view, view.scroll));
			const providesInsets = view.node.type === "RNCSafeAreaProvider";
			if (!view.props.onLayout && !providesInsets) continue;
			const { frame } = view;
			if (view.reportedFrame === JSON.stringify(frame)) continue;
			view.reportedFrame = JSON.stringify(frame);
			if (providesInsets) events.push(() => this.send(view, "topInsetsChange", { insets: this.insets, frame }));
			else events.push(() => this.send(view, "topLayout", { layout: frame }));
		}
		return events;
	}

	/** Goes as far as the content allows. */
	scrollTo(scroller: View, { x = 0, y = 0 }) {
		if (!this.views.has(scroller.node.tag)) return;
		const [window, content] = [scroller.frame, scroller.children.at(-1).frame];
		const offset = {
			x: Math.max(0, Math.min(x, content.width - window.width)),
			y: Math.max(0, Math.min(y, content.height - window.height)),
		};
		if (offset.x === scroller.scroll.x && offset.y === scroller.scroll.y) return;
		scroller.scroll = offset;
		this.send(scroller, "topScroll", { contentOffset: offset, contentSize: content, layoutMeasurement: window });
	}

	#mount(node: ShadowNode): View {
		const mounted = this.views.get(node.tag);
		if (mounted?.node === node) return mounted;
		const view = mounted ?? this.#create(node);
		const isLeaf = LEAVES.includes(view.kind);
		const before = mounted?.node;
		view.node = node;
		if (isLeaf) this.#touchWithin(view.kind, node, before);
		if (node.props !== before?.props || isLeaf) this.#restyle(view);
		if (node.props !== before?.props) {
			this.touched.add(node.tag);
			this.onProps(view);
		}
		if (!isLeaf) this.#adopt(view, node.children);
		return view;
	}

	/** A text is one view with all that is nested in it, but each shape of a drawing is a view of its own. */
	#touchWithin(kind: string, node: ShadowNode, before?: ShadowNode) {
		const flatten = (each?: ShadowNode) => each?.children.flatMap((child) => [child, ...flatten(child)]) ?? [];
		const [parts, oldParts] = [flatten(node), flatten(before)];
		const oldProps = new Set(oldParts.map(({ props }) => props));
		const changed = parts.filter(({ props }) => !oldProps.has(props));
		if (kind === "svg") changed.forEach(({ tag }) => this.touched.add(tag));
		else if (changed.length > 0 || parts.length !== oldParts.length) this.touched.add(node.tag);
	}

	#create(node: ShadowNode): View {
		const view = new View(node, this.yoga.Node.create(this.#config));
		this.views.set(node.tag, view);
		if (view.kind === "text" || view.kind === "input") {
			view.yoga.setMeasureFunc((width, mode) => this.#measure(view, mode === MeasureMode.Undefined ? Infinity : width));
		}
		return view;
	}

	#measure({ kind, node, props }: View, maxWidth: number) {
		const { fontScale } = this.display;
		const { width, height } = typeset(node, maxWidth, fontScale);
		const isOneLine = kind === "input" && !(props.multiline && height);
		return { width: Math.ceil(width), height: Math.ceil(isOneLine ? shape("I", props, fontScale).height : height) };
	}

	#adopt(parent: View, nodes: ShadowNode[]) {
		const children = nodes.map((node) => this.#mount(node));
		const before = parent.children;
		if (children.length === before.length && children.every((child, index) => child === before[index])) return;
		for (const child of before) {
			parent.yoga.removeChild(child.yoga);
			if (!children.includes(child)) this.#unmount(child);
		}
		children.forEach((child, index) => {
			child.parent = parent;
			parent.yoga.insertChild(child.yoga, index);
		});
		parent.children = children;
	}

	#unmount(view: View) {
		view.children.forEach((child) => this.#unmount(child));
		this.views.delete(view.node.tag);
		view.yoga.free();
	}

	#restyle(view: View) {
		view.yoga.copyStyle(this.#unstyled);
		applyStyle(view.yoga, { ...view.props, ...this.#nativeStyle(view) });
		if (view.kind === "text" || view.kind === "input") view.yoga.markDirty();
	}

	/** The few views that take their size from the system. */
	#nativeStyle({ kind, node, props }: View) {
		const { width, height } = this.display;
		if (kind === "dialog") return { position: "absolute", width, height };
		if (node.type === "RNCSafeAreaView") {
			const padding = (edge: string) => (props.edges[edge] === "off" ? undefined : this.insets[edge]);
			return { paddingTop: padding("top"), paddingBottom: padding("bottom") };
		}
		if (this.platform === "ios" && props.stackPresentation === "modal") {
			const side = (width - SHEET.width) / 2;
			return { position: "absolute", left: side, right: side, top: SHEET.margin, bottom: SHEET.margin };
		}
		return {};
	}
}
