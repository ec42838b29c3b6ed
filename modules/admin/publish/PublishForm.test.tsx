import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Modal } from "react-native";

import { signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";

import { PublishForm } from "./PublishForm";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const COPY = "file:///cache/DocumentPicker/7F3A.json";

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })));

/** A tablet's upload names a file that only the system can read, so the server's two answers are given here. */
async function openForm({ kind = undefined, preview = {} } = {}) {
	const server = await signedIn({ username: "admin" });
	const inUse = server.files.find((file) => file.kind === (kind ?? "database"));
	const effect = { replaces: inUse, aircraft: ["G-TRNA", "G-TRNB"], outdatedUsers: [], warnings: [] };
	const sent = [];
	server.intercept = (request) => {
		if (!request.path.startsWith("/admin/publish")) return undefined;
		sent.push(request);
		return { body: { ...effect, file: inUse, title: inUse.title, version: "2", needsConfirmation: false, ...preview } };
	};
	// As the library does, it hands over a copy in the app's cache.
	jest.mocked(getDocumentAsync).mockImplementation(async () => {
		tablet.folders.add("file:///cache/DocumentPicker");
		tablet.files.set(COPY, Buffer.from("{}"));
		return { canceled: false, assets: [{ uri: COPY, name: "tn18.json", size: 2, lastModified: 0 }] };
	});
	render(<PublishForm current={kind && inUse} onClose={() => {}} onChanged={() => {}} />);
	await press("Choose file");
	return { sent, inUse };
}

test("it names what is replaced and who is reached before it publishes, and holds the server to that", async () => {
	const { sent, inUse } = await openForm({ preview: { outdatedUsers: ["copilot"] } });
	await press("Continue");
	expect(screen.getByText(`It replaces ${inUse.title}, version ${inUse.version}`)).toBeOnTheScreen();
	expect(screen.getByText(/crews of G-TRNA, G-TRNB/)).toBeOnTheScreen();
	expect(screen.getByText(/until their app is updated: copilot/)).toBeOnTheScreen();
	expect(sent.map(({ path }) => path)).toEqual(["/admin/publish/preview"]);

	await press("Publish");
	expect(sent[1]).toMatchObject({ path: "/admin/publish", query: { kind: "database", replaces: inUse.checksum } });
});

test("a database with suspect cells is published only once they are confirmed", async () => {
	const { sent } = await openForm({ preview: { needsConfirmation: true } });
	await press("Continue");
	expect(screen.getByRole("button", { name: "Publish" })).toBeDisabled();
	fireEvent.press(screen.getByRole("switch", { name: /I have checked each suspect/ }));
	await press("Publish");
	expect(sent[1].query.confirmSuspects).toBe("true");
});

test("a new version of a document keeps its manual and title, and is uploaded once", async () => {
	const { sent, inUse } = await openForm({ kind: "document" });
	expect(screen.queryByLabelText("Title")).toBeNull();
	fireEvent.changeText(screen.getByLabelText("Version"), "2");
	await press("Continue");
	await press("Publish");
	expect(sent.map(({ body }) => Boolean(body))).toEqual([false, true]);
	expect(sent[1].query).toMatchObject({ manual: inUse.manual, title: inUse.title, newVersionOf: inUse.id });
});

test("it sends the picked file by its URI, and deletes the copy when the form closes", async () => {
	const { sent } = await openForm();
	await press("Continue");
	expect(sent[0].body.getParts()).toMatchObject([
		{ fieldName: "file", uri: COPY, name: "tn18.json", headers: { "content-type": "application/octet-stream" } },
	]);
	await act(async () => screen.unmount());
	expect(storedFiles("/cache/")).toEqual([]);
});

test("each step is in the same native modal, since iOS presents none while another is closing", async () => {
	await openForm();
	const modal = screen.UNSAFE_getByType(Modal);
	await press("Continue");
	await press("Publish");
	expect(screen.getByText("Published")).toBeOnTheScreen();
	expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
});

test("it says so when the system cannot hand over the file", async () => {
	await openForm();
	jest.mocked(getDocumentAsync).mockRejectedValue(new Error("No space left on device"));
	await press("Choose file");
	expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
});
