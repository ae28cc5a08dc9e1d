import { formatDate, HOUR, localTime, MINUTE } from "@passbell/domain/time.js";

/**
 * @typedef {object} Series what the chart shows
 * @property {string} title
 * @property {"day" | "hour"} unit
 * @property {{key, name, axisLabel, gross, count}[]} bars
 * @property {number} firstChosen the position of the bar whose figures show before any tap
 */

/** @returns {Series} */
export function dailySeries(days, today) {
	return {
		title: "Daily gross",
		unit: "day",
		bars: days.map(({ date, ...sales }) => ({
			...sales,
			key: date,
			name: date === today ? "Today" : formatDate(date, "ddd D MMM"),
			axisLabel: formatDate(date, days.length > 7 ? "D MMM" : "ddd D"),
		})),
		firstChosen: days.length - 1,
	};
}

/** @returns {Series} with the busiest hour chosen */
export function hourlySeries(hours, timezone) {
	const times = hours.map(({ start }) => localTime(start, timezone));
	const grosses = hours.map(({ gross }) => gross);

	function nameOf(start, position) {
		const name = `${times[position]} to ${localTime(Date.parse(start) + HOUR - MINUTE, timezone)}`;
		// The clocks have gone back.
		return times[position] === times[position - 1] ? `${name} again` : name;
	}

	return {
		title: "Hourly gross",
		unit: "hour",
		bars: hours.map(({ start, ...sales }, position) => ({
			...sales,
			key: start,
			name: nameOf(start, position),
			axisLabel: times[position],
		})),
		firstChosen: grosses.indexOf(Math.max(...grosses)),
	};
}
