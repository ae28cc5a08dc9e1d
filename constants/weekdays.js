/** By day number. */
export const DAY_NAMES = [
	"Sunday",
	"Monday",
	"Tuesday",
	"Wednesday",
	"Thursday",
	"Friday",
	"Saturday",
];

/** The order on screen, which keeps the weekend together. */
export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
