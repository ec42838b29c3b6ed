import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, ScrollView, View } from "react-native";

import { CORNER, GAP, WIDTH } from "@/constants/metrics";
import { paletteStyles } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { Button } from "./Button";
import { Row } from "./Layout";
import { Text } from "./Text";

type Props = { title: string; onClose: () => void; actions: ReactNode; children?: ReactNode };

/** Open for as long as it is rendered. A tap outside does not close it, so that nothing typed is lost by accident. */
export function Dialog({ title, onClose, actions, children }: Props) {
	const styles = useStyles();
	return (
		<Modal transparent aria-label={title} supportedOrientations={["portrait", "landscape"]} onRequestClose={onClose}>
			<KeyboardAvoidingView behavior="padding" style={styles.scrim}>
				<View style={styles.dialog}>
					<Text look="title" role="heading" aria-level={2}>
						{title}
					</Text>
					<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
						{children}
					</ScrollView>
					<Row wrap style={styles.actions}>
						{actions}
					</Row>
				</View>
			</KeyboardAvoidingView>
		</Modal>
	);
}

type ConfirmProps = Omit<Props, "actions"> & {
	message?: string;
	confirmLabel: string;
	onConfirm: () => void;
	destructive?: boolean;
	busy?: boolean;
};

/** A dialog with Cancel and one action. */
export function ConfirmDialog({
	message,
	confirmLabel,
	onConfirm,
	destructive,
	busy,
	children,
	...dialog
}: ConfirmProps) {
	return (
		<Dialog
			{...dialog}
			actions={
				<>
					<Button label={text.common.cancel} onPress={dialog.onClose} />
					<Button kind={destructive ? "danger" : "primary"} label={confirmLabel} busy={busy} onPress={onConfirm} />
				</>
			}
		>
			{message && <Text>{message}</Text>}
			{children}
		</Dialog>
	);
}

const useStyles = paletteStyles((palette) => ({
	scrim: { flex: 1, alignItems: "center", justifyContent: "center", backgroundColor: palette.scrim },
	dialog: {
		width: "92%",
		maxWidth: WIDTH.dialog,
		maxHeight: "88%",
		gap: GAP.normal,
		padding: GAP.wide + GAP.tight,
		borderRadius: CORNER.dialog,
		borderWidth: 1,
		borderColor: palette.line,
		backgroundColor: palette.card,
	},
	// The padding keeps a field's focus ring from being clipped.
	content: { gap: GAP.normal, padding: 1 },
	actions: { justifyContent: "flex-end" },
}));
