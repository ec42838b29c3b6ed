import { createHash, randomUUID } from "node:crypto";

import { API_ERROR_STATUS } from "@/contract/api-error";
import { buildSampleDatabase } from "@/sample/aircraft";
import { buildSampleAirports } from "@/sample/airports";
import { buildSampleChecklists } from "@/sample/library/checklists";
import { LOADING_MANUAL } from "@/sample/library/markdown-manuals";
import { buildSampleMel } from "@/sample/library/mel";

export const PASSWORD = "demo-flight";

const SESSION_MS = 30 * 24 * 3_600_000;

const hash = (content) => createHash("sha256").update(content).digest("hex");

export const refusal = (code, message = code) => ({ status: API_ERROR_STATUS[code], body: { code, message } });

let sampleFiles;

/** Generating the aircraft is slow, so it is done once. Copy before changing. */
export const sample = () =>
	(sampleFiles ??= {
		database: buildSampleDatabase(),
		airports: buildSampleAirports(),
		mel: buildSampleMel(),
		checklists: buildSampleChecklists(),
	});

/** The crew's side of the API, in memory. A test changes its fields directly, or answers first through `intercept`. */
export class StandInServer {
	isReachable = true;
	intercept = () => undefined;
	clockOffsetMs = 0;
	/** As `GET /package`. */
	requests = [];
	operator = { id: randomUUID(), code: "DEMO", name: "Demo Air", units: "metric" };
	fleet = { id: randomUUID(), name: "Short haul" };
	users = Object.fromEntries(
		Object.entries({ pilot: "pilot", copilot: "pilot", dispatcher: "dispatcher", admin: "admin" }).map(
			([username, role]) => [username, this.newUser(username, role)],
		),
	);
	aircraft = [];
	files = [];
	/** By file id. */
	contents = new Map();
	deferrals = [];
	aliases = new Map();
	shared = [];
	weather = [];
	tokens = new Map();

	newUser(username, role) {
		const ids = { id: randomUUID(), operatorId: this.operator.id, fleetIds: [this.fleet.id] };
		return { ...ids, username, role, disabled: false, createdAt: new Date().toISOString() };
	}

	/** A file of the same kind and title becomes its next version. */
	publish(details, content) {
		const bytes = Buffer.from(typeof content === "string" ? content : JSON.stringify(content));
		const earlier = this.files.find(({ kind, title }) => kind === details.kind && title === details.title);
		const file = {
			id: earlier?.id ?? randomUUID(),
			version: "1",
			publishedAt: new Date().toISOString(),
			...details,
			checksum: hash(bytes),
			size: bytes.length,
		};
		this.files = [...this.files.filter((each) => each !== earlier), file];
		this.contents.set(file.id, bytes);
		return file;
	}

	publishDatabase(change = {}) {
		const database = { ...sample().database, ...change };
		const { typeCode, version, title, forFlight } = database;
		return this.publish({ kind: "database", typeCode, version, title, forFlight }, database);
	}

	publishMel(version = "1", items = sample().mel.items) {
		const { typeCode } = sample().mel;
		return this.publish({ kind: "mel", typeCode, title: "MEL", version }, { ...sample().mel, items });
	}

	publishDocument(title, text, version = "1", format = "md") {
		return this.publish({ kind: "document", manual: "Operations", title, version, format }, text);
	}

	publishSample(databaseChange = {}) {
		const { typeCode } = sample().database;
		const perfDbId = this.publishDatabase(databaseChange).id;
		this.publishMel();
		this.publish({ kind: "airports", title: "Airports" }, sample().airports);
		this.publish({ kind: "checklists", title: "Checklists", typeCode }, sample().checklists);
		this.publishDocument("Loading manual", LOADING_MANUAL);
		const common = { operatorId: this.operator.id, fleetId: this.fleet.id, typeCode, perfDbId, engine: "", notes: "" };
		this.aircraft = [
			{ ...common, id: randomUUID(), registration: "G-TRNA", dow: 42_600, doi: 48 },
			{ ...common, id: randomUUID(), registration: "G-TRNB", dow: 42_850, doi: 49 },
		];
		return this;
	}

