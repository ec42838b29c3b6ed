import { useEffect, useState } from "react";

import type { SavedRecord } from "@/contract/records";
import type { CrewMember } from "@/contract/sharing";
import { matcher, searchable } from "@/formats/search";
import { text } from "@/i18n";
import { crewApi } from "@/services/crew-api";

import { Banner } from "../Banner";
import { Chip } from "../Chip";
import { ConfirmDialog } from "../Dialog";
import { Spinner } from "../EmptyState";
import { Row } from "../Layout";
import { SearchField } from "../SearchField";
import { Text } from "../Text";
import { toast } from "../Toasts";
import { describeApiFailure } from "../api-failure";

const words = text.cockpit.share;

/** More pilots than this are narrowed down by a search. */
const PILOTS_IN_VIEW = 20;

export function ShareDialog({ record, onClose }: { record: SavedRecord; onClose: () => void }) {
	const [pilots, setPilots] = useState<CrewMember[]>();
	const [picked, setPicked] = useState<CrewMember[]>([]);
	const [query, setQuery] = useState("");
	const [problem, setProblem] = useState<string>();
	const [busy, setBusy] = useState(false);

	useEffect(() => {
		void crewApi.listCrew(record.aircraft.id).then((outcome) => {
			if (outcome.status === "ok") setPilots(outcome.value);
			else setProblem(describeApiFailure(outcome));
		});
	}, [record]);

	async function share() {
		if (picked.length === 0) return setProblem(words.pickOne);
		setBusy(true);
		const outcome = await crewApi.share(
			record,
			picked.map(({ id }) => id),
		);
		setBusy(false);
		if (outcome.status !== "ok") return setProblem(describeApiFailure(outcome));
		toast("good", words.sent(picked.map(({ username }) => username)));
		onClose();
	}

	const matches = (pilot: CrewMember) => matcher(query)(searchable(pilot.username));
	const inView = (pilots ?? []).filter(matches).slice(0, PILOTS_IN_VIEW);
	const listed = [...picked.filter((pilot) => !inView.includes(pilot)), ...inView];
	const toggle = (pilot: CrewMember) =>
		setPicked(picked.includes(pilot) ? picked.filter((each) => each !== pilot) : [...picked, pilot]);

	return (
		<ConfirmDialog title={words.action} confirmLabel={words.send} busy={busy} onConfirm={share} onClose={onClose}>
			{!pilots && !problem && <Spinner />}
			{pilots && <Text>{(pilots.length > 0 ? words.pick : words.noPilots)(record.aircraft.registration)}</Text>}
			{pilots && pilots.length > PILOTS_IN_VIEW && (
				<SearchField label={words.search} value={query} onChange={setQuery} />
			)}
			<Row wrap>
				{listed.map((pilot) => (
					<Chip key={pilot.id} label={pilot.username} on={picked.includes(pilot)} onPress={() => toggle(pilot)} />
				))}
			</Row>
			{problem && <Banner signal="danger" title={problem} />}
		</ConfirmDialog>
	);
}
