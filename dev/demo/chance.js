/** @param {() => number} random gives 0 up to, but without, 1, as Math.random does */
export function createChance(random) {
	const between = (min, max) => min + Math.floor(random() * (max - min + 1));

	return {
		between,
		oneIn: (count) => between(1, count) === 1,
		oneOf: (choices) => choices[between(0, choices.length - 1)],

		/** Up to `count` different choices. A `bias` above 0 favours the earlier ones. */
		some(choices, count, bias = 0) {
			const drawn = choices.map((choice, index) => ({
				choice,
				place: random() * (1 + bias * index),
			}));
			drawn.sort((first, second) => first.place - second.place);
			return drawn.slice(0, count).map(({ choice }) => choice);
		},
	};
}
