import { casesFileSchema } from "@/contract/case";
import { loadDatabase } from "@/engine";
import { accept, andThen, readJson, readJsonWith, refuse } from "@/formats/read";

import { readFileWith } from "./read-file";

export const openDatabase = (file: string) =>
	readFileWith(file, (text) =>
		andThen(readJson(text), (json) => {
			const loaded = loadDatabase(json);
			return loaded.ok ? accept(loaded.database) : refuse(loaded.problems);
		}),
	);

export const openCases = (file: string) => readFileWith(file, (text) => readJsonWith(casesFileSchema, text));
