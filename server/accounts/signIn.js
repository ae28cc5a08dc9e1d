import { hash, verify } from "@node-rs/argon2";
import { Refusal } from "@passbell/domain/refusal.js";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import { spendAllowance } from "../http/rateLimit.js";
import { sha256 } from "../secrets.js";
import { adminLoginDisabled, startLogin, tenantsOf } from "./logins.js";

const MAX_FAILURES = 10;
const FAILURE_WINDOW_SECONDS = 15 * 60;

export function createSignIn({ db, clock }) {
	// Counted in PostgreSQL, so that the limit holds across processes and restarts.
	const attempts = new RateLimiterPostgres({
		storeClient: { query: async ({ text, values }) => ({ rows: await db.query(text, values) }) },
		storeType: "pool",
		tableName: "sign_in_attempts",
		tableCreated: true,
		points: MAX_FAILURES,
		duration: FAILURE_WINDOW_SECONDS,
	});

	/** A try is counted before it is judged, so that guesses sent all at once are limited too. */
	async function countAttempt(key) {
		try {
			await spendAllowance(attempts, key, "Too many failed sign-ins. Try again in 15 minutes.");
		} catch (error) {
			// It was never judged, so it is no failure: a burst of right passwords must not lock anyone out.
			if (error.code === "rate_limited") await attempts.reward(key);
			throw error;
		}
	}

	return async function signIn({ email, password }, address) {
		const attemptKey = sha256(`${address} ${email}`).toString("hex");
		await countAttempt(attemptKey);
		const user = await userWithPassword(db, email, password);
		if (!user) throw invalidCredentials();
		await attempts.reward(attemptKey);

		const tenants = await tenantsOf(db, user.id, clock.now());
		if (tenants.length === 0) throw adminLoginDisabled();
		const token = await startLogin(db, user, clock.now());
		if (!token) throw invalidCredentials();
		return { token, userId: user.id, role: user.role, tenants };
	};
}

async function userWithPassword(db, email, password) {
	const [user] = await db.query(
		`SELECT id, role, password_hash AS "passwordHash" FROM users WHERE email = $1`,
		[email],
	);
	if (!user) {
		// Take as long as a real check, so that timing doesn't tell which emails exist.
		await hash(password);
		return null;
	}
	return (await verify(user.passwordHash, password)) ? user : null;
}

function invalidCredentials() {
	return new Refusal("invalid_credentials", "Invalid credentials");
}
