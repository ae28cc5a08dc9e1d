// Failures are kept in PostgreSQL, so that the limits hold across processes and restarts.
import { DAY, MINUTE } from "@passbell/domain/time.js";
import ipaddr from "ipaddr.js";
import { createQueue } from "../queue.js";
import { sha256 } from "../secrets.js";
import { rateLimited } from "./rateLimited.js";

const FAILURE_LIFETIME = 15 * MINUTE;
const KNOWN_ADDRESS_LIFETIME = 365 * DAY;
// Both are for one IP address, so that a stranger can't lock a restaurant out.
const MAX_FAILURES_OF_ONE_EMAIL = 10;
const MAX_FAILURES_OF_ALL_EMAILS = 30;

/**
 * Makes `attempt({ email, address }, checkPassword)`. It gives the user or null that
 * `checkPassword` gives, or refuses without calling it.
 */
export function createSignInLimit({ db, clock }) {
	// One at a time: guesses sent all at once are then limited like any others, and a flood takes
	// one connection from the pool and one of the four threads that hashing shares with gzip.
	const inTurn = createQueue(1);

	return function attempt({ email, address }, checkPassword) {
		const who = { addressHash: sha256(networkOf(address)), emailHash: sha256(email) };
		return inTurn(async () => {
			const now = clock.now();
			const lockOutEnd = await findLockOutEnd(db, who, now);
			if (lockOutEnd) {
				throw rateLimited("Too many failed sign-ins. Try again in 15 minutes.", lockOutEnd - now);
			}
			const user = await checkPassword();
			if (user) await noteKnownAddress(db, who, now);
			else await noteFailure(db, who, now);
			return user;
		});
	};
}

export async function forgetFailedSignIns(db, email) {
	await db.query("DELETE FROM failed_sign_ins WHERE email_hash = $1", [sha256(email)]);
}

export async function pruneSignIns(db, now) {
	await db.query("DELETE FROM failed_sign_ins WHERE expires_at <= $1", [new Date(now)]);
	await db.query("DELETE FROM known_addresses WHERE expires_at <= $1", [new Date(now)]);
}

/** One connection to the internet has one IPv4 address, but a whole /64 of IPv6 ones. */
function networkOf(address) {
	if (!ipaddr.IPv6.isValid(address)) return address;
	const ip = ipaddr.process(address);
	return ip.kind() === "ipv4" ? ip.toString() : ip.parts.slice(0, 4).join(":");
}

/** When enough failures will have expired to allow another try, or 0 if one is allowed now. */
async function findLockOutEnd(db, who, now) {
	const failures = await db.query(
		`SELECT email_hash, expires_at FROM failed_sign_ins
		WHERE address_hash = $1 AND expires_at > $2 ORDER BY expires_at`,
		[who.addressHash, new Date(now)],
	);
	const ownFailures = failures.filter((failure) => failure.email_hash.equals(who.emailHash));
	const ownEnd = ownFailures.at(-MAX_FAILURES_OF_ONE_EMAIL)?.expires_at ?? 0;
	const sharedEnd = failures.at(-MAX_FAILURES_OF_ALL_EMAILS)?.expires_at ?? 0;
	// A restaurant's tablets may share their address with whoever is on its Wi-Fi.
	return sharedEnd > ownEnd && !(await isKnownAddress(db, who, now)) ? sharedEnd : ownEnd;
}

async function isKnownAddress(db, { addressHash, emailHash }, now) {
	const rows = await db.query(
		"SELECT FROM known_addresses WHERE address_hash = $1 AND email_hash = $2 AND expires_at > $3",
		[addressHash, emailHash, new Date(now)],
	);
	return rows.length > 0;
}

function noteKnownAddress(db, { addressHash, emailHash }, now) {
	return db.query(
		`INSERT INTO known_addresses (address_hash, email_hash, expires_at) VALUES ($1, $2, $3)
		ON CONFLICT (address_hash, email_hash) DO UPDATE SET expires_at = $3`,
		[addressHash, emailHash, new Date(now + KNOWN_ADDRESS_LIFETIME)],
	);
}

function noteFailure(db, { addressHash, emailHash }, now) {
	return db.query(
		"INSERT INTO failed_sign_ins (address_hash, email_hash, expires_at) VALUES ($1, $2, $3)",
		[addressHash, emailHash, new Date(now + FAILURE_LIFETIME)],
	);
}
