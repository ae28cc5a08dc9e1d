import { currencyDecimals } from "@passbell/domain/money.js";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { notFound } from "@passbell/domain/refusal.js";
import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { timezoneNamed } from "@passbell/domain/time.js";
import { invalidField, parse, record, requiredText } from "@passbell/domain/validation.js";
import * as v from "valibot";
import { endLoginsWithoutTenant } from "../accounts/queries.js";
import { uuidOrNull } from "../database/documents.js";
import { newSecret, sha256 } from "../secrets.js";
import { webhookStates } from "../webhooks/manage.js";

const tenantSchema = record({
	name: requiredText("Name"),
	timezone: requiredText("Time zone"),
	currency: requiredText("Currency"),
	locale: requiredText("Locale"),
});
const editSchema = record({
	name: v.optional(requiredText("Name")),
	timezone: v.optional(requiredText("Time zone")),
	locale: v.optional(requiredText("Locale")),
});

/** The storefront key is given out this once; only its hash is kept. */
export async function addTenant(db, details) {
	const { name, timezone, currency, locale } = parse(tenantSchema, details);
	const storefrontKey = newSecret();
	const [{ id }] = await db.query(
		`WITH added AS (
			INSERT INTO tenants
				(name, timezone, currency, locale, storefront_key_hash, workflow, opening_hours)
			VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id
		)
		INSERT INTO history_marks (tenant_id) SELECT id FROM added RETURNING tenant_id AS id`,
		[
			name,
			knownTimezone(timezone),
			knownCurrency(currency),
			knownLocale(locale),
			sha256(storefrontKey),
			DEFAULT_WORKFLOW,
			JSON.stringify(ALWAYS_OPEN),
		],
	);
	return { id, storefrontKey };
}

/**
 * The currency can't be changed, as every stored amount is in it. The revisions move because a new
 * time zone puts bookings on other days.
 */
export async function editTenant(db, tenantId, details) {
	const { name, timezone, locale } = parse(editSchema, details);
	if (!name && !timezone && !locale) {
		throw invalidField("name", "Give a name, a time zone or a locale to change");
	}
	const [tenant] = await db.query(
		`UPDATE tenants SET name = coalesce($2, name), timezone = coalesce($3, timezone),
			locale = coalesce($4, locale), settings_revision = settings_revision + 1,
			reservations_revision = reservations_revision + 1
		WHERE id = $1 RETURNING id, name, timezone, currency, locale`,
		[
			uuidOrNull(tenantId),
			name,
			timezone && knownTimezone(timezone),
			locale && knownLocale(locale),
		],
	);
	if (!tenant) throw notFound("tenant");
	return tenant;
}

/** By name. */
export async function listTenants(db) {
	const webhooks = await webhookStates(db);
	const tenants = await db.query(
		`SELECT id, name, timezone, currency, locale, admin_login AS "adminLogin"
		FROM tenants ORDER BY name, id`,
	);
	return tenants.map((tenant) => ({ ...tenant, webhook: webhooks.get(tenant.id) ?? null }));
}

export async function knownTenantId(db, id) {
	if (!id) throw invalidField("tenant", "Tenant is required");
	const [tenant] = await db.query("SELECT id FROM tenants WHERE id = $1", [uuidOrNull(id)]);
	if (!tenant) throw invalidField("tenant", `There is no tenant with the id ${id}`);
	return tenant.id;
}

export async function rotateKey(db, tenantId) {
	const storefrontKey = newSecret();
	const [tenant] = await db.query(
		"UPDATE tenants SET storefront_key_hash = $2 WHERE id = $1 RETURNING id",
		[uuidOrNull(tenantId), sha256(storefrontKey)],
	);
	if (!tenant) throw notFound("tenant");
	return { id: tenant.id, storefrontKey };
}

/** Turning it off signs out the tenant's users, apart from those who still have another tenant. */
export function setAdminLogin(db, tenantId, adminLogin) {
	return db.transaction(async (tx) => {
		const [tenant] = await tx.query(
			"UPDATE tenants SET admin_login = $2 WHERE id = $1 RETURNING id",
			[uuidOrNull(tenantId), adminLogin],
		);
		if (!tenant) throw notFound("tenant");
		const members = await tx.query("SELECT user_id FROM memberships WHERE tenant_id = $1", [
			tenant.id,
		]);
		const userIds = members.map((member) => member.user_id);
		await endLoginsWithoutTenant(tx, userIds);
		return { id: tenant.id, adminLogin };
	});
}

function knownTimezone(text) {
	const timezone = timezoneNamed(text);
	if (!timezone) throw invalidField("timezone", `"${text}" is not a time zone like Europe/Paris`);
	return timezone;
}

function knownCurrency(text) {
	const currency = text.toUpperCase();
	if (currencyDecimals(currency) === undefined) {
		throw invalidField("currency", `"${text}" is not a currency code like EUR`);
	}
	return currency;
}

function knownLocale(text) {
	try {
		const [locale] = Intl.NumberFormat.supportedLocalesOf(text.replaceAll("_", "-"));
		if (locale) return locale;
	} catch (error) {
		if (!(error instanceof RangeError)) throw error;
	}
	throw invalidField("locale", `"${text}" is not a locale like fr-FR`);
}
