import type { Checklist, ChecklistFile } from "@/contract/checklist";

import { SAMPLE_TYPE_CODE } from "../aircraft/airframe";

/** Each title's challenges, with their responses. */
type Cards = Record<string, Record<string, string>>;

const NORMAL: Cards = {
	"Before start": {
		"Technical log and deferrals": "Reviewed",
		Loadsheet: "Final",
		"Fuel on board": "Agrees with the loadsheet",
		"Takeoff figures": "Cross-checked, set",
		Doors: "Closed",
		Beacon: "On",
	},
	"After start": {
		Generators: "On",
		"Anti-ice": "As calculated",
		Trim: "Set from the loadsheet",
		"Ground crew": "Clear",
	},
	"Before takeoff": {
		"Flight controls": "Free",
		Flaps: "As calculated",
		"Runway and intersection": "As calculated",
		Packs: "As calculated",
		Cabin: "Ready",
	},
	"After takeoff": { Gear: "Up", Flaps: "Up", Packs: "On", Altimeters: "Set" },
	Approach: {
		"Landing distance": "Within the LDA",
		"VREF and VAPP": "Set",
		Autobrake: "Set",
		Minima: "Set",
		Altimeters: "QNH, cross-checked",
	},
	Landing: { Gear: "Down, three green", Flaps: "Set for landing", Speedbrake: "Armed", Cabin: "Ready" },
	Parking: { "Parking brake": "Set", Engines: "Off", Beacon: "Off", "Technical log": "Completed" },
};

const NON_NORMAL: Cards = {
	"Engine fire": {
		"Thrust lever, affected engine": "Confirm, idle",
		"Fuel switch, affected engine": "Confirm, off",
		"Fire handle": "Confirm, pull",
		"First bottle": "Discharge",
		"If the warning stays for 30 seconds, second bottle": "Discharge",
		"Nearest suitable airport": "Land",
	},
	"Loss of cabin pressure": {
		"Oxygen masks": "On",
		"Crew communication": "Establish",
		"Outflow valve": "Manual, close",
		"If the cabin keeps climbing, passenger oxygen": "On",
		Descent: "To 10,000 ft, or the lowest safe altitude",
	},
	"Overweight landing": {
		"Landing distance": "Calculate at the actual weight",
		Runway: "The longest suitable",
		Touchdown: "Under 360 ft a minute",
		"Reverse thrust": "Full",
		"Technical log": "Record the weight",
	},
	Evacuation: {
		"Parking brake": "Set",
		"Both fuel switches": "Off",
		"All fire handles": "Pull",
		Cabin: "Order the evacuation",
		Tower: "Inform",
	},
};

const checklists = (kind: Checklist["kind"], cards: Cards): Checklist[] =>
	Object.entries(cards).map(([title, items]) => ({
		kind,
		title,
		items: Object.entries(items).map(([text, response]) => ({ text, response })),
	}));

export const buildSampleChecklists = (): ChecklistFile => ({
	format: 1,
	typeCode: SAMPLE_TYPE_CODE,
	checklists: [...checklists("normal", NORMAL), ...checklists("nonnormal", NON_NORMAL)],
});
