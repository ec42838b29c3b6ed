import type { Checklist } from "@/contract/checklist";

/** The title, spelt so that it passes through a route unchanged. No two titles give the same id. */
export const checklistId = ({ title }: Checklist) =>
	title.replace(/[^a-z\d]/gi, (character) => (character === " " ? "-" : `_${character.charCodeAt(0)}_`));
