import { StyleSheet } from "react-native";

import { EMPTY_LINE, Text } from "@/components/Text";
import { RUNWAY_CODES } from "@/contract/conditions";
import type { LandingResult } from "@/contract/landing";
import { isRefusal, type Refusal } from "@/contract/refusal";
import { worstRunwayCode } from "@/engine";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { Tile, Tiles } from "../results/Tile";
import { useDebouncedInput } from "../side-figures";
import { knots } from "../words/figures";

import { SurfaceTable, type SurfaceTableProps } from "./SurfaceTable";
import { answerFigures } from "./distance-tile";

const words = text.landing.codes;

function crosswindLimitOf(answer: LandingResult | Refusal) {
	if (!isRefusal(answer)) return answer.windLimits?.crosswindKt;
	return answer.refused === "CROSSWIND" ? answer.limitKt : undefined;
}

/** The distance and the crosswind limit at each runway condition code. */
export function EveryCode({ database, input, braking, inUse }: SurfaceTableProps & { inUse?: number | null }) {
	const { length } = useUnits();
	const debounced = useDebouncedInput(input);
	const answers = debounced && worstRunwayCode(database, debounced).byCode;
	return (
		<SurfaceTable braking={braking}>
			<Tiles>
				{RUNWAY_CODES.map((code) => {
					const answer = answers?.find((each) => each.code === code)?.answer;
					const limitKt = answer && crosswindLimitOf(answer);
					return (
						<Tile
							key={code}
							title={words.code(code, words.names[code])}
							chosen={code === inUse}
							figures={answer && answerFigures(answer, length)}
							style={styles.tile}
						>
							<Text look="small" tone="muted">
								{limitKt === undefined ? EMPTY_LINE : words.crosswindLimit(knots(limitKt, "down"))}
							</Text>
						</Tile>
					);
				})}
			</Tiles>
		</SurfaceTable>
	);
}

const styles = StyleSheet.create({ tile: { flexBasis: "30%", minWidth: 150 } });
