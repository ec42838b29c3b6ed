import { useEffect, useRef, useState } from "react";
import { StyleSheet } from "react-native";
import Pdf, { type PdfRef } from "react-native-pdf";

import { Spinner } from "@/components/EmptyState";

import { type PdfPagesProps, ZOOMS } from "./pages-props";

const FIT_WIDTH = 0;

/**
 * Any change of a native prop loads the whole file again, and on iOS goes back to `page`. Only a zoom needs that,
 * so pages are turned by command, and neither the scrolling nor the theme touches a prop.
 */
export function PdfPages({ source, target, onLoad, onPage, onFailure }: PdfPagesProps) {
	const pdf = useRef<PdfRef>(null);
	const [loadedAt, setLoadedAt] = useState(target);
	if (target.zoom !== loadedAt.zoom) setLoadedAt(target);
	useEffect(() => {
		if (target !== loadedAt) pdf.current?.setPage(target.page);
	}, [target, loadedAt]);

	return (
		<Pdf
			ref={pdf}
			source={"uri" in source ? source : {}}
			trustAllCerts={false}
			fitPolicy={FIT_WIDTH}
			page={loadedAt.page}
			scale={loadedAt.zoom}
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
