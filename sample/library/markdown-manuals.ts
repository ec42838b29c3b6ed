import { LIMITS } from "../aircraft/airframe";
import { LOADING } from "../aircraft/loading";

export const SAMPLE_WARNING = "Sample document: not for flight";

const kg = (massKg: number) => `${massKg.toLocaleString("en-GB")} kg`;

export const LOADING_MANUAL = `# Loading the Tern 180

> **${SAMPLE_WARNING}.** The aircraft is fictional.

## Maximum weights

| Weight | Maximum |
|---|---|
| Zero fuel | ${kg(LIMITS.maxZeroFuelKg)} |
| Ramp | ${kg(LIMITS.maxRampKg)} |
| Takeoff | ${kg(LIMITS.maxTakeoffKg)} |
| Landing | ${kg(LIMITS.maxLandingKg)} |

## Holds

| Hold | Arm | Maximum |
|---|---|---|
${LOADING.holds.map((hold) => `| ${hold.id} | ${hold.armM} m | ${kg(hold.maxKg)} |`).join("\n")}

Share the load between the forward holds (1 and 2) and the aft holds (3 and 4). Full aft holds with nothing forward put
the centre of gravity behind its limit.

## Before you sign

1. Compare the registration on the loadsheet with the aircraft.
2. Compare the passenger count with the cabin crew's, **zone by zone**.
3. Compare the block fuel with the gauges.
4. Send the takeoff weight to the takeoff calculation. Do not type it again.

## Last-minute changes

A change of up to ${kg(LOADING.lastMinuteChangeMaxKg)} may be added to a final loadsheet. Anything larger needs a new one.
`;

export const WINTER_BULLETIN = `# Winter operations

> **${SAMPLE_WARNING}.** The operator is fictional.

## Which condition to choose

- **Wet:** up to 3 mm of water, slush or snow.
- **Contaminated:** anything deeper, and compact snow or ice of any depth.

When the thirds of a runway differ, calculate with the worst.

## Takeoff

Use full thrust on a contaminated runway. Calculate again if the report changes while you taxi.

## Landing

Check the landing distance before the descent, with the latest report. On a slippery runway a higher autobrake setting
may not shorten the stop: the tyres set the limit.
`;
