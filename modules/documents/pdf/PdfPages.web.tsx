import { useEffect, useEffectEvent, useLayoutEffect, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Spinner } from "@/components/EmptyState";
import { GAP, WIDTH } from "@/constants/metrics";
import { type Size, useSize } from "@/hooks/useSize";
import { text } from "@/i18n";

import { PdfSheet } from "./PdfSheet";
import type { PdfPagesProps } from "./pages-props";
import { type OpenPdf, openPdf } from "./pdfjs";

/** How many pages are drawn beyond each edge of the window. */
const SPARE_PAGES = 1;

export function PdfPages({ source, target, onLoad, onPage, onFailure }: PdfPagesProps) {
	const [pdf, setPdf] = useState<OpenPdf>();
	const { size: frame, gauge } = useSize("pdf-frame");

	const onOpened = useEffectEvent((opened: Awaited<ReturnType<typeof openPdf>>) => {
		if (typeof opened === "string") return onFailure(opened);
		setPdf(opened);
		onLoad(opened.document.numPages);
	});
	useEffect(() => {
		if (!("bytes" in source)) return;
		const closing = new AbortController();
		void openPdf(source.bytes, closing.signal).then((opened) => closing.signal.aborted || onOpened(opened));
		return () => closing.abort();
	}, [source]);

	return (
		<View style={styles.fill}>
			{gauge}
			{pdf && frame ? <Scroller {...{ pdf, frame, target, onPage }} /> : <Spinner />}
		</View>
	);
}

type ScrollerProps = Pick<PdfPagesProps, "target" | "onPage"> & { pdf: OpenPdf; frame: Size };

/** Every page has a slot of the same shape, so that the place of each is known without reading it. */
function Scroller({ pdf, frame, target, onPage }: ScrollerProps) {
	const pageCount = pdf.document.numPages;
	const width = Math.min(frame.width - 2 * GAP.wide, WIDTH.page) * target.zoom;
	const height = width * pdf.aspect;
	const pitch = Math.round(height + GAP.normal);

	const scroller = useRef<HTMLDivElement>(null);
	/** How many pages lie above the window's top edge. */
	const position = useRef(0);
	const lastZoom = useRef(target.zoom);
	const [topPage, setTopPage] = useState(target.page);

	// A request for a page goes to its top. A zoom keeps the place within the page.
	useLayoutEffect(() => {
		if (target.zoom === lastZoom.current) position.current = target.page - 1;
		lastZoom.current = target.zoom;
	}, [target]);
	useLayoutEffect(() => {
		scroller.current?.scrollTo({ top: position.current * pitch });
	}, [target, pitch]);

	function onScroll({ scrollTop }: HTMLDivElement) {
		position.current = scrollTop / pitch;
		setTopPage(Math.floor(position.current) + 1);
		const readingLine = scrollTop + Math.min(frame.height, pitch) / 2;
		onPage(Math.min(pageCount, Math.floor(readingLine / pitch) + 1));
	}

	const first = Math.max(1, topPage - SPARE_PAGES);
	const last = Math.min(pageCount, topPage + Math.ceil(frame.height / pitch) + SPARE_PAGES);
	const drawn = Array.from({ length: last - first + 1 }, (_, index) => first + index);
	// The last page too can be brought to the top.
	const length = (pageCount - 1) * pitch + Math.max(frame.height, pitch + GAP.normal);

	return (
		<div
			ref={scroller}
			role="document"
			aria-label={text.documents.pdf.pages}
			tabIndex={0}
			onScroll={({ currentTarget }) => onScroll(currentTarget)}
			style={{ position: "absolute", inset: 0, overflow: "auto", overflowAnchor: "none" }}
		>
			<div style={{ position: "relative", width, height: length, margin: "auto" }}>
				{drawn.map((number) => (
					<PdfSheet key={number} {...{ pdf, number, width, height }} top={GAP.normal + (number - 1) * pitch} />
				))}
			</div>
		</div>
	);
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
