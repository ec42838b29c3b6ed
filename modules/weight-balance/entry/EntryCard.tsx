import type { ComponentProps } from "react";
import { StyleSheet } from "react-native";

import { Card } from "@/components/Card";
import { GAP } from "@/constants/metrics";

/** A low card, so that all four stand on a tablet's screen at once. */
export const EntryCard = (props: ComponentProps<typeof Card>) => <Card {...props} style={styles.card} />;

const styles = StyleSheet.create({ card: { gap: GAP.tight, paddingVertical: GAP.close } });
