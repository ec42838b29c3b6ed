import { Field } from "@/components/Field";
import { ListRow } from "@/components/ListRow";
import type { Fleet } from "@/contract/account";
import { fleetRequestSchema } from "@/contract/admin";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { RemoveButton } from "./ConfirmedAction";
import { FormDialog, type FormProps } from "./FormDialog";
import { SectionList } from "./SectionList";
import { useAdminForm } from "./useAdminForm";
import type { SectionProps } from "./useOperatorData";

const words = text.admin.fleets;

export function FleetsSection({ data, toolbar, isOffline, onChanged }: SectionProps) {
	const size = ({ id }: Fleet) =>
		words.size(
			data.aircraft.filter(({ fleetId }) => fleetId === id).length,
			data.users.filter(({ fleetIds }) => fleetIds.includes(id)).length,
		);
	return (
		<SectionList
			{...{ words, toolbar, isOffline }}
			items={data.fleets}
			nameOf={(fleet) => fleet.name}
			row={(fleet, edit) => (
				<ListRow
					icon="layers-outline"
					title={fleet.name}
					detail={size(fleet)}
					actions={
						<RemoveButton
							words={words.remove(fleet.name)}
							disabled={isOffline}
							send={() => adminApi.deleteFleet(fleet.id)}
							onChanged={onChanged}
						/>
					}
					onPress={edit}
				/>
			)}
			form={(fleet, onClose) => <FleetForm {...{ fleet, onClose, onChanged }} />}
		/>
	);
}

function FleetForm({ fleet, ...dialog }: FormProps & { fleet: Fleet | undefined }) {
	const form = useAdminForm(fleetRequestSchema, { name: fleet?.name ?? "" });
	return (
		<FormDialog
			{...dialog}
			title={fleet?.name ?? words.add}
			form={form}
			send={(request) => adminApi.saveFleet({ ...request, expected: fleet }, fleet?.id)}
		>
			<Field {...form.field("name")} label={words.name} autoCapitalize="words" />
		</FormDialog>
	);
}
