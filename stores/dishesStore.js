import { soldOutShape } from "@passbell/domain/api/shapes.js";
import { nameKey } from "@passbell/domain/names.js";

const KEY = ["soldOut"];

export const dishSubject = (name) => `dish/${nameKey(name)}`;

/** The list of what is `soldOut`, and the `catalogue` of what has been ordered lately. */
export function createDishesStore({ request, lists, write }) {
	async function send({ name, call, body }) {
		const saved = await write({ name, call, subjectId: dishSubject(body.name), body });
		lists.show(KEY, () => saved);
	}

	return {
		soldOut: lists.keep({
			key: KEY,
			follows: ["settings"],
			fetch: () => request("getSoldOut"),
			shape: soldOutShape,
		}),
		catalogue: lists.define({ key: ["catalogue"], fetch: () => request("getCatalogue") }),

		markSoldOut: (name, until) =>
			send({ name: `Mark ${name} sold out`, call: "markSoldOut", body: { name, until } }),
		bringBack: (name) => send({ name: `Bring back ${name}`, call: "bringBack", body: { name } }),
	};
}
