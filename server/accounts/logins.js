import { Refusal } from "@passbell/domain/refusal.js";
import { DAY } from "@passbell/domain/time.js";
import { uuidOrNull } from "../database/documents.js";
import { newSecret, sha256 } from "../secrets.js";
import { RESTAURANT_COLUMNS, restaurantOf } from "../tenants/queries.js";

const LOGIN_LENGTH = 30 * DAY;

// One statement checks the login and reads the tenant, which is all that an idle poll needs.
const CALLER = `
	SELECT logins.user_id, email, role, expires_at, admin_login, ${RESTAURANT_COLUMNS}
	FROM logins
	JOIN users ON users.id = logins.user_id
	LEFT JOIN memberships ON memberships.user_id = users.id AND tenant_id = $2
	LEFT JOIN tenants ON tenants.id = tenant_id
	WHERE token_hash = $1 AND expires_at > $3`;

export function adminLoginDisabled() {
	return new Refusal("admin_login_disabled", "Admin login not enabled for this workspace");
}

/** Returns a new token, or null if the password was changed since it was checked. */
export async function startLogin(db, user, now) {
	const token = newSecret();
	const started = await db.query(
		`INSERT INTO logins (token_hash, user_id, expires_at)
		SELECT $1, id, $2 FROM users WHERE id = $3 AND password_hash = $4 FOR SHARE
		RETURNING true`,
		[sha256(token), new Date(now + LOGIN_LENGTH), user.id, user.passwordHash],
	);
	return started.length > 0 ? token : null;
}

export async function endLogin(db, tokenHash) {
	await db.query("DELETE FROM logins WHERE token_hash = $1", [tokenHash]);
}

export async function authenticateUser(db, tokenHash, now) {
	return userOf(await findCaller(db, { tokenHash, tenantId: null }, now));
}

/** The user, and the restaurant that they ask for if it is theirs to work in. */
export async function authenticateMember(db, credentials, now) {
	const row = await findCaller(db, credentials, now);
	if (row.id === null) throw new Refusal("forbidden", "You don’t have access to this restaurant");
	if (!row.admin_login) throw adminLoginDisabled();
	return { user: userOf(row), restaurant: restaurantOf(row, now) };
}

/** The positions, in a list of `{ tokenHash, tenantId }`, of those that no longer give access. */
export async function findRevoked(db, credentials, now) {
	const rows = await db.query(
		`SELECT position::integer - 1 AS position
		FROM unnest($1::bytea[], $2::uuid[]) WITH ORDINALITY AS given (token_hash, tenant_id, position)
		WHERE NOT EXISTS (
			SELECT FROM logins
			JOIN memberships USING (user_id)
			JOIN tenants ON tenants.id = memberships.tenant_id
			WHERE logins.token_hash = given.token_hash AND tenants.id = given.tenant_id
				AND expires_at > $3 AND admin_login
		)`,
		[
			credentials.map(({ tokenHash }) => tokenHash),
			credentials.map(({ tenantId }) => tenantId),
			new Date(now),
		],
	);
	return rows.map(({ position }) => position);
}

/** The tenants that a user can work in now. */
export async function tenantsOf(db, userId, now) {
	const rows = await db.query(
		`SELECT ${RESTAURANT_COLUMNS} FROM memberships JOIN tenants ON tenants.id = tenant_id
		WHERE user_id = $1 AND admin_login ORDER BY name, tenants.id`,
		[userId],
	);
	return rows.map((row) => restaurantOf(row, now).tenant);
}

export async function pruneLogins(db, now) {
	await db.query("DELETE FROM logins WHERE expires_at <= $1", [new Date(now)]);
}

async function findCaller(db, { tokenHash, tenantId }, now) {
	const [row] = await db.query(CALLER, [tokenHash, uuidOrNull(tenantId), new Date(now)]);
	if (!row) throw new Refusal("unauthenticated", "Your session has ended. Sign in again.");

	// Use extends a login, but only once a day, so that polling stays free of writes.
	const extended = new Date(now + LOGIN_LENGTH);
	if (extended - row.expires_at >= DAY) {
		await db.query("UPDATE logins SET expires_at = $2 WHERE token_hash = $1", [
			tokenHash,
			extended,
		]);
	}
	return row;
}

function userOf(row) {
	return { id: row.user_id, email: row.email, role: row.role };
}
