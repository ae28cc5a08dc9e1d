import { TYPE_LOOKS } from "../../constants/orderLabels.js";
import {
	choiceField,
	dateField,
	intervalsField,
	moneyField,
	numberField,
	textField,
	tickField,
	ticksField,
	wordsField,
} from "./fields.js";
import { createListEditor } from "./listEditor.js";

/** The lists that the web admin keeps. */
export function createSettingsEditors({ restaurant, webAdmin }) {
	const settings = [
		{
			title: "Delivery zones",
			path: "/zones",
			name: "zones",
			fields: {
				name: textField("Name"),
				fee: moneyField("Fee", restaurant),
				minOrder: moneyField("Minimum", restaurant),
				active: tickField("Active"),
			},
			newEntry: { name: "", fee: 0, minOrder: 0, active: true },
		},
		{
			title: "Tables",
			path: "/tables",
			name: "tables",
			fields: { label: textField("Label"), seats: numberField("Seats") },
			newEntry: { label: "", seats: 2 },
		},
		{
			title: "Special days",
			path: "/special-days",
			name: "days",
			fields: { date: dateField("Date"), intervals: intervalsField("Hours (none if closed)") },
			newEntry: { date: "", intervals: [] },
		},
		{
			title: "Auto-print rules",
			path: "/auto-print-rules",
			name: "rules",
			fields: {
				remotePrinterId: textField("Printer ID"),
				trigger: choiceField("Prints", { on_new: "On new", on_accept: "On accept" }),
				layout: choiceField("Layout", { kitchen: "Kitchen ticket", receipt: "Receipt" }),
				copies: numberField("Copies"),
				categories: wordsField("Categories (none for all)"),
				orderTypes: ticksField(TYPE_LOOKS),
			},
			newEntry: {
				remotePrinterId: "",
				trigger: "on_accept",
				layout: "kitchen",
				copies: 1,
				categories: [],
				orderTypes: Object.keys(TYPE_LOOKS),
			},
		},
	];
	return Promise.all(settings.map((setting) => createListEditor(webAdmin, setting)));
}
