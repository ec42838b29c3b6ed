import { markup } from "@/formats/print/markup";

export const SHEET_STYLE = markup`
	svg { width: 100%; font-size: 11px; }
	.balance td:nth-child(4) { font-weight: bold; }
	.point text { font-size: 13px; font-weight: bold; }
	.point text, .maximum text { stroke: #fff; stroke-width: 3px; paint-order: stroke; }
	.changes { min-height: 12mm; margin-top: 1mm; }
	.signatures { display: flex; gap: 8mm; margin: 9mm 0 2mm; break-inside: avoid; }
	.signatures p { flex: 1; padding-top: 1mm; border-top: 1px solid; font-size: 8.5pt; }
`;
