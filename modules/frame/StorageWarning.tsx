import { StyleSheet } from "react-native";

import { Banner } from "@/components/Banner";
import { GAP } from "@/constants/metrics";
import { text } from "@/i18n";
import { useStorageFaults } from "@/store/useStorageFaults";

const WORST_FIRST = ["unsaved", "newer", "damaged"] as const;

/** Drafts are written in the background, so a failure is told here, on whichever screen is open. */
export function StorageWarning() {
	const fault = useStorageFaults((faults) => WORST_FIRST.find((each) => Object.values(faults).includes(each)));
	return fault && <Banner signal="caution" {...text.frame.storage[fault]} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { marginVertical: GAP.tight, marginRight: GAP.close } });
