import { hash } from "@node-rs/argon2";
import { notFound } from "@passbell/domain/refusal.js";
import { ROLES } from "@passbell/domain/roles.js";
import { signInFields } from "@passbell/domain/signIn.js";
import { choice, invalidField, parse, record } from "@passbell/domain/validation.js";
import * as v from "valibot";
import { forgetFailedSignIns } from "../limits/signIns.js";
import { knownTenantId } from "../tenants/manage.js";
import { endLoginsWithoutTenant } from "./queries.js";

const MIN_PASSWORD_LENGTH = 8;

const GRANT = "INSERT INTO memberships (user_id, tenant_id) VALUES ($1, $2) ON CONFLICT DO NOTHING";
const REVOKE = "DELETE FROM memberships WHERE user_id = $1 AND tenant_id = $2";

const fields = {
	email: v.pipe(
		signInFields.email,
		v.regex(/^[^\s@]+@[^\s@]+$/, "Email must look like ana@example.com"),
	),
	password: v.pipe(
		signInFields.password,
		v.minLength(MIN_PASSWORD_LENGTH, `Password needs at least ${MIN_PASSWORD_LENGTH} characters`),
	),
};
const role = choice("Role", ROLES);
const newUserSchema = record({ ...fields, role });
const roleSchema = record({ email: fields.email, role });
const passwordSchema = record(fields);
const emailSchema = record({ email: fields.email });

/** @param {{ email: string, password: string, role: string, tenantIds: string[] }} details */
export async function addUser(db, details) {
	const { email, password, role } = parse(newUserSchema, details);
	const passwordHash = await hash(password);
	return db.transaction(async (tx) => {
		const [user] = await tx.query(
			`INSERT INTO users (email, role, password_hash) VALUES ($1, $2, $3)
			ON CONFLICT (email) DO NOTHING RETURNING id, email, role`,
			[email, role, passwordHash],
		);
		if (!user) throw invalidField("email", `There is already a user with the email ${email}`);
		await forgetFailedSignIns(tx, email);
		return { ...user, tenantIds: await changeMemberships(tx, GRANT, user.id, details.tenantIds) };
	});
}

/** Gives a user more tenants, without signing them out. */
export function grantTenants(db, details) {
	return db.transaction(async (tx) => {
		const user = await findUser(tx, details);
		return { ...user, tenantIds: await changeMemberships(tx, GRANT, user.id, details.tenantIds) };
	});
}

/** Takes tenants away from a user, who is signed out only if none is left. */
export function revokeTenants(db, details) {
	return db.transaction(async (tx) => {
		const user = await findUser(tx, details);
		const tenantIds = await changeMemberships(tx, REVOKE, user.id, details.tenantIds);
		await endLoginsWithoutTenant(tx, [user.id]);
		return { ...user, tenantIds };
	});
}

/** Applies from the user's next call, without signing them out. */
export async function setRole(db, details) {
	const { email, role } = parse(roleSchema, details);
	const [user] = await db.query(
		"UPDATE users SET role = $2 WHERE email = $1 RETURNING id, email, role",
		[email, role],
	);
	if (!user) throw notFound("user");
	return user;
}

/** By email. With a tenant's id, only that tenant's users. */
export async function listUsers(db, tenantId) {
	return db.query(
		`SELECT * FROM (
			SELECT id, email, role,
				ARRAY(SELECT tenant_id FROM memberships WHERE user_id = id) AS "tenantIds"
			FROM users
		) AS listed
		WHERE $1::uuid IS NULL OR $1 = ANY ("tenantIds") ORDER BY email`,
		[tenantId === undefined ? null : await knownTenantId(db, tenantId)],
	);
}

/** Signs the user out everywhere, and lifts any lock-out. */
export async function setPassword(db, details) {
	const { email, password } = parse(passwordSchema, details);
	const passwordHash = await hash(password);
	return db.transaction(async (tx) => {
		const [user] = await tx.query(
			"UPDATE users SET password_hash = $2 WHERE email = $1 RETURNING id, email",
			[email, passwordHash],
		);
		if (!user) throw notFound("user");
		await tx.query("DELETE FROM logins WHERE user_id = $1", [user.id]);
		await forgetFailedSignIns(tx, email);
		return user;
	});
}

export async function removeUser(db, details) {
	const { email } = parse(emailSchema, details);
	const [user] = await db.query("DELETE FROM users WHERE email = $1 RETURNING id, email", [email]);
	if (!user) throw notFound("user");
	return user;
}

async function findUser(db, details) {
	const { email } = parse(emailSchema, details);
	const [user] = await db.query("SELECT id, email, role FROM users WHERE email = $1", [email]);
	if (!user) throw notFound("user");
	return user;
}

/** Runs GRANT or REVOKE for each tenant, and returns the ids of all that the user then has. */
async function changeMemberships(tx, sql, userId, tenantIds = []) {
	if (tenantIds.length === 0) throw invalidField("tenant", "At least one tenant is required");
	for (const id of tenantIds) await tx.query(sql, [userId, await knownTenantId(tx, id)]);
	const rows = await tx.query("SELECT tenant_id FROM memberships WHERE user_id = $1", [userId]);
	return rows.map((row) => row.tenant_id);
}
