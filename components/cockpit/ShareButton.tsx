import { useState } from "react";

import type { SavedRecord } from "@/contract/records";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";
import { useOnline } from "@/store/useSync";

import { Button } from "../Button";
import { toast } from "../Toasts";

import { ShareDialog } from "./ShareDialog";

const words = text.cockpit.share;

type Props = {
	/** The saved record of what is on screen, or `null` while that has not been saved. */
	record: SavedRecord | null;
};

/** For dispatchers. It stays tappable when it cannot share, and says why. */
export function ShareButton({ record }: Props) {
	const isDispatcher = useSession(({ session }) => session?.user.role === "dispatcher");
	const online = useOnline();
	const [sharing, setSharing] = useState<SavedRecord | null>(null);
	if (!isDispatcher) return null;

	function open() {
		if (!online) toast("caution", text.common.requiresConnection);
		else if (!record) toast("caution", words.saveFirst);
		else if (!record.valid) toast("danger", words.invalid);
		else setSharing(record);
	}

	return (
		<>
			<Button icon={online ? "share-outline" : "cloud-offline-outline"} label={words.action} onPress={open} />
			{sharing && <ShareDialog record={sharing} onClose={() => setSharing(null)} />}
		</>
	);
}
