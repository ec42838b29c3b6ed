import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { toast } from "@/components/Toasts";

import type { Gap } from "./form/gaps";
import type { LayoutHandle } from "./layout/CalculationLayout";
import { describeGaps, problemsOf } from "./words/gaps";

/** Results follow the inputs by themselves. Calculate points to what is missing, or brings the result into view. */
export function useCalculateButton(gaps: Gap[]) {
	const layout = useRef<LayoutHandle>(null);
	const [asked, setAsked] = useState(false);
	if (asked && gaps.length === 0) setAsked(false);

	function calculate() {
		const [first] = describeGaps(gaps);
		Keyboard.dismiss();
		if (!first) return layout.current?.showResult();
		setAsked(true);
		toast("caution", first);
		layout.current?.showInputs();
	}

	return { layout, problems: problemsOf(gaps, asked), calculate };
}
