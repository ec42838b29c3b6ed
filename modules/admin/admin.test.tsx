import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Modal } from "react-native";

import { signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";

import { PublishForm } from "./PublishForm";
import { UserForm } from "./UserForm";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const COPY = "file:///cache/DocumentPicker/7F3A.json";

const press = (name, role = "button") => act(async () => fireEvent.press(screen.getByRole(role, { name })));

/** Resolves to the server, and a list that fills with the requests that it gets. */
async function asAdmin(answer) {
	const server = await signedIn({ username: "admin" });
	const sent = [];
	server.intercept = (request) => {
		sent.push(request);
		return { body: answer(server) };
	};
	return { server, sent };
}

describe("publishing from a tablet", () => {
	async function openForm() {
		const { sent } = await asAdmin(({ files: [file] }) => ({ file, warnings: [] }));
		// As the library does, it hands over a copy in the app's cache.
		jest.mocked(getDocumentAsync).mockImplementation(async () => {
			tablet.folders.add("file:///cache/DocumentPicker");
			tablet.files.set(COPY, Buffer.from("{}"));
			return { canceled: false, assets: [{ uri: COPY, name: "tn18.json", size: 2, lastModified: 0 }] };
		});
		render(<PublishForm current={undefined} onClose={() => {}} onChanged={() => {}} />);
		return sent;
	}

	test("sends the picked file by its URI, and deletes the copy when the form closes", async () => {
		const sent = await openForm();
		await press("Choose file");
		await press("Publish");
		expect(sent).toMatchObject([{ method: "POST", path: "/admin/publish", query: { kind: "database" } }]);
		expect(sent[0].body.getParts()).toMatchObject([
			{ fieldName: "file", uri: COPY, name: "tn18.json", headers: { "content-type": "application/octet-stream" } },
		]);
		await act(async () => screen.unmount());
		expect(storedFiles("/cache/")).toEqual([]);
	});

	test("shows the outcome in the same native modal, since iOS presents none while another is closing", async () => {
		await openForm();
		const modal = screen.UNSAFE_getByType(Modal);
		await press("Choose file");
		await press("Publish");
		expect(screen.getByText("Published")).toBeOnTheScreen();
		expect(screen.UNSAFE_getByType(Modal) === modal).toBe(true);
	});

	test("says so when the system cannot hand over the file", async () => {
		await openForm();
		jest.mocked(getDocumentAsync).mockRejectedValue(new Error("No space left on device"));
		await press("Choose file");
		expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
	});
});

test("editing a user sends only what was changed, so it cannot undo another admin's disabling", async () => {
	const { server, sent } = await asAdmin(({ users }) => users.pilot);
	render(<UserForm user={server.users.pilot} fleets={[server.fleet]} onClose={() => {}} onChanged={() => {}} />);
	await press("Dispatcher", "radio");
	await press("Save");
	expect(sent.map(({ body }) => body)).toEqual([{ role: "dispatcher" }]);
});
