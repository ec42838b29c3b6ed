import { router } from "expo-router";

import { Column, Row } from "@/components/Layout";
import { ListRow } from "@/components/ListRow";
import { Page } from "@/components/Page";
import { useFormFactor } from "@/hooks/useFormFactor";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";

import { AircraftCard } from "./AircraftCard";
import { FlightCard } from "./FlightCard";
import { HomeWarnings } from "./HomeWarnings";
import { ModuleTiles } from "./ModuleTiles";
import { PackageCard } from "./PackageCard";
import { SyncCard } from "./SyncCard";

export function HomeScreen() {
	const formFactor = useFormFactor();
	const isAdmin = useSession(({ session }) => session?.user.role === "admin");
	const Pair = formFactor === "phone" ? Column : Row;
	const Panes = formFactor === "landscape" ? Row : Column;
	return (
		<Page wide>
			<HomeWarnings />
			<Panes gap="normal" style={STRETCHED}>
				<Column gap="normal" style={formFactor === "landscape" && MAIN_PANE}>
					<Pair gap="normal" style={STRETCHED}>
						<AircraftCard style={formFactor !== "phone" && HALF} />
						<FlightCard style={formFactor !== "phone" && HALF} />
					</Pair>
					<ModuleTiles />
					{isAdmin && <ListRow icon="people-outline" {...text.home.admin} onPress={() => router.navigate("/manage")} />}
				</Column>
				<Column gap="normal" grow={formFactor === "landscape"}>
					<SyncCard />
					<PackageCard />
				</Column>
			</Panes>
		</Page>
	);
}

const STRETCHED = { alignItems: "stretch" } as const;
const MAIN_PANE = { flex: 2 };
const HALF = { flex: 1 };
