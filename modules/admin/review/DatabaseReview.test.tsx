import { fireEvent, render, screen } from "@testing-library/react-native";

import { DatabaseReview } from "./DatabaseReview";

const suspect = (place, value) => ({ place, at: "", kind: "spike", value, suggested: 20 });

test("the worst suspect is plotted, and one with no axis says why it is not", () => {
	const review = {
		suspects: [suspect("tables.grid[0].values[1]", 90), suspect("tables.lone[0].values", 70)],
		suspectCount: 2,
		unchecked: { count: 0, first: [] },
		tables: [
			{ place: "tables.grid[0]", when: "base", axes: [{ of: "oatC", points: [0, 15, 30] }], cells: [10, 90, 30] },
		],
	};
	render(<DatabaseReview review={review} />);
	expect(screen.getByLabelText("Plot of tables.grid[0]")).toBeOnTheScreen();

	fireEvent.press(screen.getByText(/^70 stands out/));
	expect(screen.queryByLabelText(/^Plot of/)).toBeNull();
	expect(screen.getByText("tables.lone[0].values is one figure with no axis, so it has no plot.")).toBeOnTheScreen();
});
