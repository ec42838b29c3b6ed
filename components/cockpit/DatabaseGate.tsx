import { router } from "expo-router";
import type { ReactNode } from "react";

import { type AircraftData, useDatabase } from "@/hooks/useDatabase";
import { text } from "@/i18n";

import { Button } from "../Button";
import { EmptyState } from "../EmptyState";

import { Unavailable } from "./Unavailable";

const words = text.cockpit;

type Props = {
	/** The part of the database that the screen works from. */
	needs: "loading" | "takeoff" | "landing";
	children: (aircraftData: AircraftData) => ReactNode;
};

/** Shows a calculation's screen only once all that it rests on is at hand. */
export function DatabaseGate({ needs, children }: Props) {
	const state = useDatabase();
	if (state.status === "unknownDeferral") {
		return (
			<EmptyState icon="construct-outline" {...words.unknownDeferral(state.itemNumbers)}>
				<Button label={words.openMel} onPress={() => router.navigate("/mel")} />
			</EmptyState>
		);
	}
	if (state.status !== "ready") return <Unavailable status={state.status} hint={words.noDatabase} />;

	const { file } = state.value.database;
	const part = needs === "loading" ? file.loading : file.tables?.[needs];
	return part ? children(state.value) : <Unavailable status="missing" hint={words.databaseLacks[needs]} />;
}
