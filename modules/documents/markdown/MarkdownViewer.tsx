import { useEffect } from "react";
import Markdown, { MarkdownIt } from "react-native-markdown-display";

import { usePalette } from "@/hooks/usePalette";

import { RULES } from "./rules";
import { markdownStyles } from "./styles";

/** HTML stays text. The library's own parser would also turn repair category "(C)" into a copyright sign. */
const parser = MarkdownIt({ html: false, typographer: false });

export function MarkdownViewer({ markdown, onShown }: { markdown: string; onShown: () => void }) {
	const style = markdownStyles(usePalette());
	useEffect(onShown, [onShown]);
	return (
		<Markdown markdownit={parser} rules={RULES} style={style}>
			{markdown}
		</Markdown>
	);
}
