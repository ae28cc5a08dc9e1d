import DataLoader from "dataloader";
import { uuidOrNull } from "../database/documents.js";
import { RESTAURANT_COLUMNS, restaurantOf } from "../tenants/queries.js";

// One statement checks the login and reads the tenant, which is all that an idle poll needs.
// The inner SELECTs hide the lists' length, or PostgreSQL would plan it anew for each batch.
const LOGINS = `
	SELECT login.*
	FROM unnest((SELECT $1::bytea[]), (SELECT $2::uuid[]))
		WITH ORDINALITY AS given (token_hash, tenant_id, position)
	LEFT JOIN LATERAL (
		SELECT logins.user_id, email, role, expires_at, admin_login, ${RESTAURANT_COLUMNS},
			EXISTS (
				SELECT FROM memberships AS other
				WHERE other.user_id = users.id AND other.tenant_id <> given.tenant_id
					AND (SELECT admin_login FROM tenants WHERE id = other.tenant_id)
			) AS has_other_tenants
		FROM logins
		JOIN users ON users.id = logins.user_id
		LEFT JOIN memberships
			ON memberships.user_id = users.id AND memberships.tenant_id = given.tenant_id
		LEFT JOIN tenants ON tenants.id = memberships.tenant_id
		WHERE logins.token_hash = given.token_hash LIMIT 1
	) AS login ON true
	ORDER BY position`;

// Calls that arrive together share a statement, so the busier the server, the less a poll costs.
// Nothing is remembered: each call's login is read after that call has arrived.
const BATCHING = { cache: false, batchScheduleFn: setImmediate, maxBatchSize: 200 };

/**
 * Makes `findLogin({ tokenHash, tenantId }, now)`, which gives null for an unknown token. The
 * login's `restaurant` is null unless the tenant is one of the user's.
 */
export function createLoginFinder(db) {
	const rows = new DataLoader(
		(credentials) =>
			db.query(LOGINS, [
				credentials.map(({ tokenHash }) => tokenHash),
				credentials.map(({ tenantId }) => uuidOrNull(tenantId)),
			]),
		BATCHING,
	);

	return async function findLogin(credentials, now) {
		const row = await rows.load(credentials);
		if (!row.user_id) return null;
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
	};
}
