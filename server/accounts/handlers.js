import { Refusal } from "@passbell/domain/refusal.js";
import { adminLoginDisabled, LOGIN_LENGTH } from "../api/access.js";
import { newSecret, sha256 } from "../secrets.js";

export const accountHandlers = {
	async signIn({ body: { email, password }, address }, { storage: { accounts }, limits, now }) {
		const user = await limits.attemptSignIn({ email, address }, () =>
			accounts.userWithPassword(email, password),
		);
		if (!user) throw invalidCredentials();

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

function invalidCredentials() {
	return new Refusal("invalid_credentials", "Invalid credentials");
}
