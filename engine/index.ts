export { answerCase, differences } from "./cases";
export type { Database } from "./database/database";
export { loadDatabase, type LoadedDatabase } from "./database/load";
export { calculateLanding } from "./landing/calculate";
export { calculateLoadsheet } from "./loadsheet/calculate";
export { burnPath, envelopeOutlines } from "./loadsheet/chart";
export { pressureAltitudeFt, windComponents } from "./runway/air";
export { landingRun, takeoffRun } from "./runway/declared";
export { calculateTakeoff } from "./takeoff/calculate";
