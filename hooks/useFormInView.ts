import { useIsFocused } from "expo-router";
import { useState } from "react";

import { type Draft, useTypedForm } from "@/store/drafts";

import { useScopeKey } from "./useAircraft";

/** Another screen's form. A screen out of view keeps what it last saw, so that a keystroke there renders nothing here. */
export function useFormInView<Form>(draft: Draft<Form>): Form | undefined {
	const inView = useIsFocused();
	const leg = useScopeKey();
	const live = useTypedForm(draft, inView);
	const [seen, setSeen] = useState({ leg, form: live });
	if (inView && (seen.form !== live || seen.leg !== leg)) setSeen({ leg, form: live });
	if (inView) return live;
	return seen.leg === leg ? seen.form : undefined;
}
