import { z } from "zod";

import type { DocumentFile } from "@/hooks/useDocuments";
import { createUserStore } from "@/store/persisted";

const bookmarksSchema = z.object({
	byDocument: z.record(z.string(), z.object({ checksum: z.string(), page: z.int().positive() })),
});

/** The page at which this user left each PDF. */
const useBookmarks = createUserStore<z.infer<typeof bookmarksSchema>>({
	name: "pdf-bookmarks",
	format: 1,
	schema: bookmarksSchema,
	initial: { byDocument: {} },
});

/** A new revision opens at its start, since its pages may have moved. */
export function bookmarkOf({ id, checksum }: DocumentFile): number {
	const bookmark = useBookmarks.getState().byDocument[id];
	return bookmark?.checksum === checksum ? bookmark.page : 1;
}

export function setBookmark(file: DocumentFile, page: number): void {
	if (page === bookmarkOf(file)) return;
	const bookmark = { checksum: file.checksum, page };
	useBookmarks.setState(({ byDocument }) => ({ byDocument: { ...byDocument, [file.id]: bookmark } }));
}
