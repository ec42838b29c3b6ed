import { useShallow } from "zustand/react/shallow";

import type { Aircraft } from "@/contract/aircraft";
import type { Flight } from "@/contract/flight";
import type { PackageFileOf } from "@/contract/package";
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

/** Changes with the user, the registration and the flight, but not when the flight is corrected. */
export function useScopeKey(): string {
	const userId = useSession(({ session }) => session?.user.id ?? "");
	const flightId = useCockpit((cockpit) => cockpit.flight && cockpit.flightId);
	return scopeKey(userId, useAircraft()?.registration ?? "", flightId);
}

/** The entry in the package of an aircraft's database. */
export function useDatabaseEntry(aircraft: Aircraft | null | undefined): PackageFileOf<"database"> | undefined {
	const file = usePackage(useShallow(({ manifest }) => manifest?.files.find(({ id }) => id === aircraft?.perfDbId)));
	return file?.kind === "database" ? file : undefined;
}

/** The type with its database's variant, if it has one: `B738 27K`. */
export const useTypeName = (aircraft: Aircraft | null): string =>
	[aircraft?.typeCode, useDatabaseEntry(aircraft)?.variant].filter(Boolean).join(" ");
