import { hash, verify } from "@node-rs/argon2";
import { RESTAURANT_COLUMNS, restaurantOf } from "../tenants/queries.js";
import { createLoginFinder } from "./loginFinder.js";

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

		findLogin: createLoginFinder(db),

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
