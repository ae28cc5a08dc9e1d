// Who can reach the dev server, and the certificate that it shows them.
import { X509Certificate } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { networkInterfaces } from "node:os";
import path from "node:path";
import { createCertificate } from "../certificate.js";
import { DEV_FOLDER } from "../folders.js";
import { LOOPBACK } from "./relay.js";

const CACHE_FOLDER = path.join(DEV_FOLDER, ".cache");
const CERTIFICATE_FILE = path.join(CACHE_FOLDER, "dev-certificate.pem");
const KEY_FILE = path.join(CACHE_FOLDER, "dev-key.pem");

export async function loopbackAccess() {
	return { host: LOOPBACK, certificate: await createCertificate([LOOPBACK]) };
}

/** A tablet has to be told to trust the certificate, so it is kept for as long as it fits. */
export async function lanAccess() {
	const addresses = Object.values(networkInterfaces())
		.flat()
		.filter(({ family, internal }) => family === "IPv4" && !internal)
		.map(({ address }) => address);
	const hosts = [LOOPBACK, ...addresses];
	const kept = await keptCertificateFor(hosts);
	return {
		host: "0.0.0.0",
		certificate: kept ?? (await keep(await createCertificate(hosts))),
		lan: { addresses, certificateFile: CERTIFICATE_FILE, isCertificateNew: !kept },
	};
}

async function keptCertificateFor(hosts) {
	if (!existsSync(CERTIFICATE_FILE) || !existsSync(KEY_FILE)) return null;
	const cert = await readFile(CERTIFICATE_FILE, "utf8");
	const details = new X509Certificate(cert);
	const fits =
		Date.parse(details.validTo) > Date.now() && hosts.every((host) => details.checkIP(host));
	return fits ? { cert, key: await readFile(KEY_FILE, "utf8") } : null;
}

async function keep(certificate) {
	await mkdir(CACHE_FOLDER, { recursive: true });
	await writeFile(KEY_FILE, certificate.key, { mode: 0o600 });
	await writeFile(CERTIFICATE_FILE, certificate.cert);
	return certificate;
}
