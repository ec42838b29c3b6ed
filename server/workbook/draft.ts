import { CellProblem, type Placed } from "./blocks";
import type { Path } from "./vocabulary";

type Node = Record<string | number, unknown>;

const LONGEST_LIST = 2000;

/** A place as validation writes it, with one kind of separator. */
const keyOf = (place: string) => place.replace(/[.["\]]+/g, " ").trim();

export const valueAt = (root: unknown, path: Path) =>
	path.reduce(
		(node, key) =>
			typeof node === "object" && node !== null && Object.hasOwn(node, key) ? (node as Node)[key] : undefined,
		root,
	);

/** The database as it is gathered from a workbook, with the cell that each part came from. */
export class Draft {
	readonly root: Node = {};
	private readonly cells = new Map<string, string>();

	get(path: Path) {
		return valueAt(this.root, path);
	}

	/** The path at which the list at `path` goes on. */
	next(path: Path): Path {
		const list = this.get(path);
		return [...path, Array.isArray(list) ? list.length : 0];
	}

	set(path: Path, value: unknown, from: Pick<Placed, "at">) {
		let node = this.root;
		path.forEach((key, at) => {
			const isLast = at === path.length - 1;
			const held = Object.hasOwn(node, key) ? node[key] : undefined;
			if (key === "__proto__" || (typeof key === "number" && key > LONGEST_LIST))
				throw new CellProblem(from, `${key} cannot be used here`);
			if (held !== undefined && (isLast || typeof held !== "object" || held === null)) {
				throw new CellProblem(from, `this is already given in ${this.cellOf(path.slice(0, at + 1).join(" "))}`);
			}
			if (held === undefined) {
				node[key] = isLast ? value : typeof path[at + 1] === "number" ? [] : {};
				this.mark(path.slice(0, at + 1), from);
			}
			node = node[key] as Node;
		});
	}

	/** Notes the cell of a part of a value that was set whole. */
	mark(path: Path, from: Pick<Placed, "at">) {
		this.cells.set(keyOf(path.join(" ")), from.at);
	}

	/** The cell of a place or, where the place is missing, that of the nearest thing that holds it. */
	cellOf(place: string): string | undefined {
		const words = keyOf(place).split(" ");
		return words.map((_, dropped) => this.cells.get(words.slice(0, words.length - dropped).join(" "))).find(Boolean);
	}
}
