import { act, renderHook, waitFor } from "@testing-library/react-native";

import { startApp } from "@/store/account";
import { syncNow } from "@/store/sync";
import { signedIn } from "@/testing/signed-in";
import { storedFiles, tablet } from "@/testing/tablet/hardware";
import { sample, TestServer } from "@/testing/test-server";

import { useDocumentContent, useDocuments } from "./useDocuments";
import { useAirports, useChecklists, useMelItems } from "./usePublished";

async function ready(useHook) {
	const { result } = renderHook(useHook);
	await waitFor(() => expect(result.current.status).toBe("ready"));
	return result.current.value;
}

const useTitled = (title) => useDocumentContent(useDocuments().find((file) => file.title === title));

test("what the operator has not published is missing", async () => {
	await signedIn({ server: new TestServer() });
	const { result } = renderHook(() => [useAirports(), useMelItems("TN18"), useChecklists(null), useTitled("Any")]);
	expect(result.current.map(({ status }) => status)).toEqual(["missing", "missing", "missing", "missing"]);
});

test("a start reads no file, and each is then read offline when it is needed", async () => {
	const server = await signedIn();
	server.isReachable = false;
	const reads = jest.spyOn(tablet.files, "get");
	await startApp();
	expect(reads).not.toHaveBeenCalled();

	const { mel, checklists } = sample();
	expect(await ready(() => useMelItems(mel.typeCode))).toEqual(mel.items);
	expect(await ready(() => useChecklists(mel.typeCode))).toEqual(checklists.checklists);
});

test("where two files hold the same airport, the later one wins", async () => {
	const server = await signedIn();
	const { airports } = sample().airports;
	const revised = { ...airports[0], elevationFt: 1234 };
	server.publish({ kind: "airports", title: "Works" }, { format: 1, airports: [revised] });
	await syncNow();
	const { codes, find } = await ready(useAirports);
	expect(codes).toEqual(airports.map(({ icao }) => icao).sort());
	expect([find(revised.icao), find("ZZZZ")]).toEqual([revised, undefined]);
	expect(find(revised.icao)).toBe(find(revised.icao));
});

test("Markdown opens as text, and a PDF as a file on the device", async () => {
	const server = await signedIn();
	server.publishDocument("Notes", "# −5 °C");
	server.publishDocument("Guide", "%PDF-1.7", "1", "pdf");
	await syncNow();
	expect(await ready(() => useTitled("Notes"))).toEqual({ format: "md", text: "# −5 °C" });
	expect(await ready(() => useTitled("Guide"))).toEqual({ format: "pdf", source: { uri: storedFiles(".pdf")[0] } });
});

test("a damaged document opens once it has been fetched again", async () => {
	const server = await signedIn();
	tablet.files.set(storedFiles(".md")[0], Buffer.from("garbled"));
	server.isReachable = false;
	const { result } = renderHook(() => useTitled("Loading manual"));
	await waitFor(() => expect(result.current.status).toBe("damaged"));
	server.isReachable = true;
	await act(syncNow);
	await waitFor(() => expect(result.current.value?.text).toContain("# Loading"));
});
