import { router } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { text } from "@/i18n";
import { useSession } from "@/store/useSession";

export function NotFoundScreen() {
	const start = useSession(({ session }) => (session ? "/" : "/sign-in"));
	return (
		<EmptyState icon="compass-outline" title={text.frame.notFound}>
			<Button kind="primary" label={text.frame.goHome} onPress={() => router.replace(start)} />
		</EmptyState>
	);
}
