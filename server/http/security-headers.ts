import type { FastifyHelmetOptions } from "@fastify/helmet";

const SELF = "'self'";
const NONE = "'none'";

export const SECURITY_HEADERS: FastifyHelmetOptions = {
	contentSecurityPolicy: {
		// Helmet's defaults upgrade every request to HTTPS, which breaks http://localhost.
		useDefaults: false,
		directives: {
			defaultSrc: [SELF],
			// pdf.js decodes some images with WebAssembly.
			scriptSrc: [SELF, "'wasm-unsafe-eval'"],
			// react-native-web writes its styles into the page, and so does a print-out.
			styleSrc: [SELF, "'unsafe-inline'"],
			imgSrc: [SELF, "blob:", "data:"],
			fontSrc: [SELF, "blob:", "data:"],
			connectSrc: [SELF, "blob:", "data:"],
			workerSrc: [SELF, "blob:"],
			objectSrc: [NONE],
			baseUri: [NONE],
			formAction: [NONE],
			frameAncestors: [NONE],
		},
	},
	// The operator's other hosts are not this server's to decide for.
	strictTransportSecurity: { includeSubDomains: false },
};
