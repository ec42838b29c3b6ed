import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import type { User } from "@/contract/account";
import { text } from "@/i18n";

import { SectionList } from "./SectionList";
import { UserForm } from "./UserForm";
import type { SectionProps } from "./useOperatorData";

const words = text.admin.users;

export function UsersSection({ data: { users, fleets }, toolbar, onChanged }: SectionProps) {
	function describe({ role, fleetIds }: User) {
		const names = fleets.filter(({ id }) => fleetIds.includes(id)).map(({ name }) => name);
		return `${text.common.roles[role]} · ${names.join(", ") || words.noFleet}`;
	}
	return (
		<SectionList
			{...{ words, toolbar }}
			items={users}
			nameOf={(user) => `${user.username} ${describe(user)}`}
			row={(user, edit) => (
				<ListRow
					icon="person-outline"
					title={user.username}
					detail={describe(user)}
					badges={user.disabled && <Badge signal="danger" label={words.states.disabled} />}
					onPress={edit}
				/>
			)}
			form={(user, onClose) => <UserForm {...{ user, fleets, onClose, onChanged }} />}
		/>
	);
}
