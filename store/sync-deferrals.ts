import { type Deferral, deferralRequestSchema } from "@/contract/mel";
import type { Manifest } from "@/contract/package";
import { crewApi } from "@/services/crew-api";

import { discardMessages } from "./outbox";
import { refusalIn } from "./sync-outbox";
import { deferralChanges, deferralSources, entriesOf, openDeferrals, publishedOn, useDeferrals } from "./useDeferrals";
import { usePackage } from "./usePackage";

/**
 * Takes the server's deferrals. One that this device knows and the manifest lacks stays, and is sent again: the
 * server then either says that it was cleared or, having lost it in a restore, enters it anew.
 */
export async function adoptDeferrals(manifest: Manifest, signal: AbortSignal): Promise<void> {
	const listed = new Set(manifest.deferrals.flatMap(entriesOf));
	const missing = knownDeferrals(manifest).filter(({ id }) => !listed.has(id));
	const answers = new Map<Deferral, Deferral[]>();
	const publish = () =>
		setPublished(manifest, [...manifest.deferrals, ...missing.flatMap((each) => answers.get(each) ?? each)]);

	publish();
	for (const deferral of missing) {
		const outcome = await crewApi.defer(deferralRequestSchema.parse(deferral), signal);
		// From the outbox, it shows its refusal and is offered at each sync.
		if (refusalIn(outcome) !== null) await deferralChanges.post({ action: "defer", deferral });
		answers.set(deferral, outcome.status === "ok" && !outcome.value.cleared ? [outcome.value] : []);
		publish();
	}
	await useDeferrals.flush();
	await discardMessages(
		deferralSources().changes.filter(({ payload: { action, deferral }, refusal }) => {
			return refusal && action === "clear" && !publishedOn(deferral.aircraftId).some(({ id }) => id === deferral.id);
		}),
	);
}

/** An aircraft that a restore has lost comes back under a new id, and its deferrals follow its registration. */
function knownDeferrals({ aircraft }: Manifest): Deferral[] {
	const installed = usePackage.getState().manifest?.aircraft ?? [];
	const gone = installed.filter((old) => aircraft.every(({ id }) => id !== old.id));
	return aircraft.flatMap(({ id, registration }) => {
		const former = gone.find((old) => old.registration === registration);
		const inherited = former ? openDeferrals(former.id).map((deferral) => ({ ...deferral, aircraftId: id })) : [];
		return [...publishedOn(id), ...inherited];
	});
}

function setPublished({ aircraft }: Manifest, deferrals: Deferral[]): void {
	const latest = [...new Map(deferrals.map((deferral) => [deferral.id, deferral])).values()];
	const before = useDeferrals.getState().published;
	const published = { ...before };
	for (const { id } of aircraft) published[id] = latest.filter(({ aircraftId }) => aircraftId === id);
	if (JSON.stringify(published) !== JSON.stringify(before)) useDeferrals.setState({ published });
}
