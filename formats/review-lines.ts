import type { AnswerChange, CellChange, Suspect } from "@/contract/review";

const CAUSES: Record<Suspect["kind"], string> = {
	spike: "stands out from its neighbours",
	risesWithHeat: "makes the limit rise with heat",
	fallsWithLength: "makes the limit fall with length",
	braking: "lets an autobrake beat maximum braking",
	surface: "lets a worse surface beat a better one",
};

/** One finding of a review: what it is, and where. The command line and Admin word them alike. */
export type ReviewLine = { finding: string; where: string };

const whereIs = (place: string, at: string) => (at ? `${place} (${at})` : place);

export const suspectLine = ({ place, cell, at, kind, value, suggested }: Suspect): ReviewLine => ({
	finding: `${value} ${CAUSES[kind]}: about ${suggested} would fit`,
	where: whereIs(cell ? `${cell}, ${place}` : place, at),
});

export const cellChangeLine = ({ place, at, from, to }: CellChange): ReviewLine => ({
	finding: `${from} → ${to}`,
	where: whereIs(place, at),
});

export const answerChangeLine = ({ conditions, figure, from, to, lessCautious }: AnswerChange): ReviewLine => ({
	finding: `${lessCautious ? "Less" : "More"} cautious: ${figure}, ${from ?? "none"} → ${to ?? "none"}`,
	where: conditions,
});
