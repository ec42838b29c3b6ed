import { Badge } from "@/components/Badge";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import type { Signal } from "@/constants/palettes";
import type { RunwaySummary } from "@/contract/records/summary";
import { sheetProblem } from "@/engine/flight/sheets";
import { formatQuantity } from "@/formats/figures";
import { describePlace } from "@/hooks/flight/describe";
import { useLeg } from "@/hooks/flight/useLeg";
import { useSummaryStanding } from "@/hooks/flight/useStanding";
import { sheetDraft } from "@/hooks/loadsheet/draft";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { useHasDraft } from "@/store/drafts";
import { useSession } from "@/store/useSession";

// What the three main tiles say of the current leg. A figure that no longer holds gives way to the reason.

const words = text.home.leg;

type Props = { caption: string; figure?: string; reason?: string; label: string; signal?: Signal };

function State({ caption, figure, reason, label, signal }: Props) {
	return (
		<Column gap="tight">
			<Text look="small" tone="muted">
				{caption}
			</Text>
			{reason ? <Text look="smallStrong">{reason}</Text> : !!figure && <Text look="title">{figure}</Text>}
			<Row>
				<Badge label={label} signal={signal} />
			</Row>
		</Column>
	);
}

export function SheetState() {
	const { file, sheets } = useLeg();
	const sheet = sheets.inForce;
	const { status, label, signal, lines, acceptance } = useSummaryStanding(sheet);
	const isDispatcher = useSession(({ session }) => session?.user.role === "dispatcher");
	const hasDraft = useHasDraft(sheetDraft);
	const { mass } = useUnits();
	if (!sheet) {
		const problem = sheetProblem(sheets);
		const state = problem ? words.problems[problem] : hasDraft ? words.draft : words.toDo;
		const tone = problem === "conflict" ? "danger" : problem || hasDraft ? "caution" : undefined;
		return <State caption={text.home.tiles["weight-balance"]} label={state} signal={tone} />;
	}
	const figures = {
		caption: text.cockpit.sheet.title(sheet),
		figure: words.tow(formatQuantity(sheet.weightKg, mass, "up")),
	};
	if (status !== "valid") return <State {...figures} reason={lines[0]} label={label} signal={signal} />;
	if (hasDraft) return <State {...figures} label={words.nextDraft} signal="caution" />;
	if (!acceptance && file.shared?.crew.length) {
		const isUnsent = isDispatcher && !file.shared.sheetIds.includes(sheet.id);
		return <State {...figures} label={isUnsent ? text.home.dispatched.notSent : words.toAccept} signal="caution" />;
	}
	return <State {...figures} label={acceptance ? words.accepted : words.final} signal="good" />;
}

export function RunwayState({ kind }: { kind: RunwaySummary["kind"] }) {
	const { takeoff, landings } = useLeg();
	const record = kind === "takeoff" ? takeoff : landings.destination;
	const { status, label, signal, lines } = useSummaryStanding(record);
	if (!record) return <State caption={text.home.tiles[kind]} label={words.toDo} />;
	const holds = status === "valid" || status === "preliminary";
	return (
		<State
			caption={holds ? `${describePlace(record)}\n${words.speeds[kind]}` : describePlace(record)}
			figure={holds ? words.knots(record.speeds) : undefined}
			reason={holds ? undefined : lines[0]}
			{...{ label, signal }}
		/>
	);
}
