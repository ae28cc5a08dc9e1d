// A rule or a reprint asks for one of two layouts.

export const LAYOUTS = ["kitchen", "receipt"];

/** A CHANGED slip has its own, so that no reprint of the whole ticket takes its place. */
export const JOB_LAYOUTS = [...LAYOUTS, "change"];

/** What a restaurant's receipts say until an admin has written something. */
export const NO_RECEIPT_WORDS = { header: "", footer: "" };

/** A rule that names no layout prints kitchen tickets. */
export function isReceiptRule({ layout }) {
	return layout === "receipt";
}

export function layoutOfTicket({ kind }) {
	return kind === "receipt" || kind === "change" ? kind : "kitchen";
}

/** @param printout a job, a ticket that has no job, or both */
export function layoutOfPrintout({ job, ticket }) {
	return job ? job.layout : layoutOfTicket(ticket);
}
