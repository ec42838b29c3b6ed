/** An error as a terminal shows it: the message, then any `problems`, one a line. */
export function describeFailure(error: unknown): string {
	if (!(error instanceof Error)) return String(error);
	if (error instanceof AggregateError) return error.errors.map(describeFailure).join("\n");
	const problems = "problems" in error && Array.isArray(error.problems) ? error.problems : [];
	return [error.message, ...problems].join("\n  ");
}
