import type { ReactNode } from "react";

import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { GAP } from "@/constants/metrics";
import type { DocumentFile } from "@/hooks/useDocuments";
import { paletteStyles } from "@/hooks/usePalette";

import { revisionOf } from "./LibraryRows";

/** Says which revision of which document is open. Its children are the viewer's controls. */
export function DocumentBar({ file, children }: { file: DocumentFile; children?: ReactNode }) {
	const styles = useStyles();
	return (
		<Row wrap style={styles.bar}>
			<Column gap="hair" style={styles.name}>
				<Text look="strong" role="heading" aria-level={2} numberOfLines={2}>
					{file.title}
				</Text>
				<Text look="small" tone="muted">{`${file.manual} · ${revisionOf(file)}`}</Text>
			</Column>
			{children}
		</Row>
	);
}

const useStyles = paletteStyles((palette) => ({
	bar: {
		paddingHorizontal: GAP.wide,
		paddingVertical: GAP.close,
		borderBottomWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
	},
	name: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
}));
