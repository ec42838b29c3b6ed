import { fireEvent, render, screen } from "@testing-library/react-native";

import { logRecord } from "@/store/calculation-log";
import { flushOutbox } from "@/store/outbox";
import { deferItem } from "@/store/useDeferrals";
import { takeoffRecord } from "@/testing/records";
import { signedIn } from "@/testing/signed-in";

import { AccountCard } from "./AccountCard";

test("the question before clearing local data names what has not been sent", async () => {
	const server = await signedIn();
	await deferItem({ aircraftId: server.aircraft[0].id, melItemNumber: "32-41-01", expiresAt: "2099-01-01" });
	for (const event of ["printed", "sent"]) logRecord(event, takeoffRecord(server));
	await flushOutbox();
	render(<AccountCard />);
	fireEvent.press(screen.getByRole("button", { name: "Clear local data" }));
	expect(screen.getByText(/32-41-01.*G-TRNA/)).toBeOnTheScreen();
	expect(screen.getByText("2 log entries are not yet sent")).toBeOnTheScreen();
});
