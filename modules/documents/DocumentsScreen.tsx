import { useState } from "react";

import { SearchField } from "@/components/SearchField";
import { SearchList } from "@/components/SearchList";
import { Unavailable } from "@/components/cockpit/Unavailable";
import { useDocuments } from "@/hooks/useDocuments";
import { text } from "@/i18n";

import { DocumentRow, ManualRow } from "./LibraryRows";
import { buildTree, type DocumentNode, type ManualNode, searchTree } from "./library-tree";
import { useOpened } from "./useOpened";

const words = text.documents;

/** A larger library starts with its manuals folded. */
const UNFOLDED_UP_TO = 20;

export function DocumentsScreen() {
	const files = useDocuments();
	const tree = buildTree(
		files,
		useOpened(({ revisions }) => revisions),
	);
	if (files.length === 0) return <Unavailable status="missing" hint={words.none} />;
	return <Library tree={tree} startsUnfolded={files.length <= UNFOLDED_UP_TO} />;
}

function Library({ tree, startsUnfolded }: { tree: ManualNode[]; startsUnfolded: boolean }) {
	const [query, setQuery] = useState("");
	const [unfolded, setUnfolded] = useState<Map<string, boolean>>(new Map());
	const sought = query.trim();

	const isUnfolded = ({ name }: ManualNode) => unfolded.get(name) ?? startsUnfolded;
	const toggle = (manual: ManualNode) => setUnfolded(new Map(unfolded).set(manual.name, !isUnfolded(manual)));
	const rows: (ManualNode | DocumentNode)[] = sought
		? searchTree(tree, sought)
		: tree.flatMap((manual) => [manual, ...(isUnfolded(manual) ? manual.documents : [])]);

	return (
		<SearchList
			toolbar={<SearchField label={words.search} value={query} onChange={setQuery} />}
			sought={sought}
			found={rows}
			row={(item) =>
				"file" in item ? (
					<DocumentRow node={item} isNested={!sought} />
				) : (
					<ManualRow node={item} isUnfolded={isUnfolded(item)} onPress={() => toggle(item)} />
				)
			}
		/>
	);
}
