import { useEffect, useRef, useState } from "react";
import type { ScrollView, ScrollViewProps, View } from "react-native";

/** The share of the window that shows ticked items after a scroll. */
const LOOK_BACK = 0.2;
/** So much of the item after the next one stays in view too. */
const LOOK_AHEAD = 48;

/** Scrolls a checklist whenever its next item is not in view, but not while `isHeld`. With no ticks, it goes to the top. */
export function useScrollToNext(ticked: number, isHeld: boolean) {
	const page = useRef<ScrollView>(null);
	const content = useRef<View>(null);
	const next = useRef<View>(null);
	const offset = useRef<number>(undefined);
	const [pageHeight, setPageHeight] = useState(0);

	useEffect(() => {
		if (isHeld || !pageHeight || !content.current) return;
		next.current?.measureLayout(content.current, (_left, top, _width, height) => {
			const from = offset.current;
			const isInView = from !== undefined && top >= from && top + height + LOOK_AHEAD <= from + pageHeight;
			if (isInView && ticked > 0) return;
			const above = Math.max(0, Math.min(pageHeight * LOOK_BACK, pageHeight - height - LOOK_AHEAD));
			page.current?.scrollTo({ y: ticked === 0 ? 0 : Math.max(0, top - above), animated: from !== undefined });
			offset.current = from ?? 0;
		});
	}, [ticked, isHeld, pageHeight]);

	const pageEvents: ScrollViewProps = {
		scrollEventThrottle: 16,
		onScroll: ({ nativeEvent }) => {
			offset.current = nativeEvent.contentOffset.y;
		},
		onLayout: ({ nativeEvent }) => setPageHeight(nativeEvent.layout.height),
	};
	return { page, pageEvents, content, next };
}
