import type { ShadowNode } from "./view";

const given = (props, name: RegExp) => Object.keys(props).filter((key) => name.test(key) && props[key] !== null);
const withShapes = (node: ShadowNode) => [node, ...node.children.flatMap(withShapes)];

/** Each rule names the props at fault, and comes from reading the native source. */
const RULES: ((node: ShadowNode) => string[])[] = [
	// React Native wraps the background to draw these. ReactPicker.java then misses its own layer, at the next colour.
	({ type, props }) => (/^RNCAndroid\w+Picker$/.test(type) ? given(props, /^(outline|boxShadow)/) : []),

	// iPadOS 26 floats these keypads over the screen, where they swallow the next tap.
	({ type, props }) =>
		/^RCT\w*TextInput/.test(type) && /-pad$|^numeric$/.test(props.keyboardType)
			? [`the keypad ${props.keyboardType}`]
			: [],

	// react-native-svg's path parser throws on what is not a number.
	(node) =>
		node.type.startsWith("RNSVG") && withShapes(node).some(({ props }) => /NaN|Infinity|undefined/.test(props.d ?? ""))
			? ["a path that is not all numbers"]
			: [],
];

/** What a native view is known not to survive. */
export const fatalProps = (node: ShadowNode) =>
	RULES.flatMap((rule) => rule(node)).map((prop) => `${node.type} does not survive ${prop}`);
