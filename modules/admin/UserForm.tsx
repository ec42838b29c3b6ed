import type { ReactNode } from "react";
import { z } from "zod";

import { Chip, ChipChoice } from "@/components/Chip";
import { Field } from "@/components/Field";
import { Column, Row } from "@/components/Layout";
import { Text } from "@/components/Text";
import { type Fleet, roleSchema, type User } from "@/contract/account";
import { newUserSchema, passwordSchema } from "@/contract/admin";
import { text } from "@/i18n";
import { adminApi } from "@/services/admin-api";

import { FormDialog, type FormProps } from "./FormDialog";
import { useAdminForm } from "./useAdminForm";

const words = text.admin.users;

const ROLES = roleSchema.options.map((value) => ({ value, label: text.common.roles[value] }));
const STATES = (["enabled", "disabled"] as const).map((value) => ({ value, label: words.states[value] }));

const addingSchema = newUserSchema.extend({ state: z.enum(["enabled", "disabled"]) });
/** An empty password keeps the present one. */
const editingSchema = addingSchema.extend({ password: passwordSchema.or(z.literal("")) });

type Entry = z.infer<typeof addingSchema>;

export function UserForm({ user, fleets, ...dialog }: FormProps & { user: User | undefined; fleets: Fleet[] }) {
	const form = useAdminForm<Entry, Entry>(user ? editingSchema : addingSchema, {
		username: user?.username ?? "",
		password: "",
		role: user?.role ?? "pilot",
		fleetIds: user?.fleetIds ?? [],
		state: user?.disabled ? "disabled" : "enabled",
	});
	const { fleetIds, state } = form.entry;

	function send({ username, password, state, ...access }: Entry) {
		if (!user) return adminApi.createUser({ username, password, ...access });
		const change = { ...access, password: password || undefined, disabled: state === "disabled" };
		return adminApi.changeUser(user.id, { ...change, expected: user });
	}

	const toggle = (id: string) =>
		form.change({ fleetIds: fleetIds.includes(id) ? fleetIds.filter((each) => each !== id) : [...fleetIds, id] });

	return (
		<FormDialog {...dialog} title={user?.username ?? words.add} form={form} send={send}>
			{!user && <Field {...form.field("username")} label={words.username} />}
			<Field
				{...form.field("password")}
				label={user ? words.newPassword : words.password}
				note={user && words.newPasswordNote}
				secureTextEntry
				autoComplete="new-password"
			/>
			<Group label={words.role}>
				<ChipChoice {...form.field("role")} label={words.role} options={ROLES} />
			</Group>
			<Group label={fleets.length > 0 ? words.fleets : text.admin.fleets.none}>
				<Row wrap style={{ rowGap: 0 }}>
					{fleets.map(({ id, name }) => (
						<Chip key={id} label={name} on={fleetIds.includes(id)} onPress={() => toggle(id)} />
					))}
				</Row>
			</Group>
			{user && (
				<Group label={words.account}>
					<ChipChoice {...form.field("state")} label={words.account} options={STATES} />
					{state === "disabled" && (
						<Text look="small" tone="caution">
							{words.disabledNote}
						</Text>
					)}
				</Group>
			)}
		</FormDialog>
	);
}

function Group({ label, children }: { label: string; children: ReactNode }) {
	return (
		<Column gap="hair">
			<Text look="small" tone="muted">
				{label}
			</Text>
			{children}
		</Column>
	);
}
