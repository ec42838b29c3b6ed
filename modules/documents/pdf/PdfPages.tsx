import { useEffect, useRef } from "react";
import { StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";

import { Spinner } from "@/components/EmptyState";

import { type PdfPagesProps, ZOOMS } from "./pages-props";

const FIT_WIDTH = 0;

/**
 * Any change of a native prop makes Android load the file again, and iOS go back to `page`.
 * So those props follow the controls alone, and neither the scrolling nor the theme.
 */
export function PdfPages({ source, target, onLoad, onPage, onFailure }: PdfPagesProps) {
	const pdf = useRef<PdfRef>(null);
	const opening = useRef(target);
	// The prop alone would miss a second request for the same page. No command may reach a view that is still loading.
	useEffect(() => {
		if (target !== opening.current) pdf.current?.setPage(target.page);
	}, [target]);

	return (
		<Pdf
			ref={pdf}
			source={"uri" in source ? source : {}}
			trustAllCerts={false}
			fitPolicy={FIT_WIDTH}
			page={target.page}
			scale={target.zoom}
			minScale={ZOOMS.least}
			maxScale={ZOOMS.most}
			renderActivityIndicator={() => <Spinner />}
			onLoadComplete={onLoad}
			onPageChanged={onPage}
			// The library tells its errors apart only by their words.
			onError={({ message }) => onFailure(/password required/i.test(message) ? "locked" : "broken")}
			style={styles.pages}
		/>
	);
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: "transparent" } });
