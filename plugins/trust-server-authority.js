const { X509Certificate } = require("node:crypto");
const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/** A development build loads its JavaScript over plain HTTP, and this file takes over from the manifest. */
const ALLOWS_PLAIN_HTTP = { main: false, debug: true, debugOptimized: true };

const securityConfig = (allowsPlainHttp) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
	<base-config cleartextTrafficPermitted="${allowsPlainHttp}">
		<trust-anchors>
			<certificates src="system" />
			<certificates src="@raw/server_authority" />
		</trust-anchors>
	</base-config>
</network-security-config>
`;

/** Only the certificate is taken, so a key that lies in the same file stays out of the app. */
function readCertificate(file) {
	try {
		return new X509Certificate(readFileSync(file)).toString();
	} catch (cause) {
		throw new Error(`SERVER_CA_FILE must name a certificate in PEM or DER form. ${file} cannot be read as one`, {
			cause,
		});
	}
}

function write(file, text) {
	mkdirSync(path.dirname(file), { recursive: true });
	writeFileSync(file, text);
}

/** Makes the Android app trust the one authority in `SERVER_CA_FILE`, beside the system's. */
module.exports = function trustServerAuthority(config) {
	const file = process.env.SERVER_CA_FILE;
	if (!file) return config;

	function writeResources(mod) {
		const { projectRoot, platformProjectRoot } = mod.modRequest;
		const resource = (variant, name) => path.join(platformProjectRoot, "app/src", variant, "res", name);
		write(resource("main", "raw/server_authority.pem"), readCertificate(path.resolve(projectRoot, file)));
		for (const [variant, allowsPlainHttp] of Object.entries(ALLOWS_PLAIN_HTTP)) {
			write(resource(variant, "xml/network_security_config.xml"), securityConfig(allowsPlainHttp));
		}
		return mod;
	}

	return withAndroidManifest(withDangerousMod(config, ["android", writeResources]), (mod) => {
		const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
		application.$["android:networkSecurityConfig"] = "@xml/network_security_config";
		return mod;
	});
};
