// Each change in the soak run adds a dish that no other has, by which its slips are recognised.
import { randomBytes } from "node:crypto";

export function withAnExtra({ items }) {
	const name = `Extra-${randomBytes(4).toString("hex")}`;
	return { items: [...items, { name, qty: 1, unitPrice: 100 }] };
}

export function extraOf({ lines }) {
	return lines[0].name;
}
