import { hash } from "@node-rs/argon2";
import { notFound } from "@passbell/domain/refusal.js";
import { ROLES } from "@passbell/domain/roles.js";
import { signInFields } from "@passbell/domain/signIn.js";
import { choice, invalidField, parse, record } from "@passbell/domain/validation.js";
import * as v from "valibot";
import { uuidOrNull } from "../database/documents.js";
import { forgetFailedSignIns } from "../limits/signIns.js";

const MIN_PASSWORD_LENGTH = 8;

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
const newUserSchema = record({ ...fields, role: choice("Role", ROLES) });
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
		return { ...user, tenantIds: await addMemberships(tx, user.id, details.tenantIds) };
	});
}

/** Gives a user more tenants, without signing them out. */
export async function grantTenants(db, details) {
	const { email } = parse(emailSchema, details);
	return db.transaction(async (tx) => {
		const [user] = await tx.query("SELECT id, email, role FROM users WHERE email = $1", [email]);
		if (!user) throw notFound("user");
		return { ...user, tenantIds: await addMemberships(tx, user.id, details.tenantIds) };
	});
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

/** Returns the ids of all the user's tenants. */
async function addMemberships(tx, userId, tenantIds = []) {
	if (tenantIds.length === 0) throw invalidField("tenant", "At least one tenant is required");
	for (const id of tenantIds) {
		const [tenant] = await tx.query("SELECT id FROM tenants WHERE id = $1", [uuidOrNull(id)]);
		if (!tenant) throw invalidField("tenant", `There is no tenant with the id ${id}`);
		await tx.query(
			"INSERT INTO memberships (user_id, tenant_id) VALUES ($1, $2) ON CONFLICT DO NOTHING",
			[userId, tenant.id],
		);
	}
	const rows = await tx.query("SELECT tenant_id FROM memberships WHERE user_id = $1", [userId]);
	return rows.map((row) => row.tenant_id);
}
