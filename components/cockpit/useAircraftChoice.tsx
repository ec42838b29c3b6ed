import { useState } from "react";

import { useFleetAircraft } from "@/hooks/useAircraft";
import { text } from "@/i18n";
import { flightFile } from "@/store/flights/files";
import { isUnderWay, leaveFlight, selectAircraft, useCockpit } from "@/store/useCockpit";

import { Button } from "../Button";
import { Dialog } from "../Dialog";
import { Text } from "../Text";

const words = text.cockpit.swap;

/** Chooses an aircraft. For a flight that is under way that would be a swap, so `dialog` asks first. */
export function useAircraftChoice(onChosen?: () => void) {
	const fleet = useFleetAircraft();
	const [question, setQuestion] = useState<{ aircraftId: string; title: string; message: string }>();

	function finish(act: (aircraftId: string) => void, aircraftId: string) {
		setQuestion(undefined);
		act(aircraftId);
		onChosen?.();
	}

	function choose(aircraftId: string) {
		const { flightId } = useCockpit.getState();
		const { plan, shared } = flightFile(flightId);
		if (!plan?.aircraft || plan.aircraft.id === aircraftId || !isUnderWay(flightId))
			return finish(selectAircraft, aircraftId);
		setQuestion({
			aircraftId,
			title: words.title(plan.flight.number, fleet.find(({ id }) => id === aircraftId)?.registration ?? ""),
			message: words.message(!!shared?.crew.length),
		});
	}

	const close = () => setQuestion(undefined);
	const dialog = question && (
		<Dialog
			title={question.title}
			onClose={close}
			actions={
				<>
					<Button label={text.common.cancel} onPress={close} />
					<Button label={words.leave} onPress={() => finish(leaveFlight, question.aircraftId)} />
					<Button kind="danger" label={words.confirm} onPress={() => finish(selectAircraft, question.aircraftId)} />
				</>
			}
		>
			<Text>{question.message}</Text>
		</Dialog>
	);
	return { choose, dialog };
}
