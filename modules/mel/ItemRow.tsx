import { Badge } from "@/components/Badge";
import { ListRow } from "@/components/ListRow";
import type { MelItem } from "@/contract/mel";
import type { OpenDeferral } from "@/hooks/useOpenDeferrals";
import { text } from "@/i18n";

import { openItem } from "./open-item";
import { summarise } from "./words";

const words = text.mel;

export function ItemRow({ item, deferral }: { item: MelItem; deferral: OpenDeferral | undefined }) {
	const badges = (item.perfPenalty || deferral) && (
		<>
			{item.perfPenalty && <Badge label={words.effect.badge} />}
			{deferral && <DeferralBadge expired={deferral.expired} />}
		</>
	);
	return (
		<ListRow
			title={words.name(item.number, item.title)}
			detail={summarise(item)}
			badges={badges}
			onPress={() => openItem(item.number)}
		/>
	);
}

function DeferralBadge({ expired }: { expired: boolean }) {
	if (expired) return <Badge signal="danger" label={words.deferral.expired} />;
	return <Badge signal="caution" label={words.deferral.badge} />;
}
