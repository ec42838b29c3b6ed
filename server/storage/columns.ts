import type { ColumnDefinitionBuilder } from "kysely";

export const required = (column: ColumnDefinitionBuilder) => column.notNull();
export const key = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
export const idOf = (table: string) => (column: ColumnDefinitionBuilder) => column.notNull().references(`${table}.id`);
export const partOf = (table: string) => (column: ColumnDefinitionBuilder) => idOf(table)(column).onDelete("cascade");
