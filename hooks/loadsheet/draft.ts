import { createDraft } from "@/store/drafts";

import { BLANK, entriesSchema } from "./entries";

export const sheetDraft = createDraft({ name: "loadsheet", schema: entriesSchema, blank: () => BLANK });
