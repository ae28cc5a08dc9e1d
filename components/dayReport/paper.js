import { moneyFormatter } from "@passbell/domain/money.js";
import { MARK, RULE, STRONG } from "@passbell/domain/printing/document.js";
import { formatDate, formatInstant } from "@passbell/domain/time.js";
import { lateDayWords, sectionsOf } from "./sections.js";

/** @param {number} updatedAt when the figures were fetched, which offline may be long ago */
export function dayReportDocument({ report, updatedAt, tenant }) {
	const { name, locale, timezone } = tenant;
	const money = moneyFormatter(tenant);
	const hours = lateDayWords(report, timezone);
	const blocks = [
		{ text: name, ...STRONG, centred: true },
		{ text: "DAY REPORT", ...MARK, width: 2 },
		{ text: formatDate(report.date, "dddd D MMMM YYYY"), bold: true, centred: true },
		hours && { text: hours, centred: true },
		{ text: `As of ${formatInstant(updatedAt, timezone, "HH:mm, D MMM YYYY")}`, centred: true },
		RULE,
		{ text: "Orders", amount: String(report.count), bold: true },
		...Object.values(sectionsOf(report))
			.filter(({ lines }) => lines.length > 0)
			.flatMap((section) => sectionBlocks(section, money)),
	];
	return { papers: [blocks], locale };
}

function sectionBlocks({ title, lines, total, notes = [] }, money) {
	const block = ({ label, amount }) => ({ text: label, amount: money(amount) });
	return [
		RULE,
		{ text: title.toUpperCase(), bold: true },
		...lines.map((line) => ({ ...block(line), ...(line.qty && { lead: `${line.qty} x ` }) })),
		total && { ...block(total), ...STRONG },
		...notes.map((note) => ({ ...block(note), lead: `${note.lead} ` })),
	];
}
