import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useLocalSearchParams } from "expo-router";
import { Image, Linking } from "react-native";

import { darkPalette, lightPalette } from "@/constants/palettes";
import { PaletteContext } from "@/hooks/usePalette";
import { startApp } from "@/store/account";
import { syncNow } from "@/store/sync";
import { signedIn } from "@/testing/signed-in";
import { pdfView } from "@/testing/tablet/pdf-view";
import { TestServer } from "@/testing/test-server";

import { DocumentScreen } from "./DocumentScreen";
import { DocumentsScreen } from "./DocumentsScreen";

jest.mock("expo-router", () => ({ router: {}, useLocalSearchParams: jest.fn() }));
jest.mock(
	"react-native-pdf/fabric/RNPDFPdfNativeComponent",
	() => jest.requireActual("@/testing/tablet/pdf-view").nativeComponentModule,
);

let server;

beforeEach(async () => {
	Object.assign(pdfView, { error: null, shown: null });
	// The real one hands a URI back as it is.
	jest.spyOn(Image, "resolveAssetSource").mockImplementation((source) => source);
	// React Native sets this on its present architecture, and react-native-pdf looks for it.
	global.nativeFabricUIManager ??= {};
	server = await signedIn({ server: new TestServer(), withAircraft: false });
});

const inTheme = (palette) => (
	<PaletteContext value={palette}>
		<DocumentScreen />
	</PaletteContext>
);

async function open(content, format = "md") {
	useLocalSearchParams.mockReturnValue({ id: server.publishDocument("Notice", content, "1", format).id });
	await syncNow();
	server.isReachable = false;
	render(inTheme(lightPalette));
	await screen.findByRole("heading", { name: "Notice" }, { timeout: 30_000 });
}

describe("the library", () => {
	it("says so when nothing is published", () => {
		render(<DocumentsScreen />);
		expect(screen.getByText("Nothing published by your operator yet")).toBeOnTheScreen();
	});

	it("orders titles by their numbers", async () => {
		for (const number of [10, 2, 1]) server.publishDocument(`Chapter ${number}`, `Text ${number}`);
		await syncNow();
		render(<DocumentsScreen />);
		expect(screen.getAllByText(/^Chapter/).map(({ props }) => props.children)).toEqual([
			"Chapter 1",
			"Chapter 2",
			"Chapter 10",
		]);
	});

	it("starts folded when it is large, and is still searched whole", async () => {
		for (let number = 1; number <= 21; number++) server.publishDocument(`Révision note ${number}`, `Text ${number}`);
		await syncNow();
		render(<DocumentsScreen />);
		expect(screen.getByRole("button", { name: /Operations/, expanded: false })).toHaveTextContent(/21 new/);
		fireEvent.changeText(screen.getByLabelText("Search titles"), "21 revision");
		expect(screen.getByText(/^Révision note/)).toHaveTextContent("Révision note 21");
	});

	it("remembers across a restart which revision was opened", async () => {
		await open("First");
		await screen.findByText("First");
		screen.unmount();
		await startApp();
		render(<DocumentsScreen />);
		expect(screen.getByText("Notice")).toBeOnTheScreen();
		expect(screen.queryByText("New")).toBeNull();

		server.isReachable = true;
		server.publishDocument("Notice", "Second", "2");
		await act(syncNow);
		expect(screen.getByText("New")).toBeOnTheScreen();
	});
});

it("keeps a revision new that arrived while its document was open", async () => {
	await open("First");
	server.isReachable = true;
	server.publishDocument("Notice", "Second", "2");
	await act(syncNow);
	await screen.findByText("Second");
	screen.unmount();
	render(<DocumentsScreen />);
	expect(screen.getByText("New")).toBeOnTheScreen();
});

