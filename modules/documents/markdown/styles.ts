import { StyleSheet } from "react-native";

import { FONT, LETTERING } from "@/constants/lettering";
import { CORNER, GAP } from "@/constants/metrics";
import type { Palette } from "@/constants/palettes";

import { MONOSPACE } from "../monospace";

/** The keys are the library's names for the parts of a document. */
export function markdownStyles(palette: Palette) {
	const heading = { marginTop: GAP.normal };
	const minorHeading = { ...heading, ...LETTERING.strong };
	const cell = { padding: GAP.close };
	const code = {
		fontFamily: MONOSPACE,
		borderColor: palette.line,
		backgroundColor: palette.card,
	};
	return StyleSheet.create({
		body: { ...LETTERING.body, color: palette.text },
		paragraph: { marginTop: GAP.tight, marginBottom: GAP.tight },
		heading1: { ...heading, ...LETTERING.figure },
		heading2: { ...heading, ...LETTERING.title },
		heading3: { ...heading, ...LETTERING.heading },
		heading4: minorHeading,
		heading5: minorHeading,
		heading6: minorHeading,
		strong: { fontFamily: FONT.semibold, fontWeight: "normal" },
		link: { textDecorationLine: "none" },
		list_item: { gap: GAP.close, marginVertical: GAP.hair },
		hr: { backgroundColor: palette.line },
		blockquote: {
			marginLeft: 0,
			paddingHorizontal: GAP.normal,
			borderColor: palette.accent,
			backgroundColor: palette.card,
		},
		code_inline: { ...code, padding: 0, borderWidth: 0 },
		code_block: code,
		fence: code,
		table: { flex: 1, borderColor: palette.line, borderBottomWidth: 0, borderRadius: CORNER.mark },
		thead: { fontFamily: FONT.semibold, backgroundColor: palette.card },
		tr: { borderColor: palette.line },
		th: cell,
		td: cell,
	});
}
