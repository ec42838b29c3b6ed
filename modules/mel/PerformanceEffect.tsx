import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { useDatabase } from "@/hooks/useDatabase";
import { text } from "@/i18n";

const words = text.mel.effect;

const SURFACES = { ...text.performance.conditions, ...text.performance.contaminants };

export function PerformanceEffect({ code }: { code: string | undefined }) {
	return (
		<Card title={words.title} signal={code ? "caution" : undefined}>
			{code ? <Penalty code={code} /> : <Text tone="muted">{text.mel.item.none}</Text>}
		</Card>
	);
}

function Penalty({ code }: { code: string }) {
	const aircraftData = useDatabase();
	if (aircraftData.status !== "ready") return <Text look="strong">{words.penalty(code)}</Text>;

	const penalty = aircraftData.value.database.file.penalties?.[code];
	return (
		<>
			<Text look="strong">{penalty?.label ?? words.penalty(code)}</Text>
			{penalty?.surfaces && (
				<Text>{words.surfaces(penalty.surfaces.map((surface) => SURFACES[surface].toLowerCase()))}</Text>
			)}
			{penalty?.noAssumedTemp && <Text>{words.noAssumedTemp}</Text>}
			<Text tone={penalty ? "muted" : "danger"}>{penalty ? words.applied : words.notCovered}</Text>
		</>
	);
}
