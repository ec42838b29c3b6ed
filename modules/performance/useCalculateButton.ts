import { useRef, useState } from "react";
import { Keyboard } from "react-native";

import { toast } from "@/components/Toasts";
import type { WorksheetHandle } from "@/components/Worksheet";
import { useStableCallback } from "@/hooks/useStableCallback";

import type { Gap } from "./form/read-conditions";
import { describeGaps, problemsOf } from "./words/gaps";

/** Results follow the inputs by themselves. Calculate points to what is missing, or brings the result into view. */
export function useCalculateButton(gaps: Gap[]) {
	const worksheet = useRef<WorksheetHandle>(null);
	const [asked, setAsked] = useState(false);
	if (asked && gaps.length === 0) setAsked(false);

	const calculate = useStableCallback(() => {
		const [first] = describeGaps(gaps);
		Keyboard.dismiss();
		if (!first) return worksheet.current?.showResults();
		setAsked(true);
		toast("caution", first);
		worksheet.current?.showInputs();
	});

	return { worksheet, problems: problemsOf(gaps, asked), calculate };
}
