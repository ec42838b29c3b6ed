import type { ComponentProps } from "react";

import { Spinner } from "@/components/EmptyState";
import { DatabaseGate } from "@/components/cockpit/DatabaseGate";
import { useAirports } from "@/hooks/usePublished";

/** Waits for the airports too: until then a form would read as incomplete, and its V1 would lapse. */
export function DataGate({ needs, children }: ComponentProps<typeof DatabaseGate>) {
	const { status } = useAirports();
	return (
		<DatabaseGate needs={needs}>
			{(aircraftData) => (status === "loading" ? <Spinner /> : children(aircraftData))}
		</DatabaseGate>
	);
}
