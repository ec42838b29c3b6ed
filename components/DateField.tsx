import DateTimePicker from "@react-native-community/datetimepicker";
import { useState } from "react";
import { Platform, StyleSheet } from "react-native";

import { darkPalette } from "@/constants/palettes";
import { formatUtcDate, utcDay } from "@/formats/utc";
import { usePalette } from "@/hooks/usePalette";
import { text } from "@/i18n";

import { Button } from "./Button";
import { Dialog } from "./Dialog";
import { FieldFrame, type FieldFrameProps, useFieldStyles } from "./FieldFrame";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export type DateFieldProps = FieldFrameProps & {
	/** A UTC day as `YYYY-MM-DD`, or empty. */
	value: string;
	onChange: (day: string) => void;
};

export function DateField({ value, onChange, ...frame }: DateFieldProps) {
	const fieldStyles = useFieldStyles();
	const dark = usePalette() === darkPalette;
	/** The day on the open calendar. */
	const [picked, setPicked] = useState<string | null>(null);
	const shown = value ? formatUtcDate(value) : text.common.choose;
	const ownDialog = Platform.OS === "ios";

	const close = () => setPicked(null);
	function accept(day: string) {
		close();
		onChange(day);
	}

	const calendar = picked !== null && (
		<DateTimePicker
			mode="date"
			timeZoneName="UTC"
			value={new Date(`${picked}T12:00:00Z`)}
			{...(ownDialog && { display: "inline", themeVariant: dark ? "dark" : "light" })}
			onValueChange={(_, date) => (ownDialog ? setPicked : accept)(utcDay(date))}
			onDismiss={close}
		/>
	);

	return (
		<FieldFrame {...frame} focused={picked !== null}>
			<Touchable
				aria-label={frame.label}
				aria-valuetext={shown}
				onPress={() => setPicked(value || utcDay(Date.now()))}
				style={[fieldStyles.control, styles.face]}
			>
				<Text look="heading" tone={value ? "text" : "muted"}>
					{shown}
				</Text>
			</Touchable>
			{ownDialog && picked !== null ? (
				<Dialog
					title={frame.label}
					onClose={close}
					actions={<Button kind="primary" label={text.common.done} onPress={() => accept(picked)} />}
				>
					{calendar}
				</Dialog>
			) : (
				calendar
			)}
		</FieldFrame>
	);
}

const styles = StyleSheet.create({ face: { justifyContent: "center" } });
