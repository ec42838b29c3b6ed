import { spawnSync } from "node:child_process";

/** Expo's commands need no account and no network. */
const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

/** Runs a command line, and ends this script if it fails. */
export function run(command, env = {}) {
	const { status } = spawnSync(command, {
		shell: true,
		stdio: "inherit",
		env: { ...process.env, ...QUIET_EXPO, ...env },
	});
	if (status !== 0) process.exit(status ?? 1);
}
