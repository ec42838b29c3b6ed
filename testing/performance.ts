import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { Platform } from "react-native";
import Toast from "react-native-toast-message";

import { useCockpit } from "@/store/useCockpit";
import { saveRecord, useRecords } from "@/store/useRecords";

import { loadsheetRecord } from "./records";

// A pilot's hands and eyes on the Takeoff and Landing screens.

const toasts = jest.spyOn(Toast, "show").mockImplementation(() => {});

export const lastToast = () => toasts.mock.lastCall?.[0].text1;

/** Long enough for the side tables. */
export const settle = () => act(() => new Promise((resolve) => setTimeout(resolve, 80)));

export async function open(element) {
	render(element);
	await screen.findByLabelText("Result", {}, { timeout: 20_000 });
	await settle();
}

export async function press(name, role = "button") {
	await act(async () => fireEvent.press(screen.getByRole(role, { name })));
	await settle();
}

const pickerOf = (name) => screen.UNSAFE_getAllByType(Picker).find(({ props }) => props.accessibilityLabel === name);

/** iOS shows its wheel in a dialog. */
async function pick(name, label) {
	const wheel = Platform.OS === "ios";
	if (wheel)
		fireEvent.press(screen.getAllByLabelText(name).find(({ props }) => props.role === "button" || props.focusable));
	const { children, onValueChange } = pickerOf(name).props;
	act(() => onValueChange(children.flat().find((item) => item?.props?.label === label).props.value));
	if (wheel) fireEvent.press(screen.getByText("Done"));
}

export const field = (name) => screen.queryAllByLabelText(name).find(({ type }) => type === "TextInput");
export const typed = (name) => field(name).props.value;

/** Types, taps or picks each entry, in order, by its label. */
export async function enter(entries) {
	for (const [name, value] of Object.entries(entries)) {
		const input = field(name);
		const chips = screen.queryAllByLabelText(name).find(({ props }) => props.role === "radiogroup");
		if (input) await act(async () => fireEvent.changeText(input, value));
		else if (chips) await act(async () => fireEvent.press(within(chips).getByRole("radio", { name: value })));
		else await pick(name, value);
	}
	await settle();
}

export const result = () => screen.getByLabelText("Result");
export const figure = (name) => within(result()).queryByLabelText(name);
export const tile = (name) => screen.getByRole("radio", { name: new RegExp(`^${name}\\b`) });

/** The first whole number in a figure. */
export const numberIn = (name) =>
	Number(
		within(figure(name))
			.getAllByText(/^[\d,]+ ?\D*$/)[0]
			.props.children[0].replaceAll(",", ""),
	);

/** Puts the flight's next edition in force, with these figures. */
export async function finaliseSheet(
	server,
	{ towKg = 72_900, lwKg = 61_200, trim = 5.2, macPct = 24, edition = 1 } = {},
) {
	const { flight, flightId } = useCockpit.getState();
	const earlierSheetIds = useRecords.getState().summaries.flatMap(({ kind, id }) => (kind === "loadsheet" ? id : []));
	const record = loadsheetRecord(server, { flight, flightId, earlierSheetIds, edition });
	const { phases } = record.result;
	phases.takeoff.weightKg = towKg;
	phases.landing.weightKg = lwKg;
	Object.assign(record.result, { tow: towKg, lw: lwKg, trim, cgTow: macPct });
	await act(() => saveRecord(record));
	await settle();
	return record;
}

/** A caution's buttons rest for a moment after each tap. */
export async function answerCaution(name = "Acknowledge") {
	const [button] = await screen.findAllByRole("button", { name, disabled: false }, { timeout: 5000 });
	await act(async () => fireEvent.press(button));
	await settle();
}

/** A report as the server gives it. `groups` follow the time. */
export function metar(icao, groups, minutesOld = 10) {
	const metarTime = new Date(Date.now() - minutesOld * 60_000).toISOString();
	const stamp = metarTime.slice(8, 16).replace(/\D/g, "");
	const rest = { tafRaw: null, tafTime: null, notams: [], fetchedAt: new Date().toISOString(), sample: false };
	return { icao, metarRaw: `${icao} ${stamp}Z ${groups}`, metarTime, ...rest };
}

export const FLIGHT = { number: "DM101", date: "2027-01-06", departure: "LFPG", destination: "XMID" };

export const DEPARTURE = {
	...{ Airport: "lfpg", Runway: "09R", "Runway condition": "Dry" },
	...{ "Wind °M": "090/8", OAT: "15", QNH: "1015", Weight: "64200" },
};

export const ARRIVAL = {
	...{ Airport: "XMID", Runway: "06", "Runway condition": "Dry" },
	...{ "Wind °M": "060/6", OAT: "16", QNH: "1013", Weight: "61200", Flaps: "30" },
};

export const SLUSH = { "Runway condition": "Contaminated", Contaminant: "Slush", Depth: "6" };
