import { type Markup, markup } from "./markup";

/** Black on white, with margins that suit both A4 and Letter. */
const BASE_STYLE = markup`
	@page { margin: 10mm 12mm; }
	* { box-sizing: border-box; margin: 0; }
	body { padding: 0 1px; font: 9.5pt/1.35 Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere; }
	header { display: flex; justify-content: space-between; align-items: baseline; padding-bottom: 2mm; }
	header { border-bottom: 2px solid; }
	h1 { font-size: 17pt; letter-spacing: 1px; }
	h1 span { margin-left: 3mm; padding: 0 2mm; border: 2px solid; font-size: 14pt; }
	h2, th, dt { font-size: 7pt; font-weight: bold; letter-spacing: 0.5px; text-transform: uppercase; }
	h2, th { padding-bottom: 0.5mm; border-bottom: 1px solid; }
	h2 { margin-bottom: 1mm; }
	dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 1mm 4mm; margin-top: 2.5mm; }
	dd { font-size: 11pt; font-weight: bold; }
	section { margin-top: 4mm; }
	table { width: 100%; margin-bottom: 3mm; border-collapse: collapse; }
	td, th { padding-left: 2mm; text-align: right; white-space: nowrap; }
	td { padding-block: 0.4mm; }
	td:first-child, th:first-child { padding-left: 0; text-align: left; }
	.total td { border-top: 1px solid #999; font-weight: bold; }
	.notice { margin-top: 2mm; padding: 1mm 2mm; border: 1px solid; font-size: 8.5pt; }
	.entry { display: inline-block; margin-right: 4mm; }
	.entry b::before { content: ": "; font-weight: normal; }
	.small { font-size: 7.5pt; }
	.columns { display: flex; gap: 6mm; break-inside: avoid; }
	.columns section { flex: 1; }
`;

export type NamedValue = [name: string, value: string];

/** `style` adds to the style that every print-out shares. */
export const printedPage = ({ title, style, body }: { title: string; style?: Markup; body: Markup }) =>
	markup`<!doctype html><html lang="en">
		<head><meta charset="utf-8"><title>${title}</title><style>${BASE_STYLE}${style}</style></head>
		<body>${body}</body></html>`.markup;

export const heads = (titles: string[]) => markup`<tr>${titles.map((title) => markup`<th>${title}</th>`)}</tr>`;

export const row = (cells: string[], look?: "total") =>
	markup`<tr class="${look}">${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;

/** Small names over large values, side by side. */
export const facts = (pairs: NamedValue[]) =>
	markup`<dl>${pairs.map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value}</dd></div>`)}</dl>`;

/** Names with their values, run together. A long list is set smaller, to save room. */
export const entries = (pairs: NamedValue[]) =>
	markup`<p class="${pairs.length > 8 && "small"}">
		${pairs.map(([name, value]) => markup`<span class="entry">${name}<b>${value}</b></span> `)}</p>`;

/** A warning in a box. */
export const notice = (title: string, detail?: string) => markup`<p class="notice"><b>${title}</b> ${detail}</p>`;
