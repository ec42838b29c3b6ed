import type { Database } from "@/engine";

export const penaltyLabel = (database: Database, code: string) => database.file.penalties?.[code]?.label ?? code;
