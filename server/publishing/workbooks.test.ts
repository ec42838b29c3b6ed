import { describeApi, refusal } from "@/testing/api";
import { smallFile } from "@/testing/small-database";

describeApi("a database's workbook", (air) => {
	async function publishAgain(route) {
		const { status, bytes } = await air.admin.get(route);
		expect(status).toBe(200);
		return (await air.admin.publish({ kind: "database", variant: "Copy" }, bytes, "database.xlsx")).body.file;
	}

	test("of a published database can be published again", async () => {
		const copy = await publishAgain(`/admin/publish/${air.database.id}/workbook`);
		expect(copy).toMatchObject({ typeCode: air.database.typeCode, version: air.database.version });
	});

	test("of the sample can be published", async () => {
		expect(await publishAgain("/admin/sample-workbook")).toMatchObject({ typeCode: smallFile().typeCode });
	});

	test("is not offered for another kind of file", async () => {
		expect(await air.admin.get(`/admin/publish/${air.mel.id}/workbook`)).toMatchObject(refusal("NOT_FOUND"));
	});
});