describe("a Markdown document", () => {
	it("keeps its characters, its tables and the numbers of its steps", async () => {
		await open("Category (C), +-5 kt\n\n| Flap | VREF |\n|---|---|\n| 30 | 138 |\n\n- Then:\n\n  3. Gear\n  4. Flaps");
		expect(await screen.findByText("Category (C), +-5 kt")).toBeOnTheScreen();
		for (const words of ["VREF", "138", "3.", "4."]) expect(screen.getByText(words)).toBeOnTheScreen();
	});

	it("starts with its heading although the file starts with a byte-order mark", async () => {
		await open("\uFEFF# Fuel policy");
		expect(await screen.findByRole("heading", { name: "Fuel policy" })).toBeOnTheScreen();
	});

	it("shows only the pictures that it holds, and opens no link", async () => {
		const embedded = "data:image/png;base64,AAAA";
		jest.spyOn(Image, "getSize").mockImplementation((_uri, answer) => answer(120, 480));
		await open(`![Chart](https://efb.test/a.png)\n\n![Logo](${embedded})\n\n[More](https://efb.test/more)`);
		fireEvent.press(await screen.findByText("More"));
		expect(Linking.openURL).not.toHaveBeenCalled();
		expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual([embedded]);
		expect(screen.getByLabelText("Logo")).toHaveStyle({ maxWidth: 120, aspectRatio: 1 / 4 });
		expect(screen.getByText("Picture not included in this document: Chart")).toBeOnTheScreen();
	});

	it("says so when it is revised or withdrawn while open", async () => {
		await open("First");
		server.isReachable = true;
		server.publishDocument("Notice", "Second", "2");
		await act(syncNow);
		expect(await screen.findByText("Second")).toBeOnTheScreen();
		expect(screen.getByText("Revision 2 has replaced the one that you opened")).toBeOnTheScreen();

		server.withdraw("document");
		await act(syncNow);
		expect(screen.getByText("This document is not on this device")).toBeOnTheScreen();
	});
});

describe("a PDF on a tablet", () => {
	const pageField = () => screen.getByLabelText("Go to page");
	const scrollTo = (page) => act(() => pdfView.shown.turnTo(page));

	function goTo(typed) {
		fireEvent.changeText(pageField(), typed);
		fireEvent(pageField(), "blur");
	}

	it("opens from the device's own file, and trusts no stray certificate", async () => {
		await open("%PDF-", "pdf");
		expect(await screen.findByText("of 10")).toBeOnTheScreen();
		expect(pdfView.shown.props).toMatchObject({ path: expect.stringMatching(/^\/.+\.pdf$/), trustAllCerts: false });
	});

	it("goes to a page, also to the same one twice, and to none that it lacks", async () => {
		await open("%PDF-", "pdf");
		goTo("7");
		expect(pdfView.shown.page).toBe(7);
		await scrollTo(9);
		expect(pageField()).toHaveDisplayValue("9");
		goTo("7");
		expect(pdfView.shown.page).toBe(7);
		for (const typed of ["0", "11", "2.5", "x", ""]) goTo(typed);
		expect(pdfView.shown.page).toBe(7);
	});

	it("turns pages without loading the file again, also after a zoom", async () => {
		await open("%PDF-", "pdf");
		const press = (name) => fireEvent.press(screen.getByRole("button", { name }));
		["Next page", "Next page"].forEach(press);
		expect(pdfView.shown).toMatchObject({ page: 3, loadCount: 1 });
		["Zoom in", "Previous page"].forEach(press);
		expect(pdfView.shown).toMatchObject({ page: 2, loadCount: 2 });
	});

	it("reopens after a restart where it was left, and a new revision at its start", async () => {
		await open("%PDF-", "pdf");
		await scrollTo(6);
		screen.unmount();
		await startApp();
		render(inTheme(lightPalette));
		await screen.findByText("of 10");
		expect(pdfView.shown.page).toBe(6);

		server.isReachable = true;
		server.publishDocument("Notice", "%PDF-2", "2", "pdf");
		await act(syncNow);
		await screen.findByDisplayValue("1");
		expect(pdfView.shown.page).toBe(1);
	});

	it("keeps its page through a zoom and a change of theme", async () => {
		await open("%PDF-", "pdf");
		await scrollTo(4);
		screen.rerender(inTheme(darkPalette));
		expect(pdfView.shown.page).toBe(4);
		fireEvent.press(screen.getByRole("button", { name: "Zoom in" }));
		expect(pdfView.shown).toMatchObject({ page: 4, props: { scale: 1.5 } });
	});

	it.each([
		["Load pdf failed. path=/manual.pdf", "This PDF cannot be opened"],
		["Password required or incorrect password.", "This PDF needs a password"],
	])("explains the error %j", async (error, message) => {
		pdfView.error = error;
		await open("%PDF-", "pdf");
		expect(await screen.findByText(message)).toBeOnTheScreen();
	});
});
