import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Figure } from "@/components/Figure";
import { Row } from "@/components/Layout";
import type { LengthUnit, MassUnit } from "@/contract/units";
import { figureIn } from "@/formats/figures";
import { useUnits } from "@/hooks/useUnits";
import { text } from "@/i18n";

import { NO_FIGURE } from "../words/figures";

import { useRoom } from "./useRoom";

const words = text.performance.result;

/** A row of figures. Given the room, they stand in columns of these relative widths, and a missing one keeps its own. */
export function Figures({ columns, children }: { columns: number[]; children: ReactNode[] }) {
	const room = useRoom();
	return (
		<Row wrap={room !== "ample"} spread={room === "some"} align="top">
			{children.map((figure, at) => (
				<Cell key={at} room={room} share={columns[at]}>
					{figure}
				</Cell>
			))}
		</Row>
	);
}

type CellProps = { room: ReturnType<typeof useRoom>; share: number | undefined; children: ReactNode };

const Cell = memo(function Cell({ room, share, children }: CellProps) {
	if (room === "ample") return <View style={{ flexGrow: share, flexBasis: 0 }}>{children}</View>;
	return children && <View style={room === "little" && styles.third}>{children}</View>;
});

export function LimitWeight({ limitKg, code }: { limitKg: number | null; code: string }) {
	const { mass } = useUnits();
	const figure = limitKg === null ? { value: NO_FIGURE } : { value: figureIn(limitKg, mass, "down"), unit: mass };
	return <Figure look="title" label={words.limit} note={code} {...figure} />;
}

/** What is left, in red once it is overdrawn. */
export function Margin({ label, value, unit }: { label: string; value: number; unit: MassUnit | LengthUnit }) {
	const tone = value < 0 ? "danger" : undefined;
	return <Figure look="heading" label={label} value={figureIn(value, unit, "down")} unit={unit} tone={tone} />;
}

const styles = StyleSheet.create({ third: { minWidth: "31%" } });
