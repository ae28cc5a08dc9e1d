import { isIP } from "node:net";
import { generate } from "selfsigned";

// X.509's numbers for the kinds of alternative name.
const DNS_NAME = 2;
const IP_ADDRESS = 7;

/**
 * A self-signed certificate for host names and IP addresses. It is its own authority, so a client
 * or a tablet can be told to trust it.
 * @returns {Promise<{ cert: string, key: string }>} in PEM
 */
export async function createCertificate(hosts) {
	const altNames = hosts.map((host) =>
		isIP(host) ? { type: IP_ADDRESS, ip: host } : { type: DNS_NAME, value: host },
	);
	const pems = await generate([{ name: "commonName", value: "Passbell development" }], {
		keyType: "ec",
		algorithm: "sha256",
		extensions: [
			{ name: "basicConstraints", cA: true },
			{ name: "keyUsage", digitalSignature: true, keyCertSign: true },
			{ name: "extKeyUsage", serverAuth: true },
			{ name: "subjectAltName", altNames },
		],
	});
	return { cert: pems.cert, key: pems.private };
}
