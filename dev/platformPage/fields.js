// A field turns an entry's value into `{ node, read }`: its control, and what that holds now.
import { minorUnitsPerUnit } from "./display.js";
import { element } from "./dom.js";

export const textField = (label) => (value) =>
	labelled(label, element("input", { value }), (input) => input.value);

/** A list, typed with commas. */
export const wordsField =
	(label) =>
	(words = []) =>
		labelled(label, element("input", { value: words.join(", ") }), (input) =>
			input.value.split(/[,、]/).filter((word) => word.trim()),
		);

export const dateField = (label) => (value) =>
	labelled(label, element("input", { type: "date", value }), (input) => input.value);

export const dateAndTimeField = (label) => (value) =>
	labelled(label, element("input", { type: "datetime-local", value }), (input) => input.value);

/** Typed as "11:00-15:00, 18:00-22:00". */
export const intervalsField = (label) => (intervals) => {
	const { node, read } = wordsField(label)(intervals.map(({ open, close }) => `${open}-${close}`));
	const toInterval = ([open, close]) => ({ open, close });
	return { node, read: () => read().map((span) => toInterval(span.split(/[-–]/))) };
};

export const numberField = (label) => (value) =>
	labelled(label, element("input", { type: "number", value }), (input) => input.valueAsNumber);

export const moneyField = (label, restaurant) => (minorUnits) => {
	const scale = minorUnitsPerUnit(restaurant);
	return labelled(
		`${label} (${restaurant.currency})`,
		element("input", { type: "number", step: 1 / scale, value: minorUnits / scale }),
		(input) => Math.round(input.valueAsNumber * scale),
	);
};

export const choiceField = (label, labelsByValue) => (chosen) => {
	const options = Object.entries(labelsByValue).map(([value, text]) =>
		element("option", { value, selected: value === chosen }, text),
	);
	return labelled(label, element("select", {}, ...options), (select) => select.value);
};

export const tickField = (label) => (checked) => {
	const box = element("input", { type: "checkbox", checked });
	return { node: element("label", { className: "tick" }, box, label), read: () => box.checked };
};

export const ticksField = (looksByValue) => (ticked) => {
	const ticks = Object.entries(looksByValue).map(([value, { label }]) => ({
		value,
		...tickField(label)(ticked.includes(value)),
	}));
	return {
		node: element("div", { className: "row" }, ...ticks.map(({ node }) => node)),
		read: () => ticks.filter(({ read }) => read()).map(({ value }) => value),
	};
};

function labelled(label, control, valueOf) {
	return {
		node: element("label", { className: "grow" }, label, control),
		read: () => valueOf(control),
	};
}
