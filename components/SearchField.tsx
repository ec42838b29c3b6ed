import { StyleSheet, View } from "react-native";

import { GAP } from "@/constants/metrics";
import { text } from "@/i18n";

import { IconButton } from "./Button";
import { Field } from "./Field";
import { Icon } from "./Icon";

type Props = { label: string; value: string; onChange: (query: string) => void };

export function SearchField({ label, value, onChange }: Props) {
	return (
		<Field
			{...{ label, value, onChange }}
			hideLabel
			role="searchbox"
			placeholder={label}
			returnKeyType="search"
			before={
				<View style={styles.icon}>
					<Icon name="search-outline" tone="muted" />
				</View>
			}
			after={
				value !== "" && (
					<IconButton label={text.common.clearSearch} icon="close-circle" tone="muted" onPress={() => onChange("")} />
				)
			}
		/>
	);
}

const styles = StyleSheet.create({ icon: { paddingLeft: GAP.normal } });
