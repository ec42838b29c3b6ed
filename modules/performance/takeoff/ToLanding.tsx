import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Dialog } from "@/components/Dialog";
import { ListRow } from "@/components/ListRow";
import { formatQuantity } from "@/formats/figures";
import { useFlight } from "@/hooks/useAircraft";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import type { Change } from "../form/conditions-form";
import { toDestination, toImmediateReturn } from "../landing/from-takeoff";
import { landingDraft, type LandingForm } from "../landing/landing-form";
import type { CheckedForm } from "../useCheckedForm";

const words = text.takeoff.toLanding;

export function ToLanding({ checkedForm }: { checkedForm: CheckedForm }) {
	const [asking, setAsking] = useState(false);
	return (
		<>
			<Button label={words.open} onPress={() => setAsking(true)} />
			{asking && <Choice checkedForm={checkedForm} onClose={() => setAsking(false)} />}
		</>
	);
}

function Choice({ checkedForm, onClose }: { checkedForm: CheckedForm; onClose: () => void }) {
	const { form, airport, sheet, parsed } = checkedForm;
	const destination = useFlight()?.destination;
	const { mass } = useUnits();
	const weight = (kg: number) => formatQuantity(kg, mass, "up");
	const returning =
		airport && parsed.weightKg !== undefined && words.returnDetail(airport.icao, weight(parsed.weightKg));

	function go(change: Change<LandingForm>) {
		landingDraft.edit(change);
		onClose();
		router.navigate("/landing");
	}

	return (
		<Dialog title={words.title} onClose={onClose} actions={<Button label={text.common.cancel} onPress={onClose} />}>
			<ListRow
				icon="flag-outline"
				title={words.destination(destination)}
				detail={sheet ? words.withSheet(weight(sheet.lwKg)) : words.withoutSheet}
				onPress={() => go(toDestination(form, destination, sheet, mass))}
			/>
			<ListRow
				icon="return-up-back-outline"
				title={words.immediateReturn}
				detail={returning || words.returnNeeds}
				onPress={returning ? () => go(toImmediateReturn(form)) : undefined}
			/>
		</Dialog>
	);
}
