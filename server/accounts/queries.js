import { hash, verify } from "@node-rs/argon2";
import { uuidOrNull } from "../database/documents.js";
import { RESTAURANT_COLUMNS, restaurantOf } from "../tenants/queries.js";

// One statement checks the login and reads the tenant, which is all that an idle poll needs.
const LOGIN = `
	SELECT logins.user_id, email, role, expires_at, admin_login, ${RESTAURANT_COLUMNS},
		EXISTS (
			SELECT FROM memberships AS other
			WHERE other.user_id = users.id AND other.tenant_id <> $2
				AND (SELECT admin_login FROM tenants WHERE id = other.tenant_id)
		) AS has_other_tenants
	FROM logins
	JOIN users ON users.id = logins.user_id
	LEFT JOIN memberships ON memberships.user_id = users.id AND tenant_id = $2
	LEFT JOIN tenants ON tenants.id = tenant_id
	WHERE token_hash = $1`;

export function accountQueries(db) {
	return {
		/** Null for an unknown email or a wrong password. */
		async userWithPassword(email, password) {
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
		},

		/** The tenants that a user can work in now, by name. */
		async tenantsOf(userId, now) {
			const rows = await db.query(
				`SELECT ${RESTAURANT_COLUMNS} FROM memberships JOIN tenants ON tenants.id = tenant_id
				WHERE user_id = $1 AND admin_login ORDER BY name, tenants.id`,
				[userId],
			);
			return rows.map((row) => restaurantOf(row, now).tenant);
		},

		/** False if the user's password was changed since it was checked. */
		async startLogin(tokenHash, user, expiresAt) {
			const started = await db.query(
				`INSERT INTO logins (token_hash, user_id, expires_at)
				SELECT $1, id, $2 FROM users WHERE id = $3 AND password_hash = $4 FOR SHARE
				RETURNING true`,
				[tokenHash, new Date(expiresAt), user.id, user.passwordHash],
			);
			return started.length > 0;
		},

		/** Null for an unknown token. `restaurant` is null unless the tenant is one of the user's. */
		async findLogin({ tokenHash, tenantId }, now) {
			const [row] = await db.query(LOGIN, [tokenHash, uuidOrNull(tenantId)]);
			if (!row) return null;
			return {
				user: {
					id: row.user_id,
					email: row.email,
					role: row.role,
					hasOtherTenants: row.has_other_tenants,
				},
				restaurant: row.id && restaurantOf(row, now),
				hasAdminLogin: row.admin_login,
				expiresAt: row.expires_at.getTime(),
			};
		},

		async extendLogin(tokenHash, expiresAt) {
			const sql = "UPDATE logins SET expires_at = $2 WHERE token_hash = $1";
			await db.query(sql, [tokenHash, new Date(expiresAt)]);
		},

		async endLogin(tokenHash) {
			await db.query("DELETE FROM logins WHERE token_hash = $1", [tokenHash]);
		},

		async restaurantWithId(id, now) {
			const [row] = await db.query(`SELECT ${RESTAURANT_COLUMNS} FROM tenants WHERE id = $1`, [id]);
			return restaurantOf(row, now);
		},

		/** Null for an unknown storefront key. */
		async restaurantWithKey(keyHash, now) {
			const sql = `SELECT ${RESTAURANT_COLUMNS} FROM tenants WHERE storefront_key_hash = $1`;
			const [row] = await db.query(sql, [keyHash]);
			return row ? restaurantOf(row, now) : null;
		},
	};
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

/** Signs out those of these users who have no tenant left to work in. */
export async function endLoginsWithoutTenant(db, userIds) {
	await db.query(
		`DELETE FROM logins WHERE user_id = ANY ($1) AND NOT EXISTS (
			SELECT FROM memberships JOIN tenants ON tenants.id = tenant_id
			WHERE user_id = logins.user_id AND admin_login
		)`,
		[userIds],
	);
}

export async function pruneLogins(db, now) {
	await db.query("DELETE FROM logins WHERE expires_at <= $1", [new Date(now)]);
}
