import { useSyncExternalStore } from "react";
import { useShallow } from "zustand/react/shallow";

import type { MelItem } from "@/contract/mel";
import { utcDay } from "@/formats/utc";
import { useOutbox } from "@/store/outbox";
import type { Loadable } from "@/store/package-content";
import {
	deferralChanges,
	type DeferralSources,
	type KnownDeferral,
	openDeferrals,
	useDeferrals,
} from "@/store/useDeferrals";
import { usePackage } from "@/store/usePackage";

import { useDeepMemo } from "./useDeepMemo";
import { everyInterval } from "./useNow";
import { useMelItems } from "./usePublished";

export type OpenDeferral = KnownDeferral & {
	/** `null` when the MEL on this device has no such item, so that its effect is unknown. */
	item: MelItem | null;
	/** Its UTC day has ended. It still applies. */
	expired: boolean;
};

const DAY_CHECK_MS = 30_000;

const watchDay = (onTick: () => void) => everyInterval(DAY_CHECK_MS, onTick);
const currentDay = () => utcDay(Date.now());

function useDeferralSources(): DeferralSources {
	const published = useDeferrals((known) => known.published);
	const changes = useOutbox(useShallow(({ queued }) => deferralChanges.among(queued)));
	const manifest = usePackage((installed) => installed.manifest);
	return { published, changes, manifest };
}

/** `loading` only while there are deferrals whose MEL is being read; with none, the MEL is not read at all. */
export function useOpenDeferrals(
	aircraftId: string | null | undefined,
): { status: "loading" } | Extract<Loadable<OpenDeferral[]>, { status: "ready" }> {
	const sources = useDeferralSources();
	const today = useSyncExternalStore(watchDay, currentDay);
	const open = useDeepMemo(aircraftId ? openDeferrals(aircraftId, sources) : []);
	const typeCode = sources.manifest?.aircraft.find(({ id }) => id === aircraftId)?.typeCode;
	const mel = useMelItems(open.length > 0 ? typeCode : null);

	if (mel.status === "loading") return { status: "loading" };
	const items = mel.status === "ready" ? mel.value : [];
	const value = open.map((deferral) => ({
		...deferral,
		item: items.findLast(({ number }) => number === deferral.melItemNumber) ?? null,
		expired: deferral.expiresAt < today,
	}));
	return { status: "ready", value };
}

/** The ids of the user's aircraft that have an expired deferral. It reads no file. */
export function useAircraftWithExpiredDeferrals(): string[] {
	const sources = useDeferralSources();
	const today = useSyncExternalStore(watchDay, currentDay);
	return (sources.manifest?.aircraft ?? [])
		.map(({ id }) => id)
		.filter((id) => openDeferrals(id, sources).some(({ expiresAt }) => expiresAt < today));
}
