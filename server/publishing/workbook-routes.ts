import type { FastifyReply } from "fastify";

import { download, idParams, type Routes } from "../http/routes";
import { notFound } from "../http-error";
import { listFiles } from "../packages/queries";

const XLSX = "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet";

const response = download(XLSX, "A workbook that can be edited and published");

const send = (reply: FastifyReply, workbook: Uint8Array) =>
	reply.type(XLSX).header("content-disposition", 'attachment; filename="database.xlsx"').send(Buffer.from(workbook));

export const workbookRoutes: Routes = async (api, { db, files, workers, sampleDatabase }) => {
	api.get(
		"/admin/publish/:id/workbook",
		{ schema: { summary: "Download a published database as a workbook", params: idParams, response } },
		async ({ caller, params }, reply) => {
			const [file] = await listFiles(db, caller.operatorId, params.id);
			if (file?.kind !== "database") throw notFound("performance database");
			return send(reply, await workers.run("writePublishedWorkbook", files.pathOf(file.checksum)));
		},
	);

	api.get(
		"/admin/sample-workbook",
		{ schema: { summary: "Download the sample aircraft's database as a workbook", response } },
		async (_, reply) => {
			if (!sampleDatabase) throw notFound("sample");
			return send(reply, await workers.run("writeWorkbook", await sampleDatabase()));
		},
	);
};
