import { z } from "zod";

import { aircraftSchema } from "@/contract/aircraft";
import { manifestSchema } from "@/contract/package";

import { createUserStore } from "./persisted";

const installedSchema = z.object({
	/** Lists only files that have reached the device. `null` before the first sync. */
	manifest: manifestSchema.nullable(),
	/** Set only while `manifest` is all that the server offers. */
	etag: z.string().nullable(),
	/** While this tablet is ahead of a restored server: the server's aircraft when that was first seen. */
	restoredAircraft: z.array(aircraftSchema).optional(),
});

export const usePackage = createUserStore<z.infer<typeof installedSchema>>({
	name: "package",
	format: 1,
	schema: installedSchema,
	initial: { manifest: null, etag: null },
});
