import { act, configure, fireEvent, render, screen, within } from "@testing-library/react-native";

import { Select } from "@/components/Select";
import { WeightBalanceScreen } from "@/modules/weight-balance/WeightBalanceScreen";
import { startApp } from "@/store/account";
import { flushStores } from "@/store/persisted";

import { signedIn } from "./signed-in";

// The first render also loads the native components, which is slow on a busy machine.
configure({ asyncUtilTimeout: 30_000 });

/** The chart library starts half a second of timers that it never clears. They must end before the test file is torn down. */
export const chartSettled = () => new Promise((resolve) => setTimeout(resolve, 700));

/** On G-TRNA: ZFW 57,700, TOW 64,500 and LW 61,500 kg, within every limit. */
const ORDINARY_LOAD = {
	...{ "Zone A": 45, "Zone B": 55, "Zone C": 50, "Hold 1": 400, "Hold 2": 800, "Hold 3": 1000, "Hold 4": 300 },
	...{ "Block fuel": 7000, "Taxi fuel": 200, "Trip fuel": 3000 },
};

export const FLIGHT = { number: "DM101", date: "2027-01-06", departure: "LFPG", destination: "EGLL" };

export const field = (label) => screen.getByLabelText(label);
export const figure = (label) => screen.getAllByLabelText(label)[0];
export const shows = (words) => expect(screen.getByText(words)).toBeOnTheScreen();
export const tap = (name, role = "button") => act(async () => fireEvent.press(screen.getByRole(role, { name })));

export function type(entries) {
	for (const [label, typed] of Object.entries(entries)) fireEvent.changeText(field(label), String(typed));
}

export async function showScreen() {
	render(<WeightBalanceScreen />);
	await screen.findByRole("button", { name: "Print" });
}

/** Signs in, opens the screen and types a load. It resolves to the stand-in server. */
export async function openWithLoad(overrides = {}, options = {}) {
	const server = await signedIn(options);
	await showScreen();
	type({ ...ORDINARY_LOAD, ...overrides });
	return server;
}

export async function restart() {
	await flushStores();
	screen.unmount();
	await startApp();
	await showScreen();
}

export const layOutChart = () =>
	fireEvent(screen.getByTestId("envelope-chart"), "layout", { nativeEvent: { layout: { width: 480, height: 450 } } });

/** Picks from the first list of this name. */
export function choose(label, value) {
	const list = screen.UNSAFE_getAllByType(Select).find(({ props }) => props.label === label);
	fireEvent(list, "change", value);
}

export async function finalise(edition = 1, standing = `Final: edition ${edition}`) {
	await tap("Finalise");
	type({ Commander: "Test commander" });
	await tap("Confirm and finalise");
	await screen.findByText(standing);
}

export const expectFigure = (label, words) => expect(within(figure(label)).getByText(words)).toBeOnTheScreen();
