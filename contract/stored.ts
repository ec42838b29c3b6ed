import { z } from "zod";

const envelopeSchema = z.object({ format: z.int(), data: z.unknown() });

/** One kind of value that the device keeps. */
export interface StoredFormat<Value> {
	/** Raise it when the shape changes, and add the step to `upgrade`. */
	format: number;
	schema: z.ZodType<Value>;
	/** Brings the data of an earlier format up to this one. */
	upgrade?: (data: unknown, fromFormat: number) => unknown;
}

/** `newer` was written by a later version of the app, and must be left as it is. */
export type Unpacked<Value> = { status: "ready"; value: Value } | { status: "damaged" | "newer" };

export function pack<Value>({ format }: StoredFormat<Value>, data: Value): string {
	return JSON.stringify({ format, data });
}

export function unpack<Value>({ format, schema, upgrade }: StoredFormat<Value>, text: string): Unpacked<Value> {
	try {
		const stored = envelopeSchema.parse(JSON.parse(text));
		if (stored.format > format) return { status: "newer" };
		const data = stored.format < format && upgrade ? upgrade(stored.data, stored.format) : stored.data;
		return { status: "ready", value: schema.parse(data) };
	} catch {
		return { status: "damaged" };
	}
}
