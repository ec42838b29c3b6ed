#!/usr/bin/env node
import { Command } from "commander";

import { calcCommand } from "./calc";
import { createOperatorCommand } from "./create-operator";
import { demoCommand } from "./demo";
import { exportDatabaseCommand } from "./export-database";
import { describeFailure } from "./failure";
import { importAirportsCommand } from "./import-airports";
import { reviewCommand } from "./review";
import { serveCommand } from "./serve";
import { setPasswordCommand } from "./set-password";
import { verifyCommand } from "./verify";

const program = new Command("flight-crew-performance")
	.description("An offline Electronic Flight Bag: its server, and tools for an operator's data")
	.showHelpAfterError("Add --help to see the usage.");

// Each command imports its heavy code inside its action, so that the others start quickly.
const commands: Command[] = [
	serveCommand,
	createOperatorCommand,
	setPasswordCommand,
	importAirportsCommand,
	calcCommand,
	verifyCommand,
	reviewCommand,
	exportDatabaseCommand,
];
// A mistyped command is reported as one, not handed to the default as an argument.
const namesCommand = /^\w/.test(process.argv[2] ?? "");
program.addCommand(demoCommand.copyInheritedSettings(program), { isDefault: !namesCommand });
for (const command of commands) program.addCommand(command.copyInheritedSettings(program));

// A reader such as `head` may stop listening, which is no fault.
process.stdout.on("error", (error: NodeJS.ErrnoException) => {
	if (error.code !== "EPIPE") throw error;
});

program.parseAsync().catch((error: unknown) => {
	console.error(describeFailure(error));
	process.exitCode = 1;
});
