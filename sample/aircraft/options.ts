import type { RunwayOption } from "@/contract/database";

import type { State } from "./physics";

type Value = RunwayOption["values"][number];

/** An option, with what each of its values changes in the model. The first value is the default. */
export type ModelOption = { label: string; rating?: true; values: (Value & { change?: Partial<State> })[] };

export const TAKEOFF_OPTIONS = {
	thrust: {
		label: "Thrust",
		rating: true,
		values: [
			{ id: "TO", label: "TO" },
			{ id: "TO-1", label: "TO-1", change: { thrustShare: 0.92 } },
			{ id: "TO-2", label: "TO-2", change: { thrustShare: 0.85 } },
		],
	},
	antiIce: {
		label: "Anti-ice",
		values: [
			{ id: "off", label: "Off" },
			{ id: "on", label: "Engine", change: { thrustShare: 0.99 } },
			{ id: "engineAndWing", label: "Engine + wing", change: { thrustShare: 0.97 } },
		],
	},
	packs: {
		label: "Packs",
		values: [
			{ id: "on", label: "On" },
			{ id: "off", label: "Off", change: { thrustShare: 1.016 } },
		],
	},
} satisfies Record<string, ModelOption>;

export const LANDING_OPTIONS = {
	reversers: {
		label: "Reversers",
		values: [
			{ id: "used", label: "Used" },
			{ id: "idle", label: "Idle", change: { reverseSelected: 0.3 } },
			{ id: "none", label: "Not used", change: { reverseSelected: 0 } },
		],
	},
	autoland: {
		label: "Autoland",
		values: [
			{ id: "no", label: "No" },
			{ id: "yes", label: "Yes", surfaces: ["dry", "wet"], change: { extraFlareSeconds: 3 } },
		],
	},
	failure: {
		label: "Failure",
		values: [
			{ id: "none", label: "None" },
			{ id: "flapsStuck", label: "Flaps stuck at 15", change: { flap: "15" } },
			{ id: "hydraulics", label: "One hydraulic system", change: { brakeShare: 0.7, extraFlareSeconds: 1 } },
		],
	},
} satisfies Record<string, ModelOption>;

/** The options as a database declares them. */
export const declare = (options: Record<string, ModelOption>): Record<string, RunwayOption> =>
	Object.fromEntries(
		Object.entries(options).map(([id, { values, ...option }]) => [
			id,
			{ ...option, default: values[0]!.id, values: values.map(({ change: _change, ...value }) => value) },
		]),
	);
