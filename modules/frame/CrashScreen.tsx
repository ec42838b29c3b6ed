import type { ErrorBoundaryProps } from "expo-router";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Page } from "@/components/Page";
import { Text } from "@/components/Text";
import { lightPalette } from "@/constants/palettes";
import { text } from "@/i18n";

/** Stands outside the theme, which may be what failed. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
	return (
		<Page style={{ backgroundColor: lightPalette.ground }}>
			<EmptyState icon="alert-circle-outline" title={text.frame.crashed} hint={text.frame.crashedHint}>
				<Text look="small" tone="muted" selectable>
					{error.message}
				</Text>
				<Button kind="primary" label={text.common.tryAgain} onPress={retry} />
			</EmptyState>
		</Page>
	);
}
