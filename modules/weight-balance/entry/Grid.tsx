import { Fragment, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Column, Row } from "@/components/Layout";

import { useTextScale } from "../useTextScale";

const COLUMNS = 4;
/** In columns: text that is only a little larger still fits. */
const SLACK = 0.3;

type Props = {
	children: ReactElement[];
	/** Shown across the whole grid, under the row of the cell with this key. */
	panel?: { under: string; content: ReactNode };
};

/** Cells of equal width, in even rows. Large text makes the rows shorter. */
export function Grid({ children, panel }: Props) {
	const most = Math.max(2, Math.floor(COLUMNS / useTextScale() + SLACK));
	const rowCount = Math.ceil(children.length / most);
	const perRow = Math.ceil(children.length / rowCount);
	const rows = Array.from({ length: rowCount }, (_, row) =>
		Array.from({ length: perRow }, (_, column) => children[row * perRow + column]),
	);
	return (
		<Column>
			{rows.map((cells, row) => (
				<Fragment key={row}>
					<Row gap="tight" align="top">
						{cells.map((cell, column) => (
							<View key={cell?.key ?? `empty ${column}`} style={styles.cell}>
								{cell}
							</View>
						))}
					</Row>
					{panel && cells.some((cell) => cell?.key === panel.under) && panel.content}
				</Fragment>
			))}
		</Column>
	);
}

const styles = StyleSheet.create({ cell: { flex: 1, minWidth: 0 } });
