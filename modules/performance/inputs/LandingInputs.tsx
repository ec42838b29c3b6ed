import type { ComponentProps } from "react";

import type { CheckedLanding } from "../form/useLandingForm";

import { InputCards } from "./InputCards";
import { LandingAircraft } from "./LandingAircraft";

type Props = Pick<ComponentProps<typeof InputCards>, "problems" | "costOf"> & { checkedForm: CheckedLanding };

export function LandingInputs({ checkedForm, problems, costOf }: Props) {
	return (
		<InputCards checkedForm={checkedForm} problems={problems} costOf={costOf}>
			<LandingAircraft checkedForm={checkedForm} problems={problems} />
		</InputCards>
	);
}
