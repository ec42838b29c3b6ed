import { router } from "expo-router";

import { Column } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Page } from "@/components/Page";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";

import { AircraftCard } from "./AircraftCard";
import { DispatchedFlights } from "./DispatchedFlights";
import { FlightCard } from "./FlightCard";
import { HomeWarnings } from "./HomeWarnings";
import { ModuleTiles } from "./ModuleTiles";
import { PackageCard } from "./PackageCard";
import { SyncCard } from "./SyncCard";

export function HomeScreen() {
	const formFactor = useFormFactor();
	const isAdmin = useSession(({ session }) => session?.user.role === "admin");
	// Only the direction changes as the tablet turns, so that an open dialog keeps what is typed in it.
	return (
		<Page wide>
			<HomeWarnings />
			<Column gap="normal" style={formFactor === "landscape" && SIDE_BY_SIDE}>
				<Column gap="normal" style={formFactor === "landscape" && MAIN_PANE}>
					<Column gap="normal" style={formFactor !== "phone" && SIDE_BY_SIDE}>
						<AircraftCard style={formFactor !== "phone" && HALF} />
						<FlightCard style={formFactor !== "phone" && HALF} />
					</Column>
					<DispatchedFlights />
					<ModuleTiles />
					{isAdmin && <ListRow icon="people-outline" {...text.home.admin} onPress={() => router.navigate("/manage")} />}
				</Column>
				<Column gap="normal" grow={formFactor === "landscape"}>
					<SyncCard />
					<PackageCard />
				</Column>
			</Column>
		</Page>
	);
}

const SIDE_BY_SIDE = { flexDirection: "row" } as const;
const MAIN_PANE = { flex: 2 };
const HALF = { flex: 1 };
