/** The value of a reading that must have succeeded. */
export function valueOf(read) {
	if (!read.ok) throw new Error(read.problems.join("\n"));
	return read.value;
}

/** The problems of a reading, one a line: empty if it succeeded. */
export const problemsIn = (read) => (read.ok ? "" : read.problems.join("\n"));
