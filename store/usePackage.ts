import { z } from "zod";

import { createUserStore } from "./persisted";

import { manifestSchema } from "@/contract/package";

const installedSchema = z.object({
	/** Lists only files that have reached the device. `null` before the first sync. */
	manifest: manifestSchema.nullable(),
	/** Set only while `manifest` is exactly what the server offers. */
	etag: z.string().nullable(),
});

export const usePackage = createUserStore<z.infer<typeof installedSchema>>({
	name: "package",
	format: 1,
	schema: installedSchema,
	initial: { manifest: null, etag: null },
});
