import type { ReactNode } from "react";

import { Card } from "@/components/Card";
import { ChipChoice } from "@/components/Chip";
import { Row } from "@/components/Layout";
import { Page } from "@/components/Page";
import { Text } from "@/components/Text";
import { unitsSchema } from "@/contract/units";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { APP_VERSION } from "@/services/device";
import { usePackage } from "@/store/usePackage";
import { setTheme, setUnits, usePreferences } from "@/store/usePreferences";

import { AccountCard } from "./AccountCard";

const words = text.settings;

const THEMES = (["system", "light", "dark"] as const).map((value) => ({ value, label: words.themes[value] }));

const QUANTITIES = unitsSchema.keyof().options;

export function SettingsScreen() {
	const units = useUnits();
	const theme = usePreferences((preferences) => preferences.theme);
	const files = usePackage(({ manifest }) => manifest?.files) ?? [];
	return (
		<Page>
			<Card title={words.units}>
				{QUANTITIES.map((quantity) => (
					<Setting key={quantity} name={words.quantities[quantity]}>
						<ChipChoice
							label={words.quantities[quantity]}
							options={unitsSchema.shape[quantity].options.map((unit) => ({ value: unit, label: unit }))}
							value={units[quantity]}
							onChange={(unit) => setUnits({ [quantity]: unit })}
						/>
					</Setting>
				))}
			</Card>
			<Card title={words.appearance}>
				<Setting name={words.theme}>
					<ChipChoice label={words.theme} options={THEMES} value={theme} onChange={setTheme} />
				</Setting>
			</Card>
			<AccountCard />
			<Card title={words.versions}>
				<Setting name={words.app}>
					<Text tone="muted">{APP_VERSION}</Text>
				</Setting>
				{files
					.filter((file) => file.kind !== "document")
					.map((file) => (
						<Setting key={file.id} name={text.home.packages.name(file)}>
							<Text tone="muted">{file.version}</Text>
						</Setting>
					))}
			</Card>
		</Page>
	);
}

function Setting({ name, children }: { name: string; children: ReactNode }) {
	return (
		<Row wrap spread>
			<Text look="strong">{name}</Text>
			{children}
		</Row>
	);
}
