import type { z } from "zod";

import { nameKey } from "./entries";
import { accept, andThen, quote, readJsonWith, refuse } from "./read";
import type { Column } from "./sheet/header";
import type { Row } from "./sheet/row";

// MEL and checklist files belong to one aircraft type. Where a file names it, it must be the one published for.

export const TYPE_COLUMN: Column = { names: ["Type code", "Aircraft type", "Aircraft"] };

export function checkTypeCell<Key extends string>(row: Row<Key | "typeCode">, typeCode: string) {
	const named = row.optional("typeCode");
	if (named && nameKey(named) !== nameKey(typeCode)) row.fail("typeCode", `is not the type chosen, ${typeCode}`);
}

/** A file stays in format 1 unless it needs more, so that tablets with the first release can still read it. */
export const formatFor = (hasRemarks: boolean) => (hasRemarks ? 2 : 1);

export const readTypedJson = <File extends { typeCode: string }>(
	schema: z.ZodType<File>,
	text: string,
	typeCode: string,
) =>
	andThen(readJsonWith(schema, text), (file) =>
		nameKey(file.typeCode) === nameKey(typeCode)
			? accept(file)
			: refuse(`typeCode: ${quote(file.typeCode)} is not the type chosen, ${typeCode}`),
	);
