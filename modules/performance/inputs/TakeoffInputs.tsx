import type { ComponentProps } from "react";

import type { CheckedTakeoff } from "../form/useTakeoffForm";

import { InputCards } from "./InputCards";
import { TakeoffAircraft } from "./TakeoffAircraft";

type Props = Pick<ComponentProps<typeof InputCards>, "problems" | "costOf"> & { checkedForm: CheckedTakeoff };

export function TakeoffInputs({ checkedForm, problems, costOf }: Props) {
	return (
		<InputCards withIntersection checkedForm={checkedForm} problems={problems} costOf={costOf}>
			<TakeoffAircraft form={checkedForm.form} checkedForm={checkedForm} problems={problems} />
		</InputCards>
	);
}
