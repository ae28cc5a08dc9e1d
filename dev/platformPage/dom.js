export const byId = (id) => document.getElementById(id);

/** Children that are strings become text, never markup. False and null ones are left out. */
export function element(tag, properties, ...children) {
	const node = Object.assign(document.createElement(tag), properties);
	node.append(...children.filter(Boolean));
	return node;
}

export function chip(text, tone) {
	const style = `color: var(--${tone}); background: var(--${tone}-tint)`;
	return element("span", { className: "chip", style }, text);
}

export function button(text, onclick, properties) {
	return element("button", { type: "button", onclick, ...properties }, text);
}

export function listRow(title, details, ...controls) {
	const text = element(
		"div",
		{ className: "grow" },
		element("strong", {}, title),
		element("p", { className: "muted" }, details.filter(Boolean).join(" · ")),
	);
	return element("li", { className: "row" }, text, ...controls);
}

/** Runs an action, and shows in `place` the message that it returns or the server's refusal. */
export async function showOutcome(place, action) {
	place.replaceChildren();
	try {
		place.replaceChildren(chip(await action(), "success"));
	} catch (error) {
		place.replaceChildren(chip(error.message, "danger"));
	}
}
