import type { Box } from "./box";
import type { Screen } from "./screen";
import type { ShadowNode } from "./view";

const NOWHERE: Box = { x: 0, y: 0, width: 0, height: 0 };

const clone = (node: ShadowNode, children: ShadowNode[], changes?: object): ShadowNode => ({
	...node,
	children: [...children],
	props: changes ? { ...node.props, ...changes } : node.props,
});

/** The two native objects through which React Native's renderer builds the screen and asks about it. */
export function connectFabric(screen: Screen) {
	function viewOf({ tag }: ShadowNode) {
		screen.layOut();
		return screen.views.get(tag);
	}
	const boxOf = (node: ShadowNode) => viewOf(node)?.box ?? NOWHERE;
	const listed = ({ x, y, width, height }: Box) => [x, y, width, height];

	const geometry = {
		getBoundingClientRect: (node) => listed(boxOf(node)),
		measureInWindow: (node, answer) => answer(...listed(boxOf(node))),
		measure: (node, answer) => answer(...listed(viewOf(node)?.frame ?? NOWHERE), boxOf(node).x, boxOf(node).y),
		measureLayout(node, ancestor, _fail, answer) {
			const [box, origin, { scroll }] = [boxOf(node), boxOf(ancestor), viewOf(ancestor)];
			answer(box.x - origin.x + scroll.x, box.y - origin.y + scroll.y, box.width, box.height);
		},
	};

	function dispatchCommand(node: ShadowNode, command: string, [x, y]) {
		const view = viewOf(node);
		if (view && command === "scrollTo") screen.scrollTo(view, { x, y });
		if (view && command === "scrollToEnd") screen.scrollTo(view, { x: Infinity, y: Infinity });
	}

	const uiManager = {
		...geometry,
		createNode: (tag, type, _rootTag, props, instance) => ({ tag, type, props: props ?? {}, children: [], instance }),
		cloneNodeWithNewProps: (node, changes) => clone(node, node.children, changes),
		cloneNodeWithNewChildren: (node) => clone(node, []),
		cloneNodeWithNewChildrenAndProps: (node, changes) => clone(node, [], changes),
		appendChild: (parent, child) => parent.children.push(child),
		createChildSet: () => [],
		appendChildToSet: (set, child) => set.push(child),
		completeRoot: (_rootTag, children) => screen.commit(children),
		registerEventHandler(handler) {
			screen.send = ({ node }, type, payload) => handler(node.instance, type, { target: node.tag, ...payload });
		},
		dispatchCommand,
		setIsJSResponder() {},
		sendAccessibilityEvent() {},
		unstable_DiscreteEventPriority: 1,
		unstable_getCurrentEventPriority: () => 1,
	};

	const dom = { ...geometry, linkRootNode: (tag) => ({ tag }), isConnected: (node) => !!viewOf(node) };
	return { uiManager, dom };
}
