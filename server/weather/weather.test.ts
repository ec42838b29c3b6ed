import { createAirline, describeApi, refusal } from "@/testing/api";

import { storeWeather } from "./feed";

const minutesAgo = (minutes) => new Date(Math.floor(Date.now() / 60_000 - minutes) * 60_000);
const group = (time) => `${time.toISOString().slice(8, 16).replace(/\D/g, "")}Z`;
const metar = (time, prefix = "") => `${prefix}EGLL ${group(time)} 24012KT 9999 FEW030 14/06 Q1018`;
const taf = (time) => `TAF EGLL ${group(time)} 1012/1118 24012KT 9999 FEW030`;
const notam = (title, end = "PERM") => `${title}\nA) EGLL B) 2001010000 C) ${end}\nE) TWY A CLSD`;

describeApi("weather", (air) => {
	const feed = async (reports) => (await air.admin.post("/admin/weather", reports)).body;
	const heathrow = async (user = air.pilot) => (await user.get("/weather?icao=EGLL")).body[0];
	const notamIds = async () => (await heathrow()).notams.map(({ id }) => id);

	test("each airport is answered in the order asked, with or without reports", async () => {
		const time = minutesAgo(20);
		const reports = { metars: [metar(time)], tafs: [taf(time)], notams: [notam("A0001/20 NOTAMN")] };
		expect(await feed(reports)).toEqual({ accepted: 3, problems: [] });
		const text = reports.notams[0];
		expect((await air.pilot.get("/weather?icao=lfpg, EGLL")).body).toMatchObject([
			{ icao: "LFPG", metarRaw: null, tafRaw: null, notams: [] },
			{
				metarRaw: metar(time),
				metarTime: time.toISOString(),
				tafRaw: taf(time),
				notams: [{ id: "A0001/20", text, start: "2020-01-01T00:00:00.000Z", end: null, endKind: "permanent" }],
				sample: false,
			},
		]);
	});

	test("an older report never replaces a newer one, nor an original its correction", async () => {
		const [older, newer] = [minutesAgo(50), minutesAgo(20)];
		await feed({ metars: [metar(newer), metar(older)], tafs: [taf(newer)] });
		await feed({ metars: [metar(older)], tafs: [taf(older)] });
		expect(await heathrow()).toMatchObject({ metarRaw: metar(newer), tafRaw: taf(newer) });
		await feed({ metars: [metar(newer, "METAR COR "), metar(newer)] });
		expect((await heathrow()).metarRaw).toBe(metar(newer, "METAR COR "));
	});

	test("an unreadable report is named, and stops no other", async () => {
		const reply = await feed({ metars: ["503 Service Unavailable", metar(minutesAgo(5))] });
		expect(reply).toEqual({ accepted: 1, problems: [expect.stringMatching(/^metars\[0\]: .*503/)] });
	});

	test("a NOTAM is replaced or cancelled, in whatever order the three arrive", async () => {
		const [first, replacement] = [notam("A0001/20 NOTAMN"), notam("A0002/20 NOTAMR A0001/20")];
		await feed({ notams: [first, replacement, first] });
		expect(await notamIds()).toEqual(["A0002/20"]);
		await feed({ notams: [notam("A0003/20 NOTAMC A0002/20"), replacement, first] });
		expect(await notamIds()).toEqual([]);
	});

	test("a NOTAM goes at a fixed end, but stays past an estimated one", async () => {
		await feed({ notams: [notam("A0001/20 NOTAMN", "2002010000"), notam("A0002/20 NOTAMN", "2002010000EST")] });
		expect(await notamIds()).toEqual(["A0002/20"]);
	});

	test("every part of a NOTAM is kept, and a cancellation ends them all", async () => {
		const part = (number, words) => `A0001/20 NOTAMN A) EGLL PART ${number} OF 2 B) 2001010000 C) PERM E) ${words}`;
		await feed({ notams: [part(1, "RWY 09L/27R CLSD"), part(2, "TWY A CLSD")] });
		expect((await heathrow()).notams).toMatchObject([
			{
				id: "A0001/20 part 1",
				runways: [
					{ ident: "09L", closed: true },
					{ ident: "27R", closed: true },
				],
			},
			{ id: "A0001/20 part 2", runways: [] },
		]);
		await feed({ notams: [notam("A0002/20 NOTAMC A0001/20"), part(1, "RWY 09L/27R CLSD")] });
		expect(await notamIds()).toEqual([]);
	});

	test("a SNOWTAM replaces an earlier one only, and is gone after 8 hours", async () => {
		const snowtam = (age, codes) => {
			const time = minutesAgo(age).toISOString().slice(5, 16).replace(/\D/g, "");
			return `(SNOWTAM 0001 EGLL ${time} 09L ${codes} 100/100/100 NR/NR/NR WET/WET/WET)`;
		};
		await feed({ notams: [snowtam(8 * 60 + 2, "1/1/1")] });
		expect(await notamIds()).toEqual([]);
		await feed({ notams: [snowtam(60, "5/5/5"), snowtam(10, "5/4/3"), snowtam(30, "4/4/4")] });
		expect((await heathrow()).notams).toMatchObject([
			{
				runways: [
					{ ident: "09L", rwycc: [5, 4, 3] },
					{ ident: "27R", rwycc: [3, 4, 5] },
				],
			},
		]);
	});

	test("a US notice is cancelled by its number, which may come round again", async () => {
		const closure = "!FWA 07/070 FWA RWY 9/27 CLSD 2007282045-PERM";
		const listed = async () => (await air.pilot.get("/weather?icao=KFWA")).body[0].notams;
		await feed({ notams: [closure, "!FWA 07/071 FWA CANCEL 07/070"] });
		expect(await listed()).toEqual([]);
		await feed({ notams: [closure] });
		expect(await listed()).toMatchObject([
			{
				runways: [
					{ ident: "09", closed: true },
					{ ident: "27", closed: true },
				],
			},
		]);
	});

	test("an unnumbered NOTAM is listed once, until the feed withdraws it", async () => {
		await feed({ notams: [notam(""), notam("")] });
		expect(await notamIds()).toHaveLength(1);
		expect(await feed({ withdrawnNotams: [notam("")] })).toEqual({ accepted: 1, problems: [] });
		expect(await notamIds()).toEqual([]);
	});

	test("made-up reports are marked, and one operator's feed reaches no other", async () => {
		await storeWeather(air.server.backend, air.operator.id, { metars: [metar(minutesAgo(5))] }, { sample: true });
		expect((await heathrow()).sample).toBe(true);
		expect(await heathrow((await createAirline(air.server)).pilot)).toMatchObject({ metarRaw: null, sample: false });
	});

	test.each(["", "LHR", Array.from({ length: 101 }, (_, i) => `K${100 + i}`).join()])(
		"a bad list of airports is refused (%#)",
		async (list) => expect(await air.pilot.get(`/weather?icao=${list}`)).toMatchObject(refusal("INVALID")),
	);
});
