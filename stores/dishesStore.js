import { soldOutShape } from "@passbell/domain/api/shapes.js";
import { nameKey } from "@passbell/domain/names.js";

export const dishSubject = (name) => `dish/${nameKey(name)}`;

/** The list of what is `soldOut`, and the `catalogue` of what has been ordered lately. */
export function createDishesStore({ request, lists, write }) {
	const soldOut = lists.keep({
		key: ["soldOut"],
		follows: ["settings"],
		fetch: () => request("getSoldOut"),
		shape: soldOutShape,
	});

	async function send({ name, call, body }) {
		const saved = await write({ name, call, subjectId: dishSubject(body.name), body });
		soldOut.show(() => saved);
	}

	return {
		soldOut,
		catalogue: lists.define({ key: ["catalogue"], fetch: () => request("getCatalogue") }),

		markSoldOut: (name, until) =>
			send({ name: `Mark ${name} sold out`, call: "markSoldOut", body: { name, until } }),
		bringBack: (name) => send({ name: `Bring back ${name}`, call: "bringBack", body: { name } }),
	};
}
