import { invalidField } from "@passbell/domain/validation.js";
import {
	addUser,
	grantTenants,
	listUsers,
	removeUser,
	revokeTenants,
	setPassword,
	setRole,
} from "../accounts/manage.js";
import { eraseCustomer } from "../erasure/eraseCustomer.js";
import { addTenant, editTenant, listTenants, rotateKey, setAdminLogin } from "../tenants/manage.js";
import { setWebhook, turnWebhookOff } from "../webhooks/manage.js";

const one = { type: "string" };
const many = { type: "string", multiple: true };

/** `run` gets the parsed options, with `password` and `positionals` where a command takes them. */
export const COMMANDS = [
	{
		name: "add-tenant",
		usage: "--name N --timezone Z --currency C --locale L",
		options: { name: one, timezone: one, currency: one, locale: one },
		run: addTenant,
	},
	{
		name: "edit-tenant",
		usage: "--tenant ID [--name N] [--timezone Z] [--locale L]",
		options: { tenant: one, name: one, timezone: one, locale: one },
		run: (db, { tenant, ...details }) => editTenant(db, tenant, details),
	},
	{ name: "list-tenants", usage: "", options: {}, run: listTenants },
	{
		name: "add-user",
		usage: "--email E --role staff|admin|operator --tenant ID [--tenant ID] < password",
		options: { email: one, role: one, tenant: many },
		readsPassword: true,
		run: (db, { tenant, ...user }) => addUser(db, { ...user, tenantIds: tenant }),
	},
	{
		name: "grant",
		usage: "--email E --tenant ID [--tenant ID]",
		options: { email: one, tenant: many },
		run: (db, { email, tenant }) => grantTenants(db, { email, tenantIds: tenant }),
	},
	{
		name: "revoke",
		usage: "--email E --tenant ID [--tenant ID]",
		options: { email: one, tenant: many },
		run: (db, { email, tenant }) => revokeTenants(db, { email, tenantIds: tenant }),
	},
	{
		name: "set-role",
		usage: "--email E --role staff|admin|operator",
		options: { email: one, role: one },
		run: setRole,
	},
	{
		name: "set-password",
		usage: "--email E < password",
		options: { email: one },
		readsPassword: true,
		run: setPassword,
	},
	{ name: "remove-user", usage: "--email E", options: { email: one }, run: removeUser },
	{
		name: "list-users",
		usage: "[--tenant ID]",
		options: { tenant: one },
		run: (db, { tenant }) => listUsers(db, tenant),
	},
	{
		name: "rotate-key",
		usage: "--tenant ID",
		options: { tenant: one },
		run: (db, { tenant }) => rotateKey(db, tenant),
	},
	{
		name: "admin-login",
		usage: "--tenant ID on|off",
		options: { tenant: one },
		allowPositionals: true,
		run: (db, { tenant, positionals }) => setAdminLogin(db, tenant, isOn(positionals.join(" "))),
	},
	{
		name: "set-webhook",
		usage: "--tenant ID --url URL|--off",
		options: { tenant: one, url: one, off: { type: "boolean" } },
		run(db, { tenant, url, off }) {
			if (url && off) throw invalidField("url", "Give either --url or --off");
			return off ? turnWebhookOff(db, tenant) : setWebhook(db, tenant, { url });
		},
	},
	{
		name: "erase-customer",
		usage: "--tenant ID --phone P",
		options: { tenant: one, phone: one },
		run: (db, { tenant, phone }) => eraseCustomer(db, tenant, { phone }),
	},
];

function isOn(word) {
	if (word !== "on" && word !== "off") throw invalidField("state", 'Say either "on" or "off"');
	return word === "on";
}
