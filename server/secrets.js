import { createHash, randomBytes } from "node:crypto";

/** A login token or storefront key. It is too random to guess, so a fast hash keeps it safe. */
export function newSecret() {
	return randomBytes(32).toString("base64url");
}

export function sha256(text) {
	return createHash("sha256").update(text).digest();
}
