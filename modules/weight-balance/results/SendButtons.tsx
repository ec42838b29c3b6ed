import { router } from "expo-router";

import { Button } from "@/components/Button";
import { text } from "@/i18n";

import { LIMIT_KINDS, type LimitKind } from "../sheet/limits";

/** `send` says whether there was a weight to send. */
export function SendButtons({ send }: { send: (to: LimitKind) => boolean }) {
	return LIMIT_KINDS.map((to) => (
		<Button
			key={to}
			label={text.weightBalance.actions.send[to]}
			onPress={() => {
				if (send(to)) router.navigate(`/${to}`);
			}}
		/>
	));
}
