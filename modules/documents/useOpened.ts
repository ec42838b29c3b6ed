import { z } from "zod";

import type { DocumentFile } from "@/hooks/useDocuments";
import { createUserStore } from "@/store/persisted";

const openedSchema = z.object({ revisions: z.record(z.string(), z.string()) });

/** The revision of each document that this user last opened, by the document's id. */
export const useOpened = createUserStore<z.infer<typeof openedSchema>>({
	name: "opened-documents",
	format: 1,
	schema: openedSchema,
	initial: { revisions: {} },
});

export function markOpened({ id, version }: DocumentFile): void {
	const { revisions } = useOpened.getState();
	if (revisions[id] !== version) useOpened.setState({ revisions: { ...revisions, [id]: version } });
}
