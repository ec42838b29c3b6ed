import { Align, Display, Edge, FlexDirection, Gutter, Justify, Overflow, PositionType, Wrap } from "yoga-layout/load";

/** From "space-between" to "SpaceBetween", which is how Yoga names its values and setters. */
const pascalCase = (words: string) => words.replace(/(?:^|-)(\w)/g, (_, letter) => letter.toUpperCase());

const SIZES = ["width", "height", "minWidth", "minHeight", "maxWidth", "maxHeight", "aspectRatio"];
const FLEX = ["flex", "flexGrow", "flexShrink", "flexBasis"];
const KEYWORDS = {
	flexDirection: FlexDirection,
	justifyContent: Justify,
	alignItems: Align,
	alignSelf: Align,
	alignContent: Align,
	overflow: Overflow,
	display: Display,
};
const SIDES = ["Left", "Top", "Right", "Bottom", "Start", "End"];

const SETTERS = {
	position: (yoga, value) => yoga.setPositionType(PositionType[pascalCase(value)]),
	flexWrap: (yoga, value) => yoga.setFlexWrap(Wrap[pascalCase(value)] ?? Wrap.NoWrap),
	inset: (yoga, value) => yoga.setPosition(Edge.All, value),
	gap: (yoga, value) => yoga.setGap(Gutter.All, value),
	rowGap: (yoga, value) => yoga.setGap(Gutter.Row, value),
	columnGap: (yoga, value) => yoga.setGap(Gutter.Column, value),
};
for (const name of [...SIZES, ...FLEX]) SETTERS[name] = (yoga, value) => yoga[`set${pascalCase(name)}`](value);
for (const [name, values] of Object.entries(KEYWORDS)) {
	SETTERS[name] = (yoga, value) => yoga[`set${pascalCase(name)}`](values[pascalCase(value)]);
}
for (const side of SIDES) SETTERS[side.toLowerCase()] = (yoga, value) => yoga.setPosition(Edge[side], value);
for (const side of ["", "Horizontal", "Vertical", ...SIDES]) {
	const edge = Edge[side || "All"];
	SETTERS[`margin${side}`] = (yoga, value) => yoga.setMargin(edge, value);
	SETTERS[`padding${side}`] = (yoga, value) => yoga.setPadding(edge, value);
	SETTERS[`border${side}Width`] = (yoga, value) => yoga.setBorder(edge, value);
}

/** Hands the props that concern layout to a Yoga node. */
export function applyStyle(yoga, props) {
	for (const [name, value] of Object.entries(props)) {
		if (value !== null && value !== undefined) SETTERS[name]?.(yoga, value);
	}
}
