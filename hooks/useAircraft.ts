import { useShallow } from "zustand/react/shallow";

import type { Aircraft } from "@/contract/aircraft";
import type { Flight } from "@/contract/flight";
import { scopeKey, useCockpit } from "@/store/useCockpit";
import { usePackage } from "@/store/usePackage";
import { useSession } from "@/store/useSession";

const NO_AIRCRAFT: Aircraft[] = [];

export const useFleetAircraft = (): Aircraft[] => usePackage(({ manifest }) => manifest?.aircraft ?? NO_AIRCRAFT);

/** `null` until one is chosen, and once it has left the user's fleets. The same object until it is edited. */
export function useAircraft(): Aircraft | null {
	const id = useCockpit((cockpit) => cockpit.aircraftId);
	return usePackage(useShallow(({ manifest }) => manifest?.aircraft.find((aircraft) => aircraft.id === id) ?? null));
}

export const useFlight = (): Flight | null => useCockpit((cockpit) => cockpit.flight);

/** Changes with the user, the registration and the flight. Key drafts and hand-offs by it. */
export function useScopeKey(): string {
	const userId = useSession(({ session }) => session?.user.id ?? "");
	return scopeKey(userId, useAircraft()?.registration ?? "", useFlight());
}
