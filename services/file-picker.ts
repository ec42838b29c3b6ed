import { type DocumentPickerAsset, getDocumentAsync } from "expo-document-picker";

import { files } from "./files";

export type PickedFile = DocumentPickerAsset;

/** `null` if the user cancels. */
export async function pickFile(): Promise<PickedFile | null> {
	const { assets } = await getDocumentAsync({ base64: false });
	return assets?.[0] ?? null;
}

/** Frees the room that picked files take. What fails to go now goes the next time. */
export const releasePickedFiles = () => void files.removePicked().catch(() => {});

/** A browser uploads its `File`. React Native streams the file at a URI, which the DOM's types do not describe. */
export function asFormData({ file, uri, name, mimeType = "application/octet-stream" }: PickedFile): FormData {
	const form = new FormData();
	form.append("file", file ?? ({ uri, name, type: mimeType } as unknown as Blob));
	return form;
}
