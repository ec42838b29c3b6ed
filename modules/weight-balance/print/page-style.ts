import { markup } from "./markup";

/** Black on white, and short enough for both A4 and Letter. */
export const PAGE_STYLE = markup`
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
	svg { width: 100%; font-size: 11px; }
	.total td { border-top: 1px solid #999; font-weight: bold; }
	.balance td:nth-child(4) { font-weight: bold; }
	.notice { margin-top: 2mm; padding: 1mm 2mm; border: 1px solid; font-size: 8.5pt; }
	.entry { display: inline-block; margin-right: 4mm; }
	.entry b::before { content: ": "; font-weight: normal; }
	.small { font-size: 7.5pt; }
	.columns { display: flex; gap: 6mm; }
	.columns section { flex: 1; }
	.point text { font-size: 13px; font-weight: bold; stroke: #fff; stroke-width: 3px; paint-order: stroke; }
	.changes { min-height: 14mm; margin-top: 1mm; }
	.signatures { display: flex; gap: 8mm; margin: 12mm 0 2mm; }
	.signatures p { flex: 1; padding-top: 1mm; border-top: 1px solid; font-size: 8.5pt; }
`;
