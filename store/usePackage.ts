import { z } from "zod";

import { manifestSchema } from "@/contract/package";

import { createUserStore } from "./persisted";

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
