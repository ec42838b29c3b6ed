import { useState } from "react";

import { MAX_NAME_LENGTH } from "@/contract/flight";
import type { SheetSummary } from "@/contract/records/summary";
import { describeWeights } from "@/hooks/flight/describe";
import { useSummaryStanding } from "@/hooks/flight/useStanding";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";
import { haptics } from "@/services/haptics";
import { signSheet } from "@/store/flights/actions";
import { useSession } from "@/store/useSession";

import { ConfirmDialog } from "../Dialog";
import { Field } from "../Field";
import { Text } from "../Text";

import { StandingBanner } from "./Standing";

const words = text.cockpit.signing;

type Props = {
	sheet: SheetSummary;
	/** Makes it a pick from among these sheets, in place of an acceptance. */
	among?: string[];
	onClose: () => void;
};

/** Reads a sheet back, and takes the name under which a pilot accepts or picks it. */
export function SignDialog({ sheet, among, onClose }: Props) {
	const username = useSession(({ session }) => session?.user.username ?? "");
	const standing = useSummaryStanding(sheet);
	const { mass } = useUnits();
	const [typed, setTyped] = useState(among ? username : sheet.commander || username);
	const name = typed.trim();

	function sign() {
		if (!name) return;
		void signSheet(sheet, name, among);
		haptics.done();
		onClose();
	}

	return (
		<ConfirmDialog
			title={among ? words.pickTitle(sheet, sheet.by) : words.acceptTitle(sheet)}
			confirmLabel={among ? words.confirmPick : words.confirmAccept}
			onConfirm={sign}
			onClose={onClose}
		>
			<Text look="strong">{[sheet.registration, standing.flight?.number].filter(Boolean).join(" · ")}</Text>
			<Text look="heading">{describeWeights(sheet.figures, mass)}</Text>
			{!among && <StandingBanner standing={standing} />}
			<Field
				label={among ? words.yourName : words.commander}
				autoCapitalize="words"
				maxLength={MAX_NAME_LENGTH}
				value={typed}
				onChange={setTyped}
				onSubmitEditing={sign}
				problem={name ? undefined : text.fields.empty}
			/>
		</ConfirmDialog>
	);
}
