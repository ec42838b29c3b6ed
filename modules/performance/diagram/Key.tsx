import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";

import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { LETTERING } from "@/constants/lettering";
import { GAP } from "@/constants/metrics";
import { paletteStyles, usePalette } from "@/hooks/usePalette";

import { AreaShape } from "./AreaShape";
import { Plate } from "./Plate";
import { tagOf } from "./labels";
import type { Area, Mark, Scene } from "./scene";

const SWATCH = 18;
const FINE = LETTERING.eyebrow;

type Props = { scene: Scene; legend: boolean; source?: string };

/** Under the drawing: the labels that found no room in it, what its signs mean, and where it comes from. */
export function Key({ scene: { marks, references, areas, note }, legend, source }: Props) {
	const styles = useStyles();
	return (
		<Column gap="tight" style={styles.key}>
			{legend && marks.map((mark, index) => <LegendRow key={mark.id} mark={mark} tag={tagOf(index)} />)}
			<Row wrap gap="normal" style={styles.entries}>
				{areas.map(({ kind, caption }) => (
					<AreaEntry key={caption} kind={kind} caption={caption} />
				))}
				{references && <ReferenceEntry caption={references.caption} />}
				{note && (
					<Text look="small" style={styles.words}>
						{note}
					</Text>
				)}
				<Text look="small" tone="muted" style={styles.source}>
					{source}
				</Text>
			</Row>
		</Column>
	);
}

function LegendRow({ mark: { id, words, tone, chosen }, tag }: { mark: Mark; tag: string }) {
	const styles = useStyles();
	const [name, figure] = words;
	return (
		<Row testID={`legend-${id}`}>
			<Plate words={tag} tone={tone} kind={chosen ? "filled" : "outlined"} style={styles.tag} />
			<Text look={chosen ? "smallStrong" : "small"} style={styles.name}>
				{name}
			</Text>
			<Text look="smallStrong" tone={tone}>
				{figure}
			</Text>
		</Row>
	);
}

function ReferenceEntry({ caption }: { caption: string }) {
	return (
		<Entry caption={caption}>
			<Path d={`M${SWATCH / 2} 1V${SWATCH}`} stroke={usePalette().text} strokeWidth={1.5} strokeDasharray="3 3" />
		</Entry>
	);
}

function AreaEntry({ kind, caption }: Pick<Area, "kind" | "caption">) {
	return (
		<Entry caption={caption}>
			<AreaShape kind={kind} left={2} width={SWATCH - 4} y={SWATCH / 2} half={SWATCH / 3.5} />
		</Entry>
	);
}

function Entry({ caption, children }: { caption: string; children: ReactNode }) {
	const styles = useStyles();
	return (
		<Row gap="tight" style={styles.words}>
			<Svg width={SWATCH} height={SWATCH}>
				{children}
			</Svg>
			<Text look="small" tone="muted" style={styles.words}>
				{caption}
			</Text>
		</Row>
	);
}

const useStyles = paletteStyles((palette) => ({
	key: { paddingHorizontal: GAP.normal, paddingVertical: GAP.tight, borderTopWidth: 1, borderColor: palette.line },
	entries: { rowGap: 0, minHeight: SWATCH },
	words: { flexShrink: 1 },
	source: { flexGrow: 1, flexShrink: 1, textAlign: "right", fontSize: FINE.fontSize, lineHeight: FINE.lineHeight },
	tag: { width: GAP.section },
	name: { flex: 1 },
}));
