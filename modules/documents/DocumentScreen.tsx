import { router, useLocalSearchParams } from "expo-router";
import { lazy, Suspense, useState } from "react";
import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { EmptyState, Spinner } from "@/components/EmptyState";
import { Unavailable } from "@/components/cockpit/Unavailable";
import { GAP } from "@/constants/metrics";
import { type DocumentFile, useDocumentContent, useDocuments } from "@/hooks/useDocuments";
import { text } from "@/i18n";

import { DocumentBar } from "./DocumentBar";
import { PlainTextViewer } from "./PlainTextViewer";
import { ViewerFailure } from "./ViewerFailure";
import { markOpened } from "./useOpened";

const words = text.documents;

const notLoaded = () => ({ default: () => <ViewerFailure reason="viewer" /> });

// The viewers' libraries are large, so they load with the first document and not with the app.
const MarkdownViewer = lazy(() =>
	import("./markdown/MarkdownViewer").then((module) => ({ default: module.MarkdownViewer }), notLoaded),
);
const PdfViewer = lazy(() => import("./pdf/PdfViewer").then((module) => ({ default: module.PdfViewer }), notLoaded));

export function DocumentScreen() {
	const { id } = useLocalSearchParams<{ id: string }>();
	const file = useDocuments().find((each) => each.id === id);
	const [firstVersion] = useState(file?.version);

	if (!file) {
		return (
			<EmptyState icon="document-outline" {...words.gone}>
				<Button label={words.openLibrary} onPress={() => router.dismissTo("/documents")} />
			</EmptyState>
		);
	}
	// The user may be on another screen when a revision arrives, so it stays new until they open it themselves.
	const wasReplaced = firstVersion !== undefined && firstVersion !== file.version;
	function onShown() {
		if (file && !wasReplaced) markOpened(file);
	}
	return (
		<>
			{wasReplaced && <Banner signal="caution" title={words.revisedWhileOpen(file.version)} style={styles.notice} />}
			<Suspense fallback={<Spinner />}>
				<Viewer key={file.version} file={file} onShown={onShown} />
			</Suspense>
		</>
	);
}

function Viewer({ file, onShown }: { file: DocumentFile; onShown: () => void }) {
	const content = useDocumentContent(file);
	if (content.status !== "ready") return <Unavailable status={content.status} />;

	const { value } = content;
	if (value.format === "pdf") return <PdfViewer file={file} source={value.source} onShown={onShown} />;
	return (
		<>
			<DocumentBar file={file} />
			{file.isPlainText ? (
				<PlainTextViewer text={value.text} onShown={onShown} />
			) : (
				<MarkdownViewer markdown={value.text} onShown={onShown} />
			)}
		</>
	);
}

const styles = StyleSheet.create({ notice: { margin: GAP.close } });
