import { text } from "@/i18n";
import type { Progress } from "@/store/useSync";

import { Meter } from "../Meter";
import { Text } from "../Text";

export function DownloadProgress({ progress }: { progress: Progress }) {
	return (
		<>
			<Text look="strong">{text.sync.progress(progress)}</Text>
			<Meter label={text.sync.states.syncing} share={(progress.done + progress.share) / progress.total} />
		</>
	);
}
