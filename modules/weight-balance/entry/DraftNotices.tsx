import { useLayoutEffect, useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { ConfirmDialog } from "@/components/Dialog";
import { Row } from "@/components/Layout";
import type { MassUnit } from "@/contract/units";
import { shownAs } from "@/formats/fields";
import { formatUtcDate } from "@/formats/utc";
import { asTyped, type Edit } from "@/hooks/loadsheet/entries";
import { seatLabel, type StrayLoad, withoutStrays } from "@/hooks/loadsheet/read-entries";
import { text } from "@/i18n";

import { clearDraft, confirmCarried, type Leg, moveDraft, returnToEarlier, useUnfinished } from "../sheet/useDraft";

const words = text.weightBalance.entry;

/** A load typed with no flight comes along when one is entered. One typed for another flight is only offered. */
export function UnfinishedNotice({ leg }: { leg: Leg }) {
	const unfinished = useUnfinished(leg);
	useLayoutEffect(() => {
		if (unfinished?.flight === null) moveDraft(unfinished, leg);
	}, [leg, unfinished]);

	if (!unfinished?.flight) return null;
	return (
		<Banner
			signal="accent"
			title={words.unfinished}
			detail={`${text.common.flight(unfinished.flight)} · ${formatUtcDate(unfinished.flight.date)}`}
			action={<Button kind="link" label={words.unfinishedMove} onPress={() => moveDraft(unfinished, leg)} />}
		/>
	);
}

export function CarriedNotice({ leg }: { leg: Leg }) {
	return (
		<Banner signal="caution" title={words.carried(leg.flight?.number ?? "")}>
			<Row wrap gap="wide">
				<Button kind="link" label={words.carriedKeep} onPress={() => confirmCarried(leg)} />
				<ClearButton leg={leg} label={words.carriedClear} />
			</Row>
		</Banner>
	);
}

type AskFirstProps = { label: string; title: string; message: string; onConfirm: () => void };

function AskFirst({ label, title, message, onConfirm }: AskFirstProps) {
	const [asking, setAsking] = useState(false);
	function confirm() {
		setAsking(false);
		onConfirm();
	}
	return (
		<>
			<Button kind="link" label={label} onPress={() => setAsking(true)} />
			{asking && (
				<ConfirmDialog
					{...{ title, message }}
					destructive
					confirmLabel={words.discard}
					onConfirm={confirm}
					onClose={() => setAsking(false)}
				/>
			)}
		</>
	);
}

export function ClearButton({ leg, label }: { leg: Leg; label: string }) {
	return (
		<AskFirst label={label} title={words.clearTitle} message={words.clearMessage} onConfirm={() => clearDraft(leg)} />
	);
}

export function EarlierNotice({ leg, edition, earlierId }: { leg: Leg; edition: number; earlierId: string }) {
	const back = (
		<AskFirst
			label={words.backTo(edition)}
			title={`${words.backTo(edition)}?`}
			message={words.backMessage}
			onConfirm={() => returnToEarlier(leg, earlierId)}
		/>
	);
	return <Banner signal="accent" title={words.replacing(edition)} action={back} />;
}

export function StrayNotice({ strays, unit, edit }: { strays: StrayLoad; unit: MassUnit; edit: Edit }) {
	const lines = strays.map((stray) => {
		if ("zone" in stray) return `${seatLabel(stray.zone, stray.category)}: ${stray.count}`;
		const mass = shownAs(asTyped(stray.mass, unit), unit);
		return `${text.weightBalance.hold(stray.hold)}: ${mass.text} ${mass.unit}`;
	});
	const remove = () => edit((entries) => withoutStrays(entries, strays));
	return (
		<Banner
			signal="danger"
			title={words.strays}
			detail={[...lines, words.straysHint].join("\n")}
			action={<Button kind="link" label={words.removeStrays} onPress={remove} />}
		/>
	);
}
