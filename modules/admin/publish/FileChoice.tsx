import { useEffect, useState } from "react";

import { Button } from "@/components/Button";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { MAX_MARKDOWN_MB, maxUploadBytes, maxUploadMb } from "@/contract/admin";
import type { PackageKind } from "@/contract/package";
import { text } from "@/i18n";
import { type PickedFile, pickFile, releasePickedFiles } from "@/services/file-picker";

const words = text.admin.publish;

/** The file to upload. `usable` is `null` while there is none, or it is too large. */
export function useFileChoice(kind: PackageKind) {
	const [file, setFile] = useState<PickedFile | null>(null);
	const [notOpened, setNotOpened] = useState(false);
	useEffect(() => releasePickedFiles, []);

	function choose() {
		setNotOpened(false);
		pickFile().then(
			(picked) => setFile(picked ?? file),
			() => {
				setFile(null);
				setNotOpened(true);
			},
		);
	}

	const isTooLarge = (file?.size ?? 0) > maxUploadBytes(kind);
	const problem = isTooLarge ? words.tooLarge(maxUploadMb(kind)) : notOpened ? words.notOpened : undefined;
	return { kind, name: file?.name, usable: isTooLarge ? null : file, problem, choose };
}

type Props = { choice: ReturnType<typeof useFileChoice>; isRequired: boolean };

export function FileChoice({ choice: { kind, name, problem, choose }, isRequired }: Props) {
	const shownProblem = problem ?? (isRequired && !name ? words.noFile : undefined);
	return (
		<>
			<Row>
				<Button icon="attach-outline" label={words.choose} onPress={choose} />
				<Text look="small" numberOfLines={2} style={{ flex: 1 }}>
					{name}
				</Text>
			</Row>
			<Text look="small" tone={shownProblem ? "danger" : "muted"}>
				{shownProblem ?? words.accepts[kind](maxUploadMb(kind), MAX_MARKDOWN_MB)}
			</Text>
		</>
	);
}
