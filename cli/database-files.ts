import { casesFileSchema } from "@/contract/case";
import { readJsonWith } from "@/formats/read";
import { loadDatabaseSource } from "@/server/workbook";

import { readFileWith, readSourceWith } from "./read-file";

export const openSource = (file: string) => readSourceWith(file, loadDatabaseSource);

export const openDatabase = async (file: string) => (await openSource(file)).database;

export const openCases = (file: string) => readFileWith(file, (text) => readJsonWith(casesFileSchema, text));
