import { useRef, useState } from "react";
import { Image, StyleSheet, type TextInput } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { Page } from "@/components/Page";
import { Text } from "@/components/Text";
import { DownloadProgress } from "@/components/cockpit/DownloadProgress";
import { goBack } from "@/components/go-back";
import { CORNER, GAP, WIDTH } from "@/constants/metrics";
import type { SignInRequest } from "@/contract/account";
import { formatUtcDate } from "@/formats/utc";
import { text } from "@/i18n";
import { isSecurePlace } from "@/services/offline-shell";
import { signIn, type SignInControls, type SignInOutcome, startApp } from "@/store/account";
import { useSession } from "@/store/useSession";
import { useSync } from "@/store/useSync";

const words = text.signIn;

function describe(outcome: SignInOutcome): string | undefined {
	if (outcome.code === "signedIn" || outcome.code === "cancelled") return undefined;
	const validUntil = outcome.code === "noConnection" && outcome.validUntil;
	return validUntil ? text.sync.validUntil(formatUtcDate(validUntil)) : words.refusals[outcome.code];
}

type Attempt = Record<keyof SignInControls, AbortController>;

/** Starts a session, or renews the one that is running. */
export function SignInScreen() {
	const { session, ended } = useSession();
	const [entry, setEntry] = useState<SignInRequest>({
		operatorCode: session?.operator.code ?? "",
		username: session?.user.username ?? "",
		password: "",
	});
	const [tried, setTried] = useState(false);
	const [attempt, setAttempt] = useState<Attempt | null>(null);
	const busy = attempt !== null;
	const [refusal, setRefusal] = useState<string>();
	const username = useRef<TextInput>(null);
	const password = useRef<TextInput>(null);

	async function submit() {
		setTried(true);
		if (busy || Object.values(entry).some((typed) => typed.trim() === "")) return;
		const [cancel, skipDownloads] = [new AbortController(), new AbortController()];
		setAttempt({ cancel, skipDownloads });
		setRefusal(undefined);
		const outcome = await signIn(entry, { cancel: cancel.signal, skipDownloads: skipDownloads.signal });
		setAttempt(null);
		setRefusal(describe(outcome));
		if (outcome.code === "signedIn" && session) goBack();
	}

	const field = (name: keyof SignInRequest) => ({
		label: words.fields[name],
		value: entry[name],
		onChange: (typed: string) => setEntry((before) => ({ ...before, [name]: typed })),
		problem: tried && entry[name].trim() === "" ? text.fields.empty : undefined,
		// A renewal is for the same account.
		readOnly: session !== null && name !== "password",
	});
	const farewell = ended && !tried ? words.endings[ended] : undefined;

	if (!isSecurePlace()) return <EmptyState icon="lock-open-outline" {...words.insecure} />;
	if (ended === "otherTab") {
		return (
			<EmptyState icon="copy-outline" {...words.otherTab}>
				<Button kind="primary" label={words.takeOver} onPress={startApp} />
			</EmptyState>
		);
	}
	return (
		<SafeAreaView edges={session ? [] : undefined} style={styles.fill}>
			<Page>
				<Column gap="wide" style={styles.form}>
					<Column style={styles.brand}>
						<Image aria-hidden source={require("@/assets/icon.png")} style={styles.icon} />
						<Text look="title" role="heading" aria-level={1}>
							{text.common.appName}
						</Text>
						<Text tone="muted" style={styles.centred}>
							{words.invitation}
						</Text>
					</Column>
					{farewell && <Banner signal="caution" {...farewell} />}
					<Card style={styles.card}>
						<Field
							{...field("operatorCode")}
							{...NEXT}
							keypad="code"
							onSubmitEditing={() => username.current?.focus()}
						/>
						<Field
							{...field("username")}
							{...NEXT}
							ref={username}
							autoComplete="username"
							onSubmitEditing={() => password.current?.focus()}
						/>
						<Field
							{...field("password")}
							ref={password}
							secureTextEntry
							autoComplete="current-password"
							returnKeyType="go"
							onSubmitEditing={submit}
						/>
						{refusal && <Banner signal="danger" title={refusal} />}
						<Button kind="primary" label={busy ? words.working : words.action} busy={busy} onPress={submit} />
						{attempt && <Waiting {...attempt} />}
					</Card>
				</Column>
			</Page>
		</SafeAreaView>
	);
}

function Waiting({ cancel, skipDownloads }: Attempt) {
	const progress = useSync(({ state }) => (state.status === "syncing" ? state.progress : null));
	return (
		<>
			{progress && <DownloadProgress progress={progress} />}
			<Row spread>
				<Button kind="link" label={text.common.cancel} onPress={() => cancel.abort()} />
				{progress && <Button kind="link" label={words.skipDownloads} onPress={() => skipDownloads.abort()} />}
			</Row>
		</>
	);
}

const NEXT = { returnKeyType: "next", submitBehavior: "submit" } as const;

const styles = StyleSheet.create({
	fill: { flex: 1 },
	form: { width: "100%", maxWidth: WIDTH.inputs, margin: "auto" },
	brand: { alignItems: "center" },
	icon: { width: 72, height: 72, borderRadius: CORNER.dialog },
	centred: { textAlign: "center" },
	card: { gap: GAP.normal, padding: GAP.wide },
});
