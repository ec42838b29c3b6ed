import { useEffect, useRef, useState } from "react";

import type { Member } from "@/contract/flight";
import type { SavedRecord } from "@/contract/records";
import { flightIdOf } from "@/engine/flight/summarise";
import { matcher, searchable } from "@/formats/search";
import { useLegOf } from "@/hooks/flight/useLeg";
import { useStanding } from "@/hooks/flight/useStanding";
import { text } from "@/i18n";
import { flightApi } from "@/services/flight-api";

import { Banner } from "../Banner";
import { Button } from "../Button";
import { Chip } from "../Chip";
import { Dialog } from "../Dialog";
import { Spinner } from "../EmptyState";
import { Row } from "../Layout";
import { SearchField } from "../SearchField";
import { Text } from "../Text";
import { toast } from "../Toasts";
import { describeApiFailure } from "../api-failure";

import { StandingBanner } from "./Standing";
import { namesOf, sendToCrew } from "./send-to-crew";

const words = text.cockpit.share;

/** More pilots than this are narrowed down by a search. */
const PILOTS_IN_VIEW = 20;

const has = (members: Member[], { id }: Member) => members.some((member) => member.id === id);

export function ShareDialog({ record, onClose }: { record: SavedRecord; onClose: () => void }) {
	const standing = useStanding(record);
	const { file } = useLegOf(flightIdOf(record), record.aircraft.id);
	// As it stood on opening: a pilot whom another dispatcher adds meanwhile is not taken off.
	const [crew] = useState(file.shared?.crew ?? []);
	const [pilots, setPilots] = useState<Member[]>();
	const [picked, setPicked] = useState(crew);
	const [problem, setProblem] = useState<{ title: string; detail?: string }>();
	const [isSending, setIsSending] = useState(false);
	const isOpen = useRef(true);

	useEffect(() => {
		void flightApi.listCrew(record.aircraft.id).then((outcome) => {
			if (outcome.status === "ok") setPilots(outcome.value);
			else setProblem({ title: describeApiFailure(outcome) });
		});
	}, [record]);

	const chosen = picked.filter((pilot) => !pilots || has(pilots, pilot));
	const leaving = crew.filter((pilot) => !has(chosen, pilot));

	function close() {
		isOpen.current = false;
		onClose();
	}

	async function send() {
		if (chosen.length === 0) return setProblem(pilots ? { title: words.pickOne } : problem);
		setProblem(undefined);
		setIsSending(true);
		const failure = await sendToCrew(record, chosen, leaving);
		setIsSending(false);
		if (!failure) return isOpen.current && close();
		if (isOpen.current) setProblem(failure);
		else toast("danger", failure.title, failure.detail);
	}

	function toggle(pilot: Member) {
		setPicked(has(picked, pilot) ? picked.filter(({ id }) => id !== pilot.id) : [...picked, pilot]);
		setProblem(undefined);
	}

	const { registration } = record.aircraft;
	const consequence = standing.flight ? words.becomeCrew(standing.flight.number) : words.noFlight;
	return (
		<Dialog
			title={words.action}
			onClose={close}
			actions={
				<>
					<Button label={isSending ? words.close : text.common.cancel} onPress={close} />
					<Button
						kind={standing.lines.length > 0 ? "danger" : "primary"}
						label={standing.lines.length > 0 ? words.sendAnyway : words.send}
						busy={isSending}
						onPress={send}
					/>
				</>
			}
		>
			<StandingBanner standing={standing} />
			{!pilots && !problem && <Spinner />}
			{pilots && (
				<Text>{pilots.length > 0 ? `${words.pick(registration)} ${consequence}` : words.noPilots(registration)}</Text>
			)}
			{pilots && <PilotChoice pilots={pilots} chosen={chosen} onToggle={toggle} />}
			{leaving.length > 0 && <Banner signal="caution" title={words.leaving(namesOf(leaving))} />}
			{isSending && <Banner signal="accent" title={words.sending} />}
			{problem && <Banner signal="danger" {...problem} />}
		</Dialog>
	);
}

type ChoiceProps = { pilots: Member[]; chosen: Member[]; onToggle: (pilot: Member) => void };

function PilotChoice({ pilots, chosen, onToggle }: ChoiceProps) {
	const [query, setQuery] = useState("");
	const matches = matcher(query);
	const found = pilots.filter(({ username }) => matches(searchable(username)));
	const inView = found.slice(0, PILOTS_IN_VIEW);
	const listed = [...chosen.filter((pilot) => !has(inView, pilot)), ...inView];
	const unlisted = found.filter((pilot) => !has(listed, pilot)).length;
	return (
		<>
			{pilots.length > PILOTS_IN_VIEW && <SearchField label={words.search} value={query} onChange={setQuery} />}
			<Row wrap style={CLOSE_ROWS}>
				{listed.map((pilot) => (
					<Chip key={pilot.id} label={pilot.username} on={has(chosen, pilot)} onPress={() => onToggle(pilot)} />
				))}
			</Row>
			{(unlisted > 0 || found.length === 0) && (
				<Text look="small" tone="muted">
					{unlisted > 0 ? words.unlisted(unlisted) : query && text.common.noMatch}
				</Text>
			)}
		</>
	);
}

const CLOSE_ROWS = { rowGap: 0 };
