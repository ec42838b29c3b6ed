import { casesFileSchema } from "@/contract/case";
import { readJsonWith } from "@/formats/read";
import { loadDatabaseSource } from "@/server/workbook";

import { readFileWith, readSourceWith } from "./read-file";

export const openDatabase = async (file: string) => (await readSourceWith(file, loadDatabaseSource)).database;

export const openCases = (file: string) => readFileWith(file, (text) => readJsonWith(casesFileSchema, text));
