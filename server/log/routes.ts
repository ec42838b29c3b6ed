import { Readable } from "node:stream";

import { logFilterSchema, logPageSchema, logQuerySchema } from "@/contract/log-search";

import { download, type Routes } from "../http/routes";

import { exportLog } from "./export";
import { searchLog } from "./search";

export const logRoutes: Routes = async (api, { db }) => {
	api.get(
		"/admin/log",
		{
			schema: { summary: "Search the calculation log", querystring: logQuerySchema, response: { 200: logPageSchema } },
		},
		({ caller, query }) => searchLog(db, caller.operatorId, query),
	);

	api.get(
		"/admin/log/export",
		{
			schema: {
				summary: "Export the calculation log",
				querystring: logFilterSchema,
				response: download("text/csv", "One row for each entry, the newest first"),
			},
		},
		({ caller, query }, reply) =>
			reply
				.type("text/csv; charset=utf-8")
				.header("content-disposition", 'attachment; filename="calculation-log.csv"')
				.send(Readable.from(exportLog(db, caller.operatorId, query), { objectMode: false })),
	);
};
