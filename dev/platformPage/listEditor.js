import { button, element, showOutcome } from "./dom.js";

/** Edits a setting that the API reads and replaces whole, as `{ [name]: [...] }`. */
export async function createListEditor(webAdmin, { title, path, name, fields, newEntry }) {
	const readers = new Set();
	const list = element("ul");
	const outcome = element("span", { role: "status" });

	function addRow(entry) {
		const controls = Object.entries(fields).map(([key, field]) => ({ key, ...field(entry[key]) }));
		const readEntry = () => ({
			id: entry.id,
			...Object.fromEntries(controls.map(({ key, read }) => [key, read()])),
		});
		const row = element("li", { className: "row entry" }, ...controls.map(({ node }) => node));
		row.append(
			button("Remove", () => {
				readers.delete(readEntry);
				row.remove();
			}),
		);
		readers.add(readEntry);
		list.append(row);
	}

	function show(reply) {
		readers.clear();
		list.replaceChildren();
		reply[name].forEach(addRow);
	}

	async function save() {
		show(await webAdmin.put(path, { [name]: [...readers].map((readEntry) => readEntry()) }));
		return "Saved";
	}

	const addButton = button("Add", () => addRow(newEntry));
	const saveButton = element("button", { className: "primary" }, "Save");
	const footer = element("div", { className: "row" }, addButton, saveButton, outcome);
	const form = element("form", { ariaLabel: title }, list, footer);
	form.onsubmit = (event) => {
		event.preventDefault();
		showOutcome(outcome, save);
	};

	show(await webAdmin.get(path));
	return element("details", { className: "card" }, element("summary", {}, title), form);
}
