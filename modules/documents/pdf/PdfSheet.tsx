import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { GAP } from "@/constants/metrics";
import { text } from "@/i18n";

import { type DrawnPage, drawPage, type OpenPdf } from "./pdfjs";

const words = text.documents.pdf;

type Props = { pdf: OpenPdf; number: number; top: number; width: number; height: number };

/** One page in a browser. After a zoom, the old drawing stays until the new one is ready. */
export function PdfSheet({ pdf, number, top, width, height }: Props) {
	const holder = useRef<HTMLDivElement>(null);
	const [flaw, setFlaw] = useState<DrawnPage["flaw"]>(null);

	useEffect(() => {
		const drawing = new AbortController();
		drawPage(pdf, number, { width, height }, drawing.signal).then(
			(drawn) => {
				if (drawing.signal.aborted) return;
				drawn.canvas.style.cssText = "width: 100%; height: 100%; object-fit: contain; object-position: top";
				holder.current?.replaceChildren(drawn.canvas);
				setFlaw(drawn.flaw);
			},
			() => drawing.signal.aborted || setFlaw("incomplete"),
		);
		return () => drawing.abort();
	}, [pdf, number, width, height]);

	return (
		<div role="group" aria-label={words.page(number)} style={{ position: "absolute", top, width, height }}>
			<div ref={holder} style={{ height }} />
			{flaw && <Banner signal={flaw === "blank" ? "accent" : "caution"} title={words[flaw]} style={styles.notice} />}
		</div>
	);
}

const styles = StyleSheet.create({
	notice: { position: "absolute", top: GAP.normal, left: GAP.normal, right: GAP.normal },
});
