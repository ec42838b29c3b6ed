import { type Font, openSync } from "fontkit";

import type { ShadowNode } from "./view";

const INHERITED = [
	"allowFontScaling",
	"color",
	"fontFamily",
	"fontSize",
	"fontVariant",
	"letterSpacing",
	"lineHeight",
	"maxFontSizeMultiplier",
	"textTransform",
];

/** A line may end after a space, or after a hyphen that no digit follows. */
const WORDS = /\n| +|[^ \n]+?(?:-(?=[^\d ])|(?=[ \n]|$))/g;

/** Rounding to whole pixels must not start a new line. */
const SLACK = 0.5;

const fonts = new Map<string, Font>();
const shapedWords = new Map<string, ReturnType<Font["layout"]>>();

/** Inter stands in for any family that the app does not bundle. */
function fontOf(family = "") {
	const weight = /^Inter_(\w+)/.exec(family)?.[1] ?? "400Regular";
	const file = /ionicons/i.test(family)
		? "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf"
		: `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`;
	if (!fonts.has(file)) fonts.set(file, openSync(require.resolve(file)));
	return fonts.get(file);
}

/** The glyphs of a word, with its measures in points. */
export function shape(text: string, style, fontScale = 1) {
	const font = fontOf(style.fontFamily);
	const features = style.fontVariant?.includes("tabular-nums") ? ["tnum"] : [];
	const key = [style.fontFamily, features, text].join("|");
	if (!shapedWords.has(key)) shapedWords.set(key, font.layout(text, features));
	const { glyphs, positions, advanceWidth } = shapedWords.get(key);

	const zoom = style.allowFontScaling === false ? 1 : Math.min(fontScale, style.maxFontSizeMultiplier || Infinity);
	const unit = ((style.fontSize ?? 14) * zoom) / font.unitsPerEm;
	const spacing = style.letterSpacing ?? 0;
	return {
		...{ text, glyphs, positions, unit, spacing, color: style.color },
		width: advanceWidth * unit + spacing * glyphs.length,
		height: style.lineHeight ? style.lineHeight * zoom : (font.ascent - font.descent) * unit,
		/** From the middle of its line down to the baseline. */
		drop: ((font.ascent + font.descent) / 2) * unit,
	};
}

export type Word = ReturnType<typeof shape>;

function wordsOf({ props, children }: ShadowNode, outer, fontScale: number): Word[] {
	const style = Object.fromEntries(INHERITED.map((name) => [name, props[name] ?? outer[name]]));
	const own = props.secureTextEntry ? "•".repeat(props.text?.length) : (props.text ?? "");
	const shown = style.textTransform === "uppercase" ? own.toUpperCase() : own;
	return [
		...(shown.match(WORDS) ?? []).map((word) => shape(word, style, fontScale)),
		...children.flatMap((child) => wordsOf(child, style, fontScale)),
	];
}

const widthOf = (words: Word[]) => words.reduce((sum, { width }) => sum + width, 0);

function lineOf(words: Word[]) {
	const printed = words.slice(0, words.findLastIndex(({ text }) => text.trim()) + 1);
	const tallest = words.reduce((a, b) => (b.height > a.height ? b : a));
	return {
		words: printed,
		width: widthOf(printed),
		height: tallest.height,
		baseline: tallest.height / 2 + tallest.drop,
	};
}

/** Breaks a text, or what a field holds, into lines. */
export function typeset(node: ShadowNode, maxWidth: number, fontScale: number) {
	const rows: Word[][] = [[]];
	for (const word of wordsOf(node, {}, fontScale)) {
		const row = rows.at(-1);
		const fits = !word.text.trim() || row.length === 0 || widthOf(row) + word.width <= maxWidth + SLACK;
		if (fits) row.push(word);
		else rows.push([word]);
		if (word.text === "\n") rows.push([]);
	}
	const all = rows.filter((row) => row.length > 0).map(lineOf);
	const lines = all.slice(0, node.props.numberOfLines || undefined);
	const widest = Math.max(0, ...lines.map(({ width }) => width));
	const isCut = lines.length < all.length;
	return {
		lines,
		// The spaces at its end take room too.
		width: isCut ? maxWidth : Math.min(Math.max(widest, widthOf(rows.at(-1))), maxWidth),
		height: lines.reduce((sum, { height }) => sum + height, 0),
		/** It has more lines than it may show. */
		isCut,
		/** A single word is wider than the line. */
		isTooWide: widest > maxWidth + SLACK,
	};
}

/** The lines of a text or a field, each at its place in the window. */
export function placeText(view, fontScale: number) {
	const room = view.contentBox;
	const isOneLineField = view.kind === "input" && !view.props.multiline;
	const { placeholder, placeholderTextColor: color } = view.props;
	const node =
		placeholder && !view.text ? { ...view.node, props: { ...view.props, text: placeholder, color } } : view.node;
	const text = typeset(node, isOneLineField ? Infinity : room.width, fontScale);
	const share = { center: 0.5, right: 1 }[view.props.textAlign] ?? 0;
	let bottom = room.y + (isOneLineField ? (room.height - text.height) / 2 : 0);
	const lines = text.lines.map((line) => ({
		...line,
		x: room.x + Math.max(0, room.width - line.width) * share,
		y: (bottom += line.height) - line.height,
	}));
	return { ...text, lines, room };
}
