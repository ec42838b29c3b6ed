export { PASSWORD, refusal, sample, TestServer as StandInServer } from "./test-server";
