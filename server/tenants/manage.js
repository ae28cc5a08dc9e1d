import { currencyDecimals } from "@passbell/domain/money.js";
import { DEFAULT_WORKFLOW } from "@passbell/domain/ordering.js";
import { notFound } from "@passbell/domain/refusal.js";
import { ALWAYS_OPEN } from "@passbell/domain/settings/hours.js";
import { timezoneNamed } from "@passbell/domain/time.js";
import { invalidField, parse, record, requiredText } from "@passbell/domain/validation.js";
import { uuidOrNull } from "../database/documents.js";
import { newSecret, sha256 } from "../secrets.js";

const tenantSchema = record({
	name: requiredText("Name"),
	timezone: requiredText("Time zone"),
	currency: requiredText("Currency"),
	locale: requiredText("Locale"),
});

/** The storefront key is given out this once; only its hash is kept. */
export async function addTenant(db, details) {
	const { name, timezone, currency, locale } = parse(tenantSchema, details);
	const storefrontKey = newSecret();
	const [{ id }] = await db.query(
		`INSERT INTO tenants
			(name, timezone, currency, locale, storefront_key_hash, workflow, opening_hours)
		VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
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
		await tx.query(
			`DELETE FROM logins
			WHERE user_id IN (SELECT user_id FROM memberships WHERE tenant_id = $1)
			AND NOT EXISTS (
				SELECT FROM memberships JOIN tenants ON tenants.id = tenant_id
				WHERE user_id = logins.user_id AND admin_login
			)`,
			[tenant.id],
		);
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
