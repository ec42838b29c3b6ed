import type { Polyline } from "@/contract/airport";

export type SurveyedRunway = {
	geometry?: Polyline;
	trueDeg?: number;
	slopePct?: number;
	widthM?: number;
	thresholdM?: number;
};

export type Taxiway = { name?: string; line: Polyline };

/** What public data knows of an airport. It fills what the operator's sheet leaves out, but no declared distance. */
export type Survey = {
	name?: string;
	elevationFt?: number;
	magVarDeg?: number;
	/** By ident. */
	runways: Map<string, SurveyedRunway>;
	taxiways: Taxiway[];
};
