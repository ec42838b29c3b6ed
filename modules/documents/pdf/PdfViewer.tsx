import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { IconButton } from "@/components/Button";
import { Field } from "@/components/Field";
import { Row } from "@/components/Layout";
import { toast } from "@/components/Toasts";
import type { DocumentFile } from "@/hooks/useDocuments";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";
import type { FileSource } from "@/services/platform";

import { DocumentBar } from "../DocumentBar";
import { type FailureReason, ViewerFailure } from "../ViewerFailure";

import { PdfPages } from "./PdfPages";
import { bookmarkOf, setBookmark } from "./bookmarks";
import { ZOOMS } from "./pages-props";

const words = text.documents.pdf;

type Props = { file: DocumentFile; source: FileSource; onShown: () => void };

export function PdfViewer({ file, source, onShown }: Props) {
	const palette = usePalette();
	const [pageCount, setPageCount] = useState(0);
	const [page, setPage] = useState(() => bookmarkOf(file));
	const [target, setTarget] = useState({ page, zoom: 1 });
	const [failure, setFailure] = useState<FailureReason>();
	const { zoom } = target;
	useEffect(() => setBookmark(file, page), [file, page]);

	function goTo(wanted: number) {
		setPage(wanted);
		setTarget({ page: wanted, zoom });
	}
	const zoomBy = (step: number) => setTarget({ page, zoom: zoom + step });

	function onLoad(count: number) {
		setPageCount(count);
		onShown();
	}

	return (
		<>
			<DocumentBar file={file}>
				{pageCount > 0 && !failure && (
					<Row gap="tight" style={styles.controls}>
						<IconButton icon="chevron-up" label={words.previous} disabled={page <= 1} onPress={() => goTo(page - 1)} />
						<PageField page={page} pageCount={pageCount} onGo={goTo} />
						<IconButton
							icon="chevron-down"
							label={words.next}
							disabled={page >= pageCount}
							onPress={() => goTo(page + 1)}
						/>
						<IconButton
							outlined
							icon="remove"
							label={words.zoomOut}
							disabled={zoom <= ZOOMS.least}
							onPress={() => zoomBy(-ZOOMS.step)}
						/>
						<IconButton
							outlined
							icon="add"
							label={words.zoomIn}
							disabled={zoom >= ZOOMS.most}
							onPress={() => zoomBy(ZOOMS.step)}
						/>
					</Row>
				)}
			</DocumentBar>
			{failure ? (
				<ViewerFailure reason={failure} />
			) : (
				<View style={[styles.desk, { backgroundColor: palette.track }]}>
					<PdfPages source={source} target={target} onLoad={onLoad} onPage={setPage} onFailure={setFailure} />
				</View>
			)}
		</>
	);
}

/** Shows the page in view until another is typed. It goes there on leaving the field, since iOS's keypad has no Enter. */
function PageField({ page, pageCount, onGo }: { page: number; pageCount: number; onGo: (page: number) => void }) {
	const [typed, setTyped] = useState<string>();

	function go() {
		setTyped(undefined);
		if (!typed?.trim()) return;
		const wanted = Number(typed);
		if (Number.isInteger(wanted) && wanted >= 1 && wanted <= pageCount) onGo(wanted);
		else toast("caution", words.noSuchPage(pageCount));
	}

	return (
		<Field
			hideLabel
			label={words.goTo}
			keypad="whole"
			returnKeyType="go"
			suffix={words.of(pageCount)}
			value={typed ?? String(page)}
			onChange={setTyped}
			onBlur={go}
			style={styles.pageField}
		/>
	);
}

const styles = StyleSheet.create({
	desk: { flex: 1 },
	pageField: { width: 168, flexShrink: 1 },
	controls: { flexShrink: 1 },
});
