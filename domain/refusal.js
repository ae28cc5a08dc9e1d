export const HTTP_STATUS = {
	invalid: 400,
	invalid_credentials: 401,
	unauthenticated: 401,
	forbidden: 403,
	admin_login_disabled: 403,
	not_found: 404,
	stale_version: 409,
	too_large: 413,
	not_allowed: 422,
	paused: 422,
	closed: 422,
	full: 422,
	sold_out: 422,
	key_reused: 422,
	withdrawn: 422,
	rate_limited: 429,
	internal: 500,
	unavailable: 503,
};

/** A request that the rules turn down. Its message is fit to show to staff. */
export class Refusal extends Error {
	/** @param {Record<string, string>} [fields] a message for each field at fault */
	constructor(code, message, fields) {
		super(message);
		this.name = "Refusal";
		this.code = code;
		this.status = HTTP_STATUS[code];
		this.fields = fields;
	}

	toReply() {
		return { error: { code: this.code, message: this.message, fields: this.fields } };
	}
}

/** @param {string} subject such as "order" */
export function notFound(subject) {
	return new Refusal("not_found", `This ${subject} could not be found`);
}
