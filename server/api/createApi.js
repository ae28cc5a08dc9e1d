import { CALLS, isRead } from "@passbell/domain/api/calls.js";
import { parse } from "@passbell/domain/validation.js";
import { writeIdSchema } from "@passbell/domain/writes.js";
import { replyFromBeforeUpgrade } from "../idempotency/earlierKeys.js";
import { onlyOnce } from "../idempotency/onlyOnce.js";
import { answerRepeat, recordOf } from "../writeIds/repeats.js";
import { createGuards, credentialsIn } from "./access.js";
import { HANDLERS } from "./handlers.js";

/**
 * The API, apart from how calls arrive and where data is kept.
 * @param {object} options
 * @param {import("../storage.js").Storage} options.storage
 * @param {{ attemptSignIn: Function, countStorefrontCall: Function }} options.limits from limits/
 */
export function createApi({ storage, limits, clock }) {
	const guards = createGuards({ storage, limits, clock });

	/**
	 * Runs `work(context)` in one transaction that holds the tenant's lock, so that what it reads
	 * stays true until it commits. Every change to a tenant's data goes through here.
	 * @param [change.write] a `recordOf`, to keep with the work; the context then has `isRepeat`
	 */
	function changeTenant({ tenantId, who, write }, work) {
		// The clock is read again: waiting for the lock must not put a timeline out of order.
		return storage.withTenantLocked({ tenantId, now: clock.now(), write }, (locked) =>
			work({ ...locked, now: clock.now(), who }),
		);
	}

	/** Says who makes a call, or refuses them. It comes first, before the body is read. */
	function admit(name, headers) {
		const call = CALLS[name];
		return guards[call.access](credentialsIn(headers), call);
	}

	/** Resolves to the call's reply, or rejects with a Refusal. */
	async function answer(name, input) {
		try {
			return await checkAndHandle(name, input);
		} catch (error) {
			const call = CALLS[name];
			if (!call.creates || !["invalid", "key_reused"].includes(error.code)) throw error;
			const { caller, headers, body } = input;
			const stored = storage.ofTenant(caller.restaurant.tenant.id);
			const key = headers["idempotency-key"];
			const firstReply = await replyFromBeforeUpgrade({ key, call, body }, stored);
			if (!firstReply) throw error;
			return firstReply;
		}
	}

	async function checkAndHandle(name, { caller, id, query, body, headers, address }) {
		const call = CALLS[name];
		const request = {
			caller,
			id,
			address,
			query: call.query && parse(call.query, query),
			body: call.body && parse(call.body, body),
			...(call.changes && parse(writeIdSchema, { writeId: body?.writeId })),
		};
		const handle = (context) =>
			context.isRepeat ? answerRepeat(call, request, context) : HANDLERS[name](request, context);

		const { restaurant, user } = caller;
		if (!restaurant) return handle({ storage, limits, now: clock.now() });
		const tenantId = restaurant.tenant.id;
		if (isRead(call)) {
			// Node is slow to add fields after a spread, and every poll comes through here.
			return handle({ stored: storage.ofTenant(tenantId), now: clock.now(), ...restaurant });
		}
		const change = {
			tenantId,
			who: user?.email,
			write: request.writeId && recordOf(call, request),
		};
		if (!call.creates) return changeTenant(change, handle);
		const creation = { key: headers["idempotency-key"], path: call.path, body: request.body };
		return changeTenant(change, onlyOnce(creation, handle));
	}

	return { admit, admitStaff: guards.staff, answer, changeTenant };
}
