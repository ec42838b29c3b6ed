import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import type { Aircraft } from "@/contract/aircraft";
import { formatQuantity } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { AircraftForm } from "./AircraftForm";
import { RemoveButton } from "./RemoveButton";
import { SectionList } from "./SectionList";
import type { SectionProps } from "./useOperatorData";

const words = text.admin.aircraft;

export function AircraftSection({ data, toolbar, onChanged }: SectionProps) {
	const { mass } = useUnits();
	const fleetOf = ({ fleetId }: Aircraft) => data.fleets.find(({ id }) => id === fleetId)?.name ?? "";
	return (
		<SectionList
			{...{ words, toolbar }}
			items={data.aircraft}
			nameOf={(aircraft) => `${text.common.aircraft(aircraft)} ${fleetOf(aircraft)}`}
			row={(aircraft, edit) => (
				<ListRow
					icon="airplane-outline"
					title={text.common.aircraft(aircraft)}
					detail={words.detail(fleetOf(aircraft), formatQuantity(aircraft.dow, mass, "nearest"), aircraft.doi)}
					badges={aircraft.perfDbId === null && <Badge signal="caution" label={words.noDatabase} />}
					actions={
						<RemoveButton
							words={words.remove(aircraft.registration)}
							remove={() => adminApi.deleteAircraft(aircraft.id)}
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
