import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useLocalSearchParams } from "expo-router";
import fc from "fast-check";

import { signIn, signOut, startApp } from "@/store/account";
import { syncNow } from "@/store/sync";
import { selectAircraft } from "@/store/useCockpit";
import { credentials, signedIn } from "@/testing/signed-in";
import { sample, TestServer } from "@/testing/test-server";

import { ChecklistScreen } from "./ChecklistScreen";
import { ChecklistsScreen } from "./ChecklistsScreen";
import { checklistId } from "./checklist-id";

jest.mock("expo-router", () => ({ router: {}, useLocalSearchParams: jest.fn() }));

const tap = (index) => fireEvent.press(screen.getAllByRole("checkbox")[index]);
const pause = () => act(() => jest.advanceTimersByTime(500));
const press = (...indexes) => indexes.forEach((index) => [tap(index), pause()]);
const pressButton = (name) => fireEvent.press(screen.getByRole("button", { name }));
const ticks = () => screen.queryAllByRole("checkbox", { checked: true }).length;

async function openAfterStart() {
	useLocalSearchParams.mockReturnValue({ id: "After-start" });
	render(<ChecklistScreen />);
	await screen.findByText("Generators");
}

async function publishRevision(server, change) {
	const file = { ...JSON.parse(JSON.stringify(sample().checklists)), format: 2 };
	change(file.checklists);
	server.publish({ kind: "checklists", title: "Checklists", typeCode: file.typeCode, version: "2" }, file);
	await act(syncNow);
}

const setClock = (instant) => jest.setSystemTime(new Date(instant));

jest.useFakeTimers();

it("opens with no aircraft, and says what is missing", async () => {
	await signedIn({ withAircraft: false });
	render(<ChecklistsScreen />);
	expect(screen.getByText("No aircraft chosen")).toBeOnTheScreen();
	screen.unmount();

	await signedIn({ server: new TestServer() });
	render(<ChecklistsScreen />);
	expect(screen.getByText("Nothing published by your operator yet")).toBeOnTheScreen();
});

it("takes ticks in order only, and gives back only the last", async () => {
	await signedIn();
	await openAfterStart();
	press(1, 3);
	expect(ticks()).toBe(0);
	press(0, 1, 2, 0, 1);
	expect(ticks()).toBe(3);
	press(2, 1);
	expect(ticks()).toBe(1);
});

it("takes a double tap as one, and a quick tap on the next item as another", async () => {
	await signedIn();
	await openAfterStart();
	[0, 0, 1, 1].forEach(tap);
	expect(ticks()).toBe(2);
	pause();
	[1, 1].forEach(tap);
	expect(ticks()).toBe(1);
});

it("undoes a reset, stamp and all, until the next tick", async () => {
	setClock("2027-03-01T10:00:00Z");
	await signedIn();
	await openAfterStart();
	press(0, 1, 2, 3);
	setClock("2027-03-01T10:30:00Z");
	pressButton("Reset");
	expect(ticks()).toBe(0);
	pressButton("Undo");
	expect(screen.getByText("Completed 1 Mar 2027 10:00 UTC")).toBeOnTheScreen();

	pressButton("Reset");
	press(0, 0);
	expect(screen.queryByRole("button", { name: "Undo" })).toBeNull();
});

it("shows the remarks of a checklist and of its items", async () => {
	const server = await signedIn();
	await openAfterStart();
	await publishRevision(server, ([, list]) => {
		list.remarks = "Both engines are stable.";
		list.items[0].remarks = "If one is off line:\nreset it once.";
	});
	expect(screen.getByText("Both engines are stable.")).toBeOnTheScreen();
	expect(screen.getAllByRole("checkbox")[0]).toHaveTextContent(/If one is off line: reset it once/);
});

it("stamps a complete run in UTC, keeps it over a restart and lets it lapse after a day", async () => {
	setClock("2027-03-01T23:50:00Z");
	await signedIn();
	await openAfterStart();
	press(0, 1, 2, 3);
	screen.unmount();

	setClock("2027-03-02T08:00:00Z");
	await startApp();
	await openAfterStart();
	expect(screen.getByText("Completed 1 Mar 2027 23:50 UTC")).toBeOnTheScreen();
	screen.unmount();

	setClock("2027-03-02T23:51:00Z");
	await openAfterStart();
	expect(ticks()).toBe(0);
});

it("shows one user's ticks to no other", async () => {
	const server = await signedIn();
	await openAfterStart();
	press(0);
	screen.unmount();

	await signOut();
	await signIn(credentials("copilot"));
	await syncNow();
	selectAircraft(server.aircraft[0].id);
	await openAfterStart();
	expect(ticks()).toBe(0);
});

it("warns of ticks that belong to no flight, and resets them all", async () => {
	await signedIn();
	await openAfterStart();
	press(0, 1, 2, 3);
	screen.unmount();
	render(<ChecklistsScreen />);
	expect(screen.getByText("No flight is set")).toBeOnTheScreen();
	expect(screen.getByText("Complete")).toBeOnTheScreen();
	pressButton("Reset all");
	expect(screen.queryByText("Complete")).toBeNull();
	pressButton("Undo");
	expect(screen.getByText("Complete")).toBeOnTheScreen();
});

it.each([
	["adds an item", 0, (lists) => lists[1].items.push({ text: "Wipers", response: "Off" })],
	["changes a response", 0, (lists) => (lists[1].items[0].response = "Off")],
	["adds a remark", 0, (lists) => (lists[1].items[0].remarks = "Check both")],
	["reorders the items", 0, (lists) => lists[1].items.reverse()],
	["withdraws another checklist", 2, (lists) => lists.shift()],
])("after a revision that %s, %i ticks are left", async (_change, left, change) => {
	const server = await signedIn();
	await openAfterStart();
	press(0, 1);
	await publishRevision(server, change);
	expect(ticks()).toBe(left);
	expect(screen.queryAllByText("This checklist has been revised")).toHaveLength(left === 0 ? 1 : 0);
});

it("gives each title an id of its own that needs no escaping", () => {
	const titles = fc.uniqueArray(fc.string({ unit: fc.constantFrom(..."a45 -_/%é"), maxLength: 4 }));
	fc.assert(
		fc.property(titles, (each) => {
			const ids = each.map((title) => checklistId({ title }));
			expect(new Set(ids).size).toBe(each.length);
			expect(ids.map(encodeURIComponent)).toEqual(ids);
		}),
	);
});
