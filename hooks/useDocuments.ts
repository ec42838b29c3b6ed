import { useEffect, useState } from "react";

import type { PackageFileOf } from "@/contract/package";
import { Failure } from "@/services/failure";
import { packageFileSource, readVerifiedText } from "@/services/package-files";
import type { FileSource } from "@/services/platform";
import type { Loadable } from "@/store/package-content";
import { syncNow } from "@/store/sync";
import { useSession } from "@/store/useSession";
import { useLastSync } from "@/store/useSync";

import { usePackageFiles } from "./usePublished";

export type DocumentFile = PackageFileOf<"document">;

/** A PDF's `source` has a `uri` on a tablet, and `bytes` in a browser. */
export type DocumentContent = { format: "md"; text: string } | { format: "pdf"; source: FileSource };

/** The documents that are on the device. */
export const useDocuments = (): DocumentFile[] => usePackageFiles("document");

/** Android leaves it in the text, where it would hide a heading on the first line. */
const BYTE_ORDER_MARK = /^\uFEFF/;

async function open(userId: string, file: DocumentFile): Promise<Loadable<DocumentContent>> {
	try {
		const value: DocumentContent =
			file.format === "md"
				? { format: "md", text: (await readVerifiedText(userId, file)).replace(BYTE_ORDER_MARK, "") }
				: { format: "pdf", source: await packageFileSource(userId, file) };
		return { status: "ready", value };
	} catch (error) {
		// The file is gone by now, so a sync fetches it again.
		if (error instanceof Failure) void syncNow();
		return { status: "damaged" };
	}
}

const LOADING = { status: "loading" } as const;
const MISSING = { status: "missing" } as const;

/** Opens a document, and holds it only while the screen does. */
export function useDocumentContent(file: DocumentFile | undefined): Loadable<DocumentContent> {
	const userId = useSession(({ session }) => session?.user.id);
	const [opened, setOpened] = useState<{ checksum: string; content: Loadable<DocumentContent> }>();
	const content = file && opened?.checksum === file.checksum ? opened.content : null;
	const isDamaged = content?.status === "damaged";

	useEffect(() => {
		if (!isDamaged) return;
		return useLastSync.subscribe((sync, before) => sync.succeededAt !== before.succeededAt && setOpened(undefined));
	}, [isDamaged]);

	useEffect(() => {
		if (!userId || !file || content) return;
		let isWanted = true;
		void open(userId, file).then((read) => isWanted && setOpened({ checksum: file.checksum, content: read }));
		return () => {
			isWanted = false;
		};
	}, [content, file, userId]);

	return file ? (content ?? LOADING) : MISSING;
}
