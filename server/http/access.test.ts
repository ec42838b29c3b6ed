import { clientOf, createAirline, describeApi, formWith, PASSWORD } from "@/testing/api";
import { AIRPORTS, deferralOn } from "@/testing/api-files";
import { recordFor } from "@/testing/api-record";

import { buildServer } from "../app";

const EVERYONE = ["pilot", "dispatcher", "admin"];
const DISPATCHER = ["dispatcher"];
const ADMIN = ["admin"];

/** What a request names, and so who is kept out besides the wrong roles. */
const OWN = "only what is the caller's own";
const OPERATORS = "something of the operator's";
const FLEETS = "something of a fleet's";

const PUBLIC = ["POST /auth/sign-in", "GET /openapi.json"];

const shareBody = ({ record, pilot }) => ({ record, recipientIds: [pilot.id] });
const FLIGHT = { number: "AF300", date: "2027-01-06", departure: "XAAA", destination: "XBBB" };
const flightReport = ({ aircraft }) => ({
	ids: ["one"],
	plan: { flight: FLIGHT, aircraft, revision: 0 },
	marks: [],
	sheets: [],
});
const newUser = ({ fleet }) => ({ username: "new", password: PASSWORD, role: "pilot", fleetIds: [fleet.id] });

/** Each route: who may call it, what it names, and the `:id`, query and body of a request that should succeed. */
const ROUTES = {
	"POST /auth/sign-out": [EVERYONE, OWN],
	"POST /auth/disabled": [EVERYONE, OWN, () => ({ body: { userIds: [] } })],
	"POST /log": [EVERYONE, OWN, () => ({ body: { entries: [] } })],
	"GET /package": [EVERYONE, OWN],
	"GET /package/:id": [EVERYONE, FLEETS, (air) => ({ id: air.database.id })],
	"POST /deferrals": [EVERYONE, FLEETS, (air) => ({ body: air.deferral })],
	"POST /deferrals/:id/clear": [EVERYONE, FLEETS, (air) => ({ id: air.deferral.id })],
	"GET /inbox": [EVERYONE, OWN],
	"POST /flights": [["pilot", "dispatcher"], FLEETS, (air) => ({ body: flightReport(air) })],
	"GET /shared": [EVERYONE, OWN],
	"DELETE /shared/:id": [EVERYONE, OWN, (air) => ({ id: air.record.id })],
	"GET /weather": [EVERYONE, OWN, () => ({ query: "?icao=EGLL" })],
	"GET /crew": [DISPATCHER, FLEETS, (air) => ({ query: `?aircraftId=${air.aircraft.id}` })],
	"POST /calculations/:id/share": [DISPATCHER, FLEETS, (air) => ({ id: air.record.id, body: shareBody(air) })],
	"GET /admin/users": [ADMIN, OWN],
	"POST /admin/users": [ADMIN, OPERATORS, (air) => ({ body: newUser(air) })],
	"PATCH /admin/users/:id": [ADMIN, OPERATORS, (air) => ({ id: air.pilot.id, body: { role: "dispatcher" } })],
	"GET /admin/fleets": [ADMIN, OWN],
	"POST /admin/fleets": [ADMIN, OWN, () => ({ body: { name: "Cargo" } })],
	"PUT /admin/fleets/:id": [ADMIN, OPERATORS, (air) => ({ id: air.fleet.id, body: { name: "Cargo" } })],
	"GET /admin/aircraft": [ADMIN, OWN],
	"POST /admin/aircraft": [ADMIN, OPERATORS, (air) => ({ body: { ...air.aircraft, registration: "G-NEWA" } })],
	"PUT /admin/aircraft/:id": [ADMIN, OPERATORS, (air) => ({ id: air.aircraft.id, body: air.aircraft })],
	"DELETE /admin/aircraft/:id": [ADMIN, OPERATORS, (air) => ({ id: air.aircraft.id })],
	"GET /admin/publish": [ADMIN, OWN],
	"POST /admin/publish": [ADMIN, OWN, () => ({ query: "?kind=airports&version=1", body: formWith(AIRPORTS) })],
	"DELETE /admin/publish/:id": [ADMIN, OPERATORS, (air) => ({ id: air.mel.id })],
	"POST /admin/publish/preview": [ADMIN, OWN, () => ({ query: "?kind=airports&version=1", body: formWith(AIRPORTS) })],
	"DELETE /admin/fleets/:id": [ADMIN, OPERATORS, (air) => ({ id: air.otherFleet.id })],
	"GET /admin/publish/:id/workbook": [ADMIN, OPERATORS, (air) => ({ id: air.database.id })],
	"GET /admin/sample-workbook": [ADMIN, OWN],
	"GET /admin/log": [ADMIN, OWN],
	"GET /admin/log/export": [ADMIN, OWN],
	"POST /admin/restore/confirm": [ADMIN, OWN],
	"POST /admin/weather": [ADMIN, OWN, () => ({ body: {} })],
};

