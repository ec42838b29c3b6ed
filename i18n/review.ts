export const review = {
	suspects: (count: number) => (count === 0 ? "No suspect cells" : `Suspect cells: ${count}`),
	holdAgainstManual: "Hold each against the manual. Tap one to plot its table.",
	answers: (since: string, count: number, lessCautious: number) =>
		count === 0
			? `No answer that was tried differs from version ${since}`
			: `Figures that differ from version ${since}: ${count}, of which ${lessCautious} less cautious`,
	cells: (since: string, count: number) => `Cells that differ from version ${since}: ${count}`,
	unchecked: (count: number) => `Tables that no check reads: ${count}`,
	showMore: (left: number) => `Show more (${left} left)`,
	notListed: (count: number) => `${count} more are not listed`,
	table: "Plot a table",
	plot: (place: string) => `Plot of ${place}`,
	noPlot: (place: string) => `${place} is one figure with no axis, so it has no plot.`,
	earlierPlot: "Previous plot",
	laterPlot: "Next plot",
};
