import type { LoadsheetResult } from "@/contract/loadsheet";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber } from "@/formats/figures";
import { markup } from "@/formats/print/markup";
import { entries, facts, heads, type NamedValue, notice, printedPage, row } from "@/formats/print/page";
import { formatUtcDate, formatUtcDateTime, formatUtcTime } from "@/formats/utc";
import type { useStanding } from "@/hooks/flight/useStanding";
import { text } from "@/i18n";

import { cgFigures } from "../sheet/cg-figures";
import { allowanceOf, describeChanges } from "../sheet/last-minute";
import { ledgerOf, PHASES } from "../sheet/ledger";
import { describeLimit, LIMIT_KEYS, LIMIT_KINDS } from "../sheet/limits";
import { describeReasons } from "../sheet/reasons";
import {
	choiceLines,
	crewCount,
	describeHold,
	describeOverride,
	describePeople,
	headCount,
	fuelLines,
	partsAboard,
	sheetName,
	trimFigure,
	weightLines,
} from "../sheet/summary";

import { chartMarkup } from "./chart-markup";
import { SHEET_STYLE } from "./page-style";

const sheet = text.weightBalance;
const words = sheet.print;

/** How a final sheet stands at the moment of printing. */
export type PrintedStanding = Pick<
	ReturnType<typeof useStanding>,
	"status" | "label" | "lines" | "flight" | "acceptance"
>;

function heading(record: LoadsheetRecord, unit: MassUnit, standing: PrintedStanding | undefined) {
	const { aircraft, result } = record;
	const flight = standing?.flight ?? record.flight;
	const known: [string, string | null][] = [
		[sheet.entry.flight, flight?.number ?? record.flightNo],
		[words.route, flight && `${flight.departure}–${flight.destination}`],
		[words.date, flight && formatUtcDate(flight.date)],
		[words.registration, aircraft.registration],
		[words.type, aircraft.typeCode],
		[sheet.entry.crew, result.crew.map(({ count }) => count).join("/")],
		[words.issued, formatUtcDateTime(record.createdAt)],
	];
	const reasons = describeReasons(result, unit).join(" ");
	const lapse = standing?.status === "valid" ? undefined : standing;
	const name = sheetName(record).replace(/^./, (first) => first.toUpperCase());
	return markup`<header>
			<h1>${words.title} <span>${lapse?.label.toUpperCase() ?? words.standing[record.status]}</span></h1>
			<p><b>${name}</b> · ${words.units(unit)}</p>
		</header>
		${!record.database.forFlight && notice(text.common.notForFlight)}
		${lapse && lapse.lines.length > 0 && notice(`${lapse.label}.`, lapse.lines.join(" "))}
		${reasons && notice(words.blocked, reasons)}
		${facts(known.map(([label, value]) => [label, value || sheet.results.noFigure]))}`;
}

function load({ result, lastMinute }: LoadsheetRecord, unit: MassUnit) {
	const { paxByZone } = result.input;
	const zones = result.zones.map(({ id }, at): NamedValue => [
		sheet.zone(id),
		describePeople(paxByZone.slice(at, at + 1)),
	]);
	const count = headCount(paxByZone);
	return markup`<section><h2>${lastMinute ? words.loadAfterChanges : sheet.ledger.load}</h2>
		${entries(ledgerOf(result, unit).holds.map((hold) => [sheet.hold(hold.id), describeHold(hold)]))}
		${entries([
			[sheet.entry.passengers, count ? `${count} (${describePeople(paxByZone)})` : "0"],
			[words.souls, String(count + crewCount(result))],
			...choiceLines(result),
		])}
		${entries(zones.filter(([, people]) => people))}
		${entries(fuelLines(result, unit))}
	</section>`;
}

