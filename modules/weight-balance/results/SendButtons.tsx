import { router } from "expo-router";

import { Button } from "@/components/Button";
import { text } from "@/i18n";

export type Destination = "takeoff" | "landing";

/** `send` says whether there was a weight to send. */
export function SendButtons({ send }: { send: (to: Destination) => boolean }) {
	return (["takeoff", "landing"] as const).map((to) => (
		<Button
			key={to}
			label={text.weightBalance.actions.send[to]}
			onPress={() => {
				if (send(to)) router.navigate(`/${to}`);
			}}
		/>
	));
}
