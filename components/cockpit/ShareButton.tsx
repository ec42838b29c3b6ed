import { useState } from "react";

import type { SavedRecord } from "@/contract/records";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";

import { Button, IconButton } from "../Button";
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
	const isPhone = useFormFactor() === "phone";
	const [sharing, setSharing] = useState<SavedRecord | null>(null);
	if (!isDispatcher) return null;

	function open() {
		if (!record) toast("caution", words.saveFirst);
		else if (!record.valid) toast("danger", words.invalid);
		else setSharing(record);
	}

	const button = { icon: "share-outline", label: words.action, onPress: open } as const;
	return (
		<>
			{isPhone ? <IconButton outlined {...button} /> : <Button {...button} />}
			{sharing && <ShareDialog record={sharing} onClose={() => setSharing(null)} />}
		</>
	);
}