	/** As another tablet would. */
	defer(request, user = this.users.dispatcher) {
		const { id = randomUUID(), aircraftId = this.aircraft[0].id, melItemNumber, expiresAt = "2099-01-01" } = request;
		if (this.aliases.has(id)) return this.aliases.get(id);
		let deferral = this.openDeferrals().find(
			(open) => open.aircraftId === aircraftId && open.melItemNumber === melItemNumber,
		);
		if (!deferral) {
			const entry = { enteredAt: new Date().toISOString(), enteredBy: user.id, enteredByName: user.username };
			deferral = { id, aircraftId, melItemNumber, expiresAt, ...entry, cleared: false };
			this.deferrals.push(deferral);
		}
		if (expiresAt < deferral.expiresAt) deferral.expiresAt = expiresAt;
		this.aliases.set(id, deferral);
		return deferral;
	}

	openDeferrals = () => this.deferrals.filter(({ cleared }) => !cleared);

	async answer(request) {
		this.requests.push(`${request.method} ${request.path}`);
		const response = (await this.intercept(request)) ?? this.route(request);
		const date = new Date(Date.now() + this.clockOffsetMs).toUTCString();
		return { status: 200, ...response, headers: { date, ...response.headers } };
	}

	signIn({ operatorCode, username, password }) {
		const user = this.users[username.toLowerCase()];
		if (!user || password !== PASSWORD || operatorCode.toUpperCase() !== "DEMO") return refusal("INVALID_CREDENTIALS");
		if (user.disabled) return refusal("ACCOUNT_DISABLED");
		const token = randomUUID();
		this.tokens.set(`Bearer ${token}`, user);
		const expiresAt = new Date(Date.now() + SESSION_MS).toISOString();
		return { body: { token, role: user.role, fleetIds: user.fleetIds, expiresAt, user, operator: this.operator } };
	}

	route({ method, path, query, headers, body }) {
		if (path === "/auth/sign-in") return this.signIn(body);
		const user = this.tokens.get(headers.Authorization);
		if (!user) return refusal("SESSION_ENDED");
		if (user.disabled) return refusal("ACCOUNT_DISABLED");

		const id = path.split("/")[2];
		const done = { status: 204 };
		const tagged = (reply) => {
			const etag = `"${hash(JSON.stringify(reply))}"`;
			return headers["If-None-Match"] === etag ? { status: 304 } : { body: reply, headers: { etag } };
		};
		switch (`${method} ${path.replace(/[\da-f-]{36}/, ":id")}`) {
			case "POST /auth/sign-out":
				this.tokens.delete(headers.Authorization);
				return done;
			case "GET /package": {
				const { operator, fleet, aircraft, files } = this;
				return tagged({ format: 1, user, operator, fleets: [fleet], aircraft, files, deferrals: this.openDeferrals() });
			}
			case "GET /package/:id":
				return this.contents.has(id) ? { body: this.contents.get(id) } : refusal("NOT_FOUND");
			case "POST /deferrals":
				return { body: this.defer(body, user) };
			case "POST /deferrals/:id/clear":
				if (!this.aliases.has(id)) return refusal("NOT_FOUND");
				this.aliases.get(id).cleared = true;
				return done;
			case "GET /crew":
				return { body: Object.values(this.users).filter(({ role }) => role === "pilot") };
			case "POST /calculations/:id/share":
				for (const to of body.recipientIds) this.share(body.record, to, user.username);
				return done;
			case "GET /shared":
				return tagged(this.shared.filter(({ to, deleted }) => to === user.id && !deleted));
			case "DELETE /shared/:id":
				for (const entry of this.shared) entry.deleted ||= entry.to === user.id && entry.record.id === id;
				return done;
			case "GET /weather":
				return { body: this.weather.filter(({ icao }) => query.icao.split(",").includes(icao)) };
			default:
				return refusal("NOT_FOUND");
		}
	}

	share(record, to = this.users.pilot.id, senderName = "dispatcher") {
		if (this.shared.some((entry) => entry.to === to && entry.record.id === record.id)) return;
		this.shared.push({ record, senderName, sharedAt: new Date().toISOString(), to, deleted: false });
	}
}
