import { render, screen } from "@testing-library/react-native";

import { syncNow } from "@/store/sync";
import { signedIn } from "@/testing/signed-in";
import { sample } from "@/testing/test-server";

import { PackageCard } from "./PackageCard";

jest.mock("expo-router", () => ({ useIsFocused: () => true }));

test("two databases of one type are told apart by their variant", async () => {
	const server = await signedIn();
	const details = { typeCode: "TN18", variant: "Winglets", title: "With winglets", forFlight: false };
	const { id } = server.publish({ kind: "database", ...details }, { ...sample().database, title: details.title });
	server.run("addAircraft", { ...server.aircraft[0], id: undefined, registration: "G-TRNW", perfDbId: id });
	await syncNow();
	render(<PackageCard />);
	expect(screen.getByText("Performance database · TN18")).toBeOnTheScreen();
	expect(screen.getByText("Performance database · TN18 · Winglets")).toBeOnTheScreen();
});
