import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import type { Aircraft } from "@/contract/aircraft";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { AircraftForm } from "./AircraftForm";
import { RemoveButton } from "./ConfirmedAction";
import { SectionList } from "./SectionList";
import type { SectionProps } from "./useOperatorData";

const words = text.admin.aircraft;

export function AircraftSection({ data, toolbar, isOffline, onChanged }: SectionProps) {
	const { mass } = useUnits();
	const databases = data.files.filter((file) => file.kind === "database");
	const fleetOf = ({ fleetId }: Aircraft) => data.fleets.find(({ id }) => id === fleetId)?.name ?? "";
	const titleOf = (aircraft: Aircraft) =>
		words.name(text.common.aircraft(aircraft), databases.find(({ id }) => id === aircraft.perfDbId)?.variant);
	return (
		<SectionList
			{...{ words, toolbar, isOffline }}
			items={data.aircraft}
			nameOf={(aircraft) => `${titleOf(aircraft)} ${fleetOf(aircraft)}`}
			row={(aircraft, edit) => (
				<ListRow
					icon="airplane-outline"
					title={titleOf(aircraft)}
					detail={words.detail(fleetOf(aircraft), formatQuantity(aircraft.dow, mass, "nearest"), aircraft.doi)}
					badges={
						<>
							{aircraft.limits && <Badge label={words.ownMaxima} />}
							{aircraft.perfDbId === null && <Badge signal="caution" label={words.noDatabase} />}
						</>
					}
					actions={
						<RemoveButton
							words={words.remove(aircraft.registration)}
							disabled={isOffline}
							send={() => adminApi.deleteAircraft(aircraft.id)}
							onChanged={onChanged}
						/>
					}
					onPress={edit}
				/>
			)}
			form={(aircraft, onClose) => <AircraftForm {...{ aircraft, data, onClose, onChanged }} />}
		/>
	);
}
