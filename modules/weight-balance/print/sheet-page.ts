import type { LoadsheetResult } from "@/contract/loadsheet";
import type { LoadsheetRecord } from "@/contract/records/loadsheet";
import type { MassUnit } from "@/contract/units";
import { formatNumber } from "@/formats/figures";
import { markup } from "@/formats/print/markup";
import { entries, heads, printedPage, row } from "@/formats/print/page";
import { formatUtcDate, formatUtcDateTime, formatUtcTime } from "@/formats/utc";
import { text } from "@/i18n";

import { cgFigures } from "../sheet/cg-figures";
import { allowanceOf, describeChange } from "../sheet/last-minute";
import { ledgerOf, PHASES } from "../sheet/ledger";
import { describeReasons } from "../sheet/reasons";
import {
	describeLimit,
	describeOverride,
	describePeople,
	headCount,
	rampLines,
	trimFigure,
	weightLines,
} from "../sheet/summary";

import { chartMarkup } from "./chart-markup";
import { SHEET_STYLE } from "./page-style";

const sheet = text.weightBalance;
const words = sheet.print;

function heading(record: LoadsheetRecord, unit: MassUnit, superseded: boolean) {
	const { flight, aircraft, result } = record;
	const facts = [
		[sheet.entry.flight, record.flightNo],
		[words.route, flight && `${flight.departure}–${flight.destination}`],
		[words.date, flight && formatUtcDate(flight.date)],
		[words.registration, aircraft.registration],
		[words.type, aircraft.typeCode],
		[sheet.entry.crew, String(result.input.crew)],
		[words.issued, formatUtcDateTime(record.createdAt)],
	].map(([name, value]) => markup`<div><dt>${name}</dt><dd>${value || sheet.results.noFigure}</dd></div>`);
	const reasons = describeReasons(result.reasons, unit).join(" ");
	return markup`<header>
			<h1>${words.title} <span>${superseded ? words.superseded : words.standing[record.status]}</span></h1>
			<p><b>${words.edition(record.edition)}</b> · ${words.units(unit)}</p>
		</header>
		${!record.database.forFlight && markup`<p class="notice"><b>${text.common.notForFlight}</b></p>`}
		${reasons && markup`<p class="notice"><b>${words.blocked}</b> ${reasons}</p>`}
		<dl>${facts}</dl>`;
}

function load({ result, lastMinute }: LoadsheetRecord, unit: MassUnit) {
	const { paxByZone, crew } = result.input;
	const zones = result.zones.map(({ id }, at): [string, string] => [
		sheet.zone(id),
		describePeople(paxByZone.slice(at, at + 1)),
	]);
	const count = headCount(paxByZone);
	return markup`<section><h2>${lastMinute ? words.loadAfterChanges : sheet.ledger.load}</h2>
		${entries(ledgerOf(result, unit).holds.map(({ id, mass }) => [sheet.hold(id), formatNumber(mass)]))}
		${entries([
			[sheet.entry.passengers, count ? `${count} (${describePeople(paxByZone)})` : "0"],
			[words.souls, String(count + crew)],
		])}
		${entries(zones.filter(([, people]) => people))}
		${entries(rampLines(result, unit))}
	</section>`;
}

/** With last-minute changes, the figures as finalised stand beside those that now hold. */
function weights(versions: LoadsheetResult[], unit: MassUnit) {
	const columns = versions.map((result) => weightLines(result, unit));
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
	const made = (record.lastMinute?.changes ?? []).flatMap(({ at, by, lines }) =>
		lines
			.map((line) => describeChange(line, unit))
			.map(({ what, mass }): [string, string] => [`${formatUtcTime(at)} (${by}) ${what}`, mass]),
	);
	return markup`<section class="changes"><h2>${sheet.lastMinute.list}</h2>
		${made.length > 0 ? entries(made) : sheet.lastMinute.none}
		<p class="small">${allowanceOf(record, [], unit).summary}</p>
	</section>`;
}

function remarks({ result, standard, runwayLimit }: LoadsheetRecord, unit: MassUnit) {
	const override = describeOverride(result.input, standard, unit);
	return markup`${override && markup`<p class="small"><b>${override}</b></p>`}
		${runwayLimit && markup`<p class="small">${sheet.runwayLimit.title}: ${describeLimit(runwayLimit, unit)}</p>`}`;
}

/** The sheet as one printed page, in the layout that airlines use. */
export function sheetPage(record: LoadsheetRecord, unit: MassUnit, superseded = false): string {
	const { result, lastMinute } = record;
	const title = [words.title, record.aircraft.registration, record.flightNo, words.edition(record.edition)].join(" ");
	const signatures = [
		[sheet.final.preparedBy, record.username],
		[words.loadChecked, ""],
		[words.accepted, record.commander],
	];
	const body = markup`
		${heading(record, unit, superseded)}
		${load(record, unit)}
		<div class="columns">
			<section>
				${weights(lastMinute ? [lastMinute.before, result] : [result], unit)}
				${balance(record)}
				${remarks(record, unit)}
			</section>
			<section><h2>${sheet.chart.title}</h2>${chartMarkup(record, unit)}</section>
		</div>
		${changes(record, unit)}
		<div class="signatures">${signatures.map(([role, name]) => markup`<p>${role}<br><b>${name}</b></p>`)}</div>
		<p class="small">${words.footer(record.database.version, record.appVersion)}</p>
	`;
	return printedPage({ title, style: SHEET_STYLE, body });
}
