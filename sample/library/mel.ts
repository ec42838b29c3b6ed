import { type MelFile, type MelItem, melFileSchema } from "@/contract/mel";

import { type PENALTIES, SAMPLE_TYPE_CODE } from "../aircraft/airframe";

type Entry = Partial<MelItem> &
	Pick<MelItem, "number" | "title" | "category"> & { perfPenalty?: keyof typeof PENALTIES };

const reverser = (number: string, side: string): Entry => ({
	number,
	title: `${side} thrust reverser`,
	category: "C",
	opsProc: "The other reverser must work. Expect a swing towards it on landing, and a longer stop off a dry runway.",
	maintProc: "Pin the reverser in the stowed position and placard its lever.",
	perfPenalty: "REVERSER",
});

const ENTRIES: Entry[] = [
	{
		number: "21-31-01",
		title: "Automatic cabin pressure controller",
		category: "C",
		opsProc: "Before departure, check that the other controller and the manual mode both move the outflow valve.",
	},
	{
		number: "21-51-01",
		title: "Air conditioning pack",
		category: "C",
		opsProc: "Leave the failed pack off. Stay at or below FL250, and plan the fuel for that level.",
		maintProc: "Lock the pack's flow control valve closed.",
	},
	{
		number: "22-11-01",
		title: "Autopilot channel",
		category: "C",
		opsProc: "Use the other channel. No automatic landing.",
	},
	{
		number: "22-31-01",
		title: "Autothrottle",
		category: "C",
		opsProc: "Set thrust by hand. The pilot monitoring confirms takeoff thrust by 80 kt.",
	},
	{ number: "23-12-01", title: "Third VHF radio", category: "D" },
	{
		number: "23-71-01",
		title: "Cockpit voice recorder",
		category: "A",
		intervalDays: 3,
		maintProc: "Confirm that the flight data recorder works.",
	},
	{
		number: "24-21-01",
		title: "Engine generator",
		category: "B",
		opsProc: "Run the APU generator for the whole flight, and add 110 kg of fuel an hour.",
		maintProc: "Disconnect the generator drive and check its oil level.",
	},
	{ number: "25-21-01", title: "Passenger seat", category: "D", opsProc: "Block the seat, and tell load control." },
	{
		number: "26-16-01",
		title: "Cargo hold smoke detection",
		category: "C",
		opsProc: "Keep the affected hold empty, and check that the loadsheet shows it so.",
	},
	{
		number: "27-62-01",
		title: "Speedbrake armed light",
		category: "C",
		opsProc: "Call the speedbrake position at touchdown, and raise the lever by hand if it has not moved.",
	},
	{
		number: "28-22-01",
		title: "Centre tank fuel pump",
		category: "C",
		opsProc: "Carry no more than 7,600 kg of fuel, so that the centre tank stays empty.",
		maintProc: "Open and collar the pump's circuit breaker.",
	},
	{
		number: "28-41-01",
		title: "Wing tank quantity indication",
		category: "B",
		opsProc: "Log the fuel used every 30 minutes.",
		maintProc: "Measure the tank with its sticks after each refuelling.",
	},
	{
		number: "30-21-01",
		title: "Engine anti-ice valve",
		category: "C",
		opsProc: "Stay out of known and forecast icing.",
		maintProc: "Lock the valve closed.",
	},
	{
		number: "30-42-01",
		title: "Windscreen wiper",
		category: "C",
		opsProc: "Do not take off or land in precipitation.",
	},
	{
		number: "32-41-01",
		title: "Wheel brake",
		category: "C",
		opsProc: "Anti-skid must work. Takeoff and landing distances grow on every surface.",
		maintProc: "Cap the brake's hydraulic line and check for leaks under full pressure.",
		perfPenalty: "BRAKE",
	},
	{
		number: "32-42-01",
		title: "Anti-skid system",
		category: "B",
		opsProc: "Dry runways and full takeoff thrust only. Build up the brake pressure gently.",
		maintProc: "Switch the system off and inspect the main tyres before each flight.",
		perfPenalty: "ANTI_SKID",
	},
	{
		number: "33-42-01",
		title: "Landing light",
		category: "C",
		opsProc: "At night, one light on each side must work.",
	},
	{ number: "33-45-01", title: "Logo lights", category: "D" },
	{
		number: "34-43-01",
		title: "Weather radar",
		category: "A",
		intervalDays: 2,
		opsProc: "Fly only where no thunderstorm is reported or forecast along the route.",
	},
	{
		number: "49-11-01",
		title: "Auxiliary power unit",
		category: "C",
		opsProc: "Both engine generators must work. Order ground power and an air start at each stop.",
		maintProc: "Secure the inlet door closed.",
	},
	reverser("78-31-01", "Left"),
	reverser("78-31-02", "Right"),
	{
		number: "CDL 23-01",
		title: "Static discharger",
		category: "D",
		maintProc: "Up to two may be missing, but not the outermost on either wing.",
		isCdl: true,
	},
	{
		number: "CDL 28-01",
		title: "Refuelling panel door",
		category: "C",
		maintProc: "Check that the coupling's cap is locked after each refuelling.",
		isCdl: true,
	},
	{
		number: "CDL 57-01",
		title: "Flap track fairing",
		category: "C",
		opsProc: "The added drag lowers the climb and obstacle limits. Add 1 % to the trip fuel.",
		maintProc: "Remove any loose fastener and inspect the exposed track daily.",
		perfPenalty: "FAIRING",
		isCdl: true,
	},
];

export const buildSampleMel = (): MelFile =>
	melFileSchema.parse({ format: 1, typeCode: SAMPLE_TYPE_CODE, items: ENTRIES });
