import { useState } from "react";

import { Button } from "@/components/Button";
import { Column } from "@/components/Layout";
import { Text } from "@/components/Text";
import { text } from "@/i18n";

type Props = { label: string; disabled?: boolean; download: () => Promise<boolean> };

/** It says how it went beneath itself, since a dialog would cover a toast. */
export function DownloadButton({ label, disabled, download }: Props) {
	const [state, setState] = useState<"idle" | "busy" | "saved" | "failed">("idle");
	function start() {
		setState("busy");
		download().then(
			(isSaved) => setState(isSaved ? "saved" : "idle"),
			() => setState("failed"),
		);
	}
	return (
		<Column gap="hair">
			<Button icon="download-outline" {...{ label, disabled }} busy={state === "busy"} onPress={start} />
			{(state === "saved" || state === "failed") && (
				<Text look="small" role="status" tone={state === "saved" ? "good" : "danger"}>
					{text.admin.download[state]}
				</Text>
			)}
		</Column>
	);
}