describeApi("access", (air) => {
	async function routesOfServer() {
		const app = buildServer(air.server.backend);
		const routes = [];
		app.addHook("onRoute", ({ method, url }) => routes.push(`${method} ${url}`));
		await app.ready();
		return routes.filter((route) => !route.startsWith("HEAD")).sort();
	}

	test("the table has every route", async () => {
		expect([...PUBLIC, ...Object.keys(ROUTES)].sort()).toEqual(await routesOfServer());
	});

	test("the OpenAPI description has every route", async () => {
		const { paths } = (await air.anonymous.get("/openapi.json")).body;
		const described = Object.entries(paths).flatMap(([url, methods]) =>
			Object.keys(methods).map((method) => `${method.toUpperCase()} ${url.replace("{id}", ":id")}`),
		);
		expect([...described, "GET /openapi.json"].sort()).toEqual(await routesOfServer());
		const { parameters, requestBody } = paths["/admin/publish"].post;
		expect(parameters.filter(({ required }) => required).map(({ name }) => name)).toEqual(["kind"]);
		expect(requestBody.content).toHaveProperty(["multipart/form-data"]);
		expect(paths["/auth/sign-out"].post.responses[204]).toEqual({ description: "Done" });
		expect(paths["/auth/sign-in"].post).toMatchObject({ security: [], responses: { 200: {}, default: {} } });
	});

	test.each(Object.entries(ROUTES))("%s", async (route, [roles, names, request = () => ({})]) => {
		air.deferral = deferralOn(air.aircraft);
		air.record = recordFor(air.aircraft, { flight: FLIGHT });
		await air.pilot.post("/deferrals", air.deferral);
		await air.pilot.post(`/deferrals/${air.deferral.id}/clear`);
		await air.dispatcher.post(`/calculations/${air.record.id}/share`, shareBody(air));

		const [method, pattern] = route.split(" ");
		const { id, query = "", body } = request(air);
		const send = (client) => client.call(method, pattern.replace(":id", id) + query, body);
		const outcome = async (client) => (await send(client)).body.code ?? "allowed";

		const disabled = await air.hire("disabled", roles[0]);
		await air.changeUser(disabled, { disabled: true });
		const outsider = await air.hire("outsider", roles[0], [air.otherFleet.id]);
		const stranger = (await createAirline(air.server))[roles[0]];
		const view = async () => [await air.pilot.manifest(), (await air.pilot.get("/shared")).body];
		const before = await view();

		expect(await outcome(air.anonymous)).toBe("SESSION_ENDED");
		expect(await outcome(clientOf(air.server.url, "made-up"))).toBe("SESSION_ENDED");
		// A disabled user's tablet still hands in its log.
		expect(await outcome(disabled)).toBe(route === "POST /log" ? "allowed" : "ACCOUNT_DISABLED");
		for (const role of EVERYONE.filter((role) => !roles.includes(role))) {
			// A flight does not exist for anyone who is not on it.
			expect(await outcome(air[role])).toBe(route === "POST /flights" ? "NOT_FOUND" : "FORBIDDEN");
		}

		const secrets = [air.aircraft, air.database, air.fleet, air.pilot, air.record].map((thing) => thing.id);
		// An admin's work spans the operator's fleets, so one from another fleet is no outsider to it.
		for (const client of roles === ADMIN ? [stranger] : [stranger, outsider]) {
			const reply = await send(client);
			expect(reply.body.code ?? "allowed").toBe(names === OWN ? "allowed" : "NOT_FOUND");
			expect(secrets.filter((secret) => reply.bytes.includes(secret))).toEqual([]);
		}
		expect(await view()).toEqual(before);

		for (const role of roles) expect(await outcome(air[role])).toBe("allowed");
	});
});
