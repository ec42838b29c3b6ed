/** The airports with airline service outside the contiguous states, whose ICAO code is not K and their US one. */
const ICAO_CODES = `
	ADK PADK, ADQ PADQ, AKN PAKN, ANC PANC, ANI PANI, BET PABE, BRW PABR, CDB PACD, CDV PACV, DLG PADL, DUT PADU,
	EDF PAED, EIL PAEI, ENA PAEN, FAI PAFA, GAL PAGA, GST PAGS, HOM PAHO, JNU PAJN, KSM PASM, KTN PAKT, MCG PAMC,
	OME PAOM, OTZ PAOT, PSG PAPG, SCC PASC, SDP PASD, SIT PASI, SNP PASN, SYA PASY, UNK PAUN, VDZ PAVD, WRG PAWG,
	YAK PAYA, HNL PHNL, ITO PHTO, JHM PHJH, JRF PHJR, KOA PHKO, LIH PHLI, LNY PHNY, MKK PHMK, OGG PHOG, AWK PWAK,
	GRO PGRO, GSN PGSN, GUM PGUM, TNI PGWT, UAM PGUA, MDY PMDY, PPG NSTU, ROR PTRO, MAJ PKMJ, KWA PKWA, PNI PTPN,
	TKK PTKK, TTK PTSA, BQN TJBQ, MAZ TJMZ, PSE TJPS, SIG TJIG, SJU TJSJ, STT TIST, STX TISX`;

/** The ICAO code for the location of a US notice. */
export const icaoOfUsLocation = (code: string) =>
	code.length === 4 ? code : (new RegExp(`\\b${code} (\\w{4})`).exec(ICAO_CODES)?.[1] ?? `K${code}`);
