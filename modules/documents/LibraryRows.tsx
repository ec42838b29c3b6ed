import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Badge } from "@/components/Badge";
import { Icon } from "@/components/Icon";
import { Column } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { GAP } from "@/constants/metrics";
import { formatUtcDate } from "@/formats/utc";
import type { DocumentFile } from "@/hooks/useDocuments";
import { text } from "@/i18n";

import type { DocumentNode, ManualNode } from "./library-tree";

const words = text.documents;

export const revisionOf = (file: DocumentFile) => words.revision(file.version, formatUtcDate(file.publishedAt));

type ManualProps = { node: ManualNode; isUnfolded: boolean; onPress: () => void };

export function ManualRow({ node, isUnfolded, onPress }: ManualProps) {
	const newCount = node.documents.filter(({ isNew }) => isNew).length;
	return (
		<Touchable aria-expanded={isUnfolded} onPress={onPress} style={styles.manual}>
			<Icon name={isUnfolded ? "chevron-down" : "chevron-forward"} tone="muted" />
			<Column grow gap="hair">
				<Text look="heading">{node.name}</Text>
				<Text look="small" tone="muted">
					{words.count(node.documents.length)}
				</Text>
			</Column>
			{!isUnfolded && newCount > 0 && <Badge signal="accent" label={words.newCount(newCount)} />}
		</Touchable>
	);
}

/** Outside the tree, as a search result, it names its manual. */
export function DocumentRow({ node: { file, isNew }, isNested }: { node: DocumentNode; isNested: boolean }) {
	return (
		<View style={isNested && styles.nested}>
			<ListRow
				icon="document-text-outline"
				title={file.title}
				detail={isNested ? revisionOf(file) : `${file.manual} · ${revisionOf(file)}`}
				badges={isNew && <Badge signal="accent" label={words.isNew} />}
				onPress={() => router.push(`/documents/${file.id}`)}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	manual: { flexDirection: "row", alignItems: "center", gap: GAP.close, paddingVertical: GAP.tight },
	nested: { marginLeft: GAP.section + GAP.tight },
});
