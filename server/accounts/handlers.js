import { Refusal } from "@passbell/domain/refusal.js";
import { adminLoginDisabled, LOGIN_LENGTH } from "../api/access.js";
import { newSecret, sha256 } from "../secrets.js";

export const accountHandlers = {
	async signIn({ body: { email, password }, address }, { storage: { accounts }, limits, now }) {
		const attemptKey = sha256(`${address} ${email}`).toString("hex");
		await countAttempt(limits.signInFailures, attemptKey);
		const user = await accounts.userWithPassword(email, password);
		if (!user) throw invalidCredentials();
		await limits.signInFailures.refund(attemptKey);

		const tenants = await accounts.tenantsOf(user.id, now);
		if (tenants.length === 0) throw adminLoginDisabled();
		const token = newSecret();
		const isStarted = await accounts.startLogin(sha256(token), user, now + LOGIN_LENGTH);
		if (!isStarted) throw invalidCredentials();
		return { token, userId: user.id, role: user.role, tenants };
	},

	async signOut({ caller }, { storage }) {
		await storage.accounts.endLogin(caller.tokenHash);
	},

	async listTenants({ caller }, { storage, now }) {
		return { tenants: await storage.accounts.tenantsOf(caller.user.id, now) };
	},
};

/** A try is counted before it is judged, so that guesses sent all at once are limited too. */
async function countAttempt(limit, key) {
	try {
		await limit.spend(key);
	} catch (error) {
		// It was never judged, so it is no failure: a burst of right passwords must not lock anyone out.
		if (error.code === "rate_limited") await limit.refund(key);
		throw error;
	}
}

function invalidCredentials() {
	return new Refusal("invalid_credentials", "Invalid credentials");
}
