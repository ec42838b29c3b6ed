import type { Flight } from "@/contract/flight";
import type { RecordHeader } from "@/contract/records/header";
import { type Markup, markup } from "@/formats/print/markup";
import { entries, facts, type NamedValue, notice, printedPage } from "@/formats/print/page";
import { formatUtcDate, formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";

import type { Readout, ReadoutFigure } from "../readout/readout";
import { joined, NO_FIGURE } from "../words/figures";

import { describeDeferral } from "./SavedDeferrals";

const words = text.results.card;

const STYLE = markup`
	h3 { font-size: 12pt; }
	.figures { padding: 2mm 0; border-top: 1px solid; }
	.figures dd { font-size: 13pt; }
	.figures small { font-size: 8pt; font-weight: normal; }
	.settings dd { font-size: 16pt; line-height: 26pt; }
	.settings dd.hero { font-size: 22pt; }
	.settings dd.words { font-size: 11pt; line-height: 1.3; }
	.figures dd.note { font-size: 8pt; font-weight: normal; line-height: 1.3; }
	ul { padding-left: 5mm; }
	footer { margin-top: 4mm; padding-top: 1mm; border-top: 1px solid; }
`;

export type Card = {
	title: string;
	record: RecordHeader;
	/** As it is now, after any correction. */
	flight: Flight | null;
	readout: Readout;
	/** What has changed since the record was saved. */
	changes: string[];
	table?: Markup;
};

function figures(list: ReadoutFigure[], look = "") {
	const cells = list.map(
		({ label, value, unit, note, size }) => markup`<div><dt>${label}</dt>
			<dd class="${size}">${value}<small> ${unit}</small></dd>${note && markup`<dd class="note">${note}</dd>`}</div>`,
	);
	return markup`<dl class="figures ${look}">${cells}</dl>`;
}

const factsOf = ({ record, flight }: Card): NamedValue[] => [
	[words.flight, flight?.number ?? NO_FIGURE],
	[words.route, flight ? `${flight.departure}–${flight.destination}` : NO_FIGURE],
	[words.date, flight ? formatUtcDate(flight.date) : NO_FIGURE],
	[words.registration, record.aircraft.registration],
	[words.type, record.aircraft.typeCode],
	[words.saved, formatUtcDateTime(record.createdAt)],
	[words.by, record.username],
];

/** A saved takeoff or landing as one printed page. */
export function cardPage(card: Card): string {
	const { title, record, readout, changes, table } = card;
	const { heading, verdict, weather, faults, engineOut, codes } = readout;
	const { notForFlight } = text.common;
	const remarks = [
		...readout.reminders.map(({ label }) => label).filter((label) => label !== notForFlight),
		...record.deferrals.map(describeDeferral),
		...readout.acknowledged,
	];
	const body = markup`<header>
			<h1>${title} <span>${verdict.label.toUpperCase()}</span></h1>
			${entries((["runway", "weather", "aircraft"] as const).map((part) => [text.results.codes[part], codes[part]]))}
		</header>
		${!record.database.forFlight && notice(notForFlight)}
		${changes.map((change) => notice(change))}
		${faults.map((fault) => notice(fault.title))}
		${facts(factsOf(card))}
		<section><h3>${joined(heading)}</h3><p>${joined(weather)}</p><p>${joined(readout.defaults)}</p></section>
		${figures(readout.settings, "settings")}
		${figures(readout.details)}
		${engineOut && markup`<section><h2>${text.takeoff.engineOut}</h2><p>${engineOut}</p></section>`}
		${table && markup`<section>${table}</section>`}
		${remarks.length > 0 && markup`<section><h2>${words.remarks}</h2><ul>${remarks.map((line) => markup`<li>${line}</li>`)}</ul></section>`}
		<footer class="small">${words.footer(record.database.version, record.appVersion)}</footer>`;
	return printedPage({ title: joined([title, record.aircraft.registration, heading[0]]), style: STYLE, body });
}
