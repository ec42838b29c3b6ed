import type { Grid } from "./grid";

/**
 * One term's table, interpolated linearly on every axis.
 * It keeps the four values of its last square, so a step within that square reads no cells.
 */
export class Table {
	/** The version of the grid at which `value` holds. */
	gridVersion = -1;
	value = NaN;
	private keptSquare = -1;
	private atOrigin = NaN;
	private atX = NaN;
	private atY = NaN;
	private atXY = NaN;

	constructor(
		readonly grid: Grid,
		/** Flat, with NaN for a blank. */
		private readonly cells: number[],
	) {}

	/** The grid must be up to date. */
	interpolate(): number {
		const { grid } = this;
		const { squareKey, shareX } = grid;
		let atOrigin = 0;
		let atX = 0;
		let atY = 0;
		let atXY = 0;
		if (squareKey === this.keptSquare) ({ atOrigin, atX, atY, atXY } = this);
		else {
			const { cells } = this;
			const { start, stepX, stepY, offsets, weights } = grid;
			const stepXY = stepX + stepY;
			for (let corner = 0, count = grid.cornerCount; corner < count; corner++) {
				const cell = start + offsets[corner]!;
				const weight = weights[corner]!;
				atOrigin += weight * cells[cell]!;
				atX += weight * cells[cell + stepX]!;
				atY += weight * cells[cell + stepY]!;
				atXY += weight * cells[cell + stepXY]!;
			}
			this.atOrigin = atOrigin;
			this.atX = atX;
			this.atY = atY;
			this.atXY = atXY;
			this.keptSquare = squareKey;
		}
		const near = atOrigin + (atX - atOrigin) * shareX;
		const far = atY + (atXY - atY) * shareX;
		this.gridVersion = grid.version;
		return (this.value = near + (far - near) * grid.shareY);
	}
}
