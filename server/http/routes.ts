import type { FastifyPluginAsyncZod } from "fastify-type-provider-zod";
import { z } from "zod";

import { idSchema } from "@/contract/common";

import type { Backend } from "../backend";

/** One resource's routes. */
export type Routes = FastifyPluginAsyncZod<Backend>;

export const idParams = z.object({ id: idSchema });

export const noContent = { 204: z.undefined().describe("Done") };

/** The response of a route that sends a file. */
export const download = (type: string, description: string) => ({
	200: { description, content: { [type]: { schema: z.unknown() } } },
});
