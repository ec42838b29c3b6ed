import type { DatabaseFile } from "@/contract/database";

/** A database with its cabin trimmed by 28 seat rows, and without the checks that were made for its zones. */
export function withSeatRows(file: DatabaseFile) {
	const zones = Array.from({ length: 28 }, (_, row) => ({ id: String(row + 1), armM: 6.5 + 0.8 * row, seats: 6 }));
	return { ...file, checks: [], loading: { ...file.loading, zones } };
}
