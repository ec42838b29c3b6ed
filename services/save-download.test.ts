import { Directory, File } from "expo-file-system";

import { signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";

import { saveDownload } from "./save-download";

const FOLDER = "file:///picked";

let server;

beforeEach(async () => {
	server = await signedIn({ username: "admin" });
	tablet.folders.add("file:///cache").add(FOLDER);
	Directory.pickDirectoryAsync = async () => new Directory(FOLDER);
	File.prototype.copy = async function (folder) {
		new File(folder, this.name).write(this.content());
	};
});

test("a download goes to the folder that the user picks, and leaves no copy behind", async () => {
	expect(await saveDownload("/admin/log/export", "log.csv")).toBe(true);
	expect(String(tablet.files.get(`${FOLDER}/log.csv`))).toContain("Database checksum");
	expect(storedFiles("/cache/")).toEqual([]);
});

test("one that fails leaves nothing anywhere", async () => {
	server.isReachable = false;
	await expect(saveDownload("/admin/log/export", "log.csv")).rejects.toThrow();
	expect([...tablet.files.keys()].filter((uri) => uri.endsWith("log.csv"))).toEqual([]);
});

test("dismissing the picker is no failure", async () => {
	Directory.pickDirectoryAsync = () => Promise.reject(Object.assign(new Error(), { code: "ERR_PICKER_CANCELLED" }));
	expect(await saveDownload("/admin/log/export", "log.csv")).toBe(false);
});
