import { TestServer } from "./server";

/** Seeds the sample operator once. Each test's server starts from a copy of it. */
export default async function seed() {
	const server = new TestServer();
	await server.start();
	await server.stop();
	process.env.SEEDED_DATA_DIR = server.dataDir;
	return () => server.remove();
}
