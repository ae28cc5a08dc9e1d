import { CHARACTER_SETS } from "@passbell/domain/printing/characterSets.js";
import { languageOf } from "@passbell/domain/printing/languages/index.js";
import { PRINT_STATUSES } from "@passbell/domain/printing/status.js";
import { PICTURE_SAMPLE } from "@passbell/domain/printing/testPage.js";

const joined = (...phrases) => phrases.filter(Boolean).join(" ");

const WORDING_BY_STEP = {
	printing: ({ pagesSent }) => ({
		heading: pagesSent === 0 ? "Printing a test page…" : "Trying another way…",
		detail: "Watch the printer.",
	}),

	paper({ pagesSent, language }) {
		const isInverted = languageOf({ language }).head.canInvert;
		const look = isInverted ? "white on black" : "between two rows of #";
		return {
			heading: "Did it come out?",
			detail: joined(
				pagesSent > 1 && "That was a new page, for another kind of printer.",
				`Tap Yes if it has this heading, ${look}, however the rest of the page looks.`,
			),
			sample: "TEST PRINT",
			isInverted,
		};
	},

	ruler: () => ({
		heading: "Where does the ruler end?",
		detail:
			"Each of its rows ends in a number. Tap the highest number whose row fits on one line, without breaking or being cut off.",
	}),

	letters: (_state, { characterSet }) => ({
		heading: "Are the letters right?",
		detail: "On the newest page, “Letters” should show exactly these.",
		sample: CHARACTER_SETS[characterSet].sample,
	}),

	signs: () => ({
		heading: "Are the signs right?",
		detail: "The last row, “Signs”, should show these three.",
		sample: PICTURE_SAMPLE,
	}),

	done: (_state, { name, answersStatus, printsPictures }) => ({
		heading: `${name} is set up`,
		detail: joined(
			answersStatus
				? "Passbell will say when it runs out of paper."
				: "It doesn’t report running out of paper, so keep an eye on the roll.",
			!printsPictures && "It will spell other scripts in Latin letters.",
		),
	}),

	nothingWorked: () => ({
		heading: "No test page came out right",
		detail:
			"Check that the roll is the right way up and that this is the printer’s address, then switch it off and on. Its settings have not changed.",
	}),

	fault: ({ status }) => ({
		heading: PRINT_STATUSES[status].label,
		detail: PRINT_STATUSES[status].advice,
	}),
};

/** `{heading, detail, sample?, isInverted?}` for the state of a test print. */
export function testPrintWording(state, printer) {
	return WORDING_BY_STEP[state.step](state, printer);
}
