import { createDraft } from "@/store/drafts";

import { BLANK, entriesSchema } from "./entries";
import { upgradeEntries } from "./upgrade-entries";

export const sheetDraft = createDraft({
	name: "loadsheet",
	schema: entriesSchema,
	blank: () => BLANK,
	upgrade: upgradeEntries,
});