/** With last-minute changes, the figures as finalised stand beside those that now hold. */
function weights(versions: LoadsheetResult[], unit: MassUnit) {
	const columns = versions.map((result) => weightLines(result, unit, partsAboard(versions)));
	const lines = (columns.at(-1) ?? []).map(({ label, maximum, isLimiting }, at) => {
		const masses = columns.map((column) => formatNumber(column[at]?.mass ?? 0));
		if (maximum === undefined) return row([label, ...masses, "", ""]);
		return row([label, ...masses, formatNumber(maximum), isLimiting ? words.limitingMark : ""], "total");
	});
	const underloads = versions.map((result) => formatNumber(ledgerOf(result, unit).underload));
	return markup`<table>
		${heads([sheet.ledger.weights, ...(versions.length > 1 ? words.versions : [words.actual]), words.maximum, ""])}
		${lines}
		${row([sheet.results.underload, ...underloads, "", ""], "total")}
	</table>`;
}

function balance({ result, lastMinute }: LoadsheetRecord) {
	const { noFigure, phases, trim } = sheet.results;
	const lines = PHASES.map((phase) => {
		const [index, mac] = [cgFigures(result.phases[phase], "index"), cgFigures(result.phases[phase], "macPct")];
		const figures = [index?.value, mac?.limits?.forward, mac?.value, mac?.limits?.aft];
		return row([phases[phase], ...figures.map((figure) => figure ?? noFigure)]);
	});
	const title = lastMinute ? words.balanceAfterChanges : words.balance;
	return markup`<table class="balance">
		${heads([title, words.index, words.forward, sheet.chart.macAxis, words.aft])}
		${row([sheet.entry.doi, formatNumber(result.input.doi, 2), "", "", ""])}
		${lines}
		${row([trim, "", "", trimFigure(result), ""], "total")}
	</table>`;
}

function changes(record: LoadsheetRecord, unit: MassUnit) {
	const made = describeChanges(record, unit).flatMap(({ at, by, lines }) =>
		lines.map(({ what, mass }): NamedValue => [`${formatUtcTime(at)} (${by}) ${what}`, mass]),
	);
	return markup`<section class="changes"><h2>${sheet.lastMinute.list}</h2>
		${made.length > 0 ? entries(made) : sheet.lastMinute.none}
		<p class="small">${allowanceOf(record, [], unit).summary}</p>
	</section>`;
}

function remarks(record: LoadsheetRecord, unit: MassUnit) {
	const override = describeOverride(record.result.input, record.standard, unit);
	const limits = LIMIT_KINDS.map((kind) => {
		const limit = record[LIMIT_KEYS[kind]];
		return limit && markup`<p class="small">${sheet.runwayLimit[kind].title}: ${describeLimit(limit, unit)}</p>`;
	});
	return markup`${override && markup`<p class="small"><b>${override}</b></p>`}${limits}`;
}

/** The sheet in the layout that airlines use. A draft has no `standing`. */
export function sheetPage(record: LoadsheetRecord, unit: MassUnit, standing?: PrintedStanding): string {
	const { result, lastMinute } = record;
	const title = [words.title, record.aircraft.registration, record.flightNo, sheetName(record)].join(" ");
	const acceptance = standing?.acceptance;
	const signatures = [
		[sheet.final.preparedBy, record.username],
		[words.loadChecked, ""],
		acceptance
			? [words.accepted, `${acceptance.name}, ${formatUtcDateTime(acceptance.at)}`]
			: [words.notAccepted, record.commander],
	];
	const body = markup`
		${heading(record, unit, standing)}
		${load(record, unit)}
		<div class="columns">
			<section>
				${weights(lastMinute ? [lastMinute.before, result] : [result], unit)}
				${balance(record)}
			</section>
			<section><h2>${sheet.chart.title}</h2>${chartMarkup(record, unit)}${remarks(record, unit)}</section>
		</div>
		${changes(record, unit)}
		<div class="signatures">${signatures.map(([role, name]) => markup`<p>${role}<br><b>${name}</b></p>`)}</div>
		<p class="small">${words.footer(record.database.version, record.appVersion)}</p>
	`;
	return printedPage({ title, style: SHEET_STYLE, body });
}
