/** A checklist file for the sample type, whose one list is several screens long and has remarks. */
export const LONG_CHECKLIST = {
	format: 2,
	typeCode: "TN18",
	checklists: [
		{
			kind: "normal",
			title: "Cockpit preparation",
			remarks: "On the first flight of the day, and after a change of crew.",
			items: Array.from({ length: 45 }, (_, index) => ({
				text: `Panel ${index + 1}`,
				response: "Checked",
				...(index % 4 === 3 && { remarks: "If a light stays on:\npress it once, and tell maintenance." }),
			})),
		},
	],
};
