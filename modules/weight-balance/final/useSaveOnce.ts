import { useRef, useState } from "react";

import { haptics } from "@/services/haptics";

/** For a dialog that a save closes. A second tap saves nothing more, unless the first has failed. */
export function useSaveOnce() {
	const started = useRef(false);
	const [state, setState] = useState<"idle" | "saving" | "failed">("idle");

	function save(write: () => Promise<void>) {
		if (started.current) return;
		started.current = true;
		setState("saving");
		write().then(haptics.done, () => {
			started.current = false;
			setState("failed");
		});
	}
	return { save, isSaving: state === "saving", hasFailed: state === "failed" };
}
