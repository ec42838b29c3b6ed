import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import { Text } from "@/components/Text";
import type { ListedUser } from "@/contract/admin";
import { formatUtcDateTime } from "@/formats/utc";
import { text } from "@/i18n";

import { SectionList } from "./SectionList";
import { UserForm } from "./UserForm";
import type { SectionProps } from "./useOperatorData";

const words = text.admin.users;

export function UsersSection({ data: { users, fleets }, toolbar, isOffline, onChanged }: SectionProps) {
	function describe({ role, fleetIds }: ListedUser) {
		const names = fleets.filter(({ id }) => fleetIds.includes(id)).map(({ name }) => name);
		return `${text.common.roles[role]} · ${names.join(", ") || words.noFleet}`;
	}
	return (
		<SectionList
			{...{ words, toolbar, isOffline }}
			items={users}
			nameOf={(user) => `${user.username} ${describe(user)}`}
			row={(user, edit) => (
				<ListRow
					icon="person-outline"
					title={user.username}
					detail={describe(user)}
					badges={<StateBadge user={user} />}
					onPress={edit}
				>
					<Text look="small" tone="muted">
						{user.lastSync
							? words.lastSync(formatUtcDateTime(user.lastSync.lastSyncAt), user.lastSync.appVersion)
							: words.noSync}
					</Text>
				</ListRow>
			)}
			form={(user, onClose) => <UserForm {...{ user, fleets, onClose, onChanged }} />}
		/>
	);
}

function StateBadge({ user: { disabled, lastSync } }: { user: ListedUser }) {
	if (disabled) return <Badge signal="danger" label={words.states.disabled} />;
	if (!lastSync) return null;
	if (lastSync.hasCurrentData === null) return <Badge signal="caution" label={words.data.unknown} />;
	return lastSync.hasCurrentData ? (
		<Badge signal="good" label={words.data.current} />
	) : (
		<Badge signal="caution" label={words.data.behind} />
	);
}
