import { router } from "expo-router";
import { useState } from "react";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { ConfirmDialog } from "@/components/Dialog";
import { Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { formatUtcDateTime } from "@/formats/utc";
import { useFleetAircraft } from "@/hooks/useAircraft";
import { useUnsent } from "@/hooks/useUnsent";
import { text } from "@/i18n";
import { clearLocalData, signOut } from "@/store/account";
import { useSession } from "@/store/useSession";

const words = text.settings;

const WAYS_OUT = { signOut, clear: clearLocalData };

export function AccountCard() {
	const session = useSession((current) => current.session);
	const [asking, setAsking] = useState<keyof typeof WAYS_OUT | null>(null);
	const [busy, setBusy] = useState(false);
	if (!session) return null;
	const { user, operator, expiresAt } = session;

	return (
		<Card title={words.account}>
			<Text look="strong">{words.signedInAs(user.username, text.common.roles[user.role], operator.name)}</Text>
			<Text tone="muted">{words.validUntil(formatUtcDateTime(expiresAt))}</Text>
			<Row wrap>
				<Button label={text.frame.titles.renewSession} onPress={() => router.replace("/renew-session")} />
				<Button label={words.signOut.confirmLabel} onPress={() => setAsking("signOut")} />
				<Button kind="danger" label={words.clear.confirmLabel} onPress={() => setAsking("clear")} />
			</Row>
			{asking && (
				<ConfirmDialog
					{...words[asking]}
					destructive
					busy={busy}
					onConfirm={() => {
						setBusy(true);
						void WAYS_OUT[asking]();
					}}
					onClose={() => setAsking(null)}
				>
					<Unsent title={words.unsent[asking]} />
				</ConfirmDialog>
			)}
		</Card>
	);
}

function Unsent({ title }: { title: string }) {
	const { deferrals, logCount, otherCount } = useUnsent();
	const fleet = useFleetAircraft();
	const lines = deferrals.map(({ action, deferral }) =>
		words.unsent[action === "defer" ? "deferral" : "clearing"](
			deferral.melItemNumber,
			fleet.find(({ id }) => id === deferral.aircraftId)?.registration ?? words.unsent.otherAircraft,
		),
	);
	if (otherCount > 0) lines.push(words.unsent.others(otherCount));
	return (
		<>
			{lines.length > 0 && <Banner signal="caution" title={title} detail={lines.join("\n")} />}
			{logCount > 0 && <Banner signal="accent" {...words.unsent.log(logCount)} />}
		</>
	);
}
