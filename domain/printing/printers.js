import * as v from "valibot";
import { mixed, object, string } from "yup";
import { formRule } from "../forms.js";
import { choice, invalidField, requiredText } from "../validation.js";
import { CHARACTER_SETS, DEFAULT_CHARACTER_SET } from "./characterSets.js";
import { languageOf, LANGUAGES } from "./languages/index.js";

export const PAPER_WIDTHS = [58, 80];
export const BUZZERS = {
	none: "None",
	built_in: "Built in",
	drawer_socket: "On the drawer socket",
};
export const DEFAULT_PORT = 9100;
const MAX_PRINTER_NAME_LENGTH = 40;

const MAX_ADDRESS_LENGTH = 270;
const ADDRESS = /^(?:[a-z]+:\/\/)?(?:\[([0-9a-f:]+)\]|([a-z0-9_.-]+))(?:\s*:\s*(\d+))?\/?$/;
const ADDRESS_MESSAGE = "Enter an address like 192.168.1.50 or kitchen.local";
const PORT_MESSAGE = "Port must be a whole number from 1 to 65535";

/** Null until a print shows whether the printer does these. */
export const UNKNOWN_ABILITIES = { answersStatus: null, confirmsTickets: null };

/** CANCELLED takes 27, at three times the normal width. */
export const columnsShape = v.pipe(v.number(), v.integer(), v.minValue(27), v.maxValue(96));

/** `language` and `columns` are null until a test print shows them. The usual ones serve meanwhile. */
export const printerShape = v.object({
	id: v.string(),
	name: v.string(),
	connection: v.picklist(["tcp", "bluetooth"]),
	host: v.nullable(v.string()),
	port: v.nullable(v.number()),
	btAddress: v.nullable(v.string()),
	widthMm: v.picklist(PAPER_WIDTHS),
	characterSet: v.picklist(Object.keys(CHARACTER_SETS)),
	language: v.nullish(v.picklist(Object.keys(LANGUAGES)), null),
	columns: v.nullish(columnsShape, null),
	printsPictures: v.optional(v.boolean(), true),
	buzzer: v.optional(v.picklist(Object.keys(BUZZERS)), "none"),
	backupId: v.nullable(v.string()),
	answersStatus: v.nullable(v.boolean()),
	confirmsTickets: v.nullable(v.boolean()),
});

/** A printer that is not saved yet. It is on the network unless `details` say otherwise. */
export function newPrinter(details) {
	return {
		id: null,
		name: "",
		connection: "tcp",
		host: null,
		port: null,
		btAddress: null,
		widthMm: 80,
		characterSet: DEFAULT_CHARACTER_SET,
		language: null,
		columns: null,
		printsPictures: true,
		buzzer: "none",
		backupId: null,
		...UNKNOWN_ABILITIES,
		...details,
	};
}

/** Which questions the printer must answer (true), is not asked (false) or may answer (null). */
export function expectedAbilities(printer) {
	const { connection, language, answersStatus, confirmsTickets } = printer;
	if (connection === "tcp" && languageOf(printer).questions.isAlwaysAnsweredOnNetwork) {
		return { answersStatus: true, confirmsTickets };
	}
	if (language) return { answersStatus, confirmsTickets };
	// Until someone has seen its paper, a silent printer may be a Star, or may just have hung.
	return answersStatus
		? { answersStatus, confirmsTickets: confirmsTickets || null }
		: { answersStatus: null, confirmsTickets };
}

/** Whether this language asks for a status as the printer's own does. */
export function isAskedAlike(printer, language) {
	return languageOf(printer).questions === LANGUAGES[language].questions;
}

/**
 * The printer as a test print in this language takes it. What it has answered before it must still
 * answer, and everything else gets another chance.
 */
export function onTrial(printer, language) {
	const known = isAskedAlike(printer, language) ? printer : UNKNOWN_ABILITIES;
	return {
		...printer,
		language,
		printsPictures: true,
		answersStatus: known.answersStatus || null,
		confirmsTickets: known.confirmsTickets || null,
	};
}

const commonFields = {
	name: formRule(requiredText("Name", MAX_PRINTER_NAME_LENGTH)),
	widthMm: formRule(choice("Paper width", PAPER_WIDTHS)),
	characterSet: formRule(choice("Character set", Object.keys(CHARACTER_SETS))),
	buzzer: formRule(choice("Buzzer", Object.keys(BUZZERS))),
	backupId: mixed().nullable(),
};

/** By connection. `host` and `port` stay as they were typed, for `networkAddress`. */
export const PRINTER_FORM_SCHEMAS = {
	bluetooth: object(commonFields),
	tcp: object({
		...commonFields,
		host: string()
			.max(MAX_ADDRESS_LENGTH, ADDRESS_MESSAGE)
			.test("address", ADDRESS_MESSAGE, (typed) => splitAddress(typed) !== null),
		port: string()
			.trim()
			.test("port", PORT_MESSAGE, (typed) => typed === "" || isPort(typed)),
	}),
};

/** `{host, port}` from the form's two valid boxes, the first of which may hold both. */
export function networkAddress(typed) {
	const { host, port: pastedPort } = splitAddress(typed.host);
	const port = Number(typed.port || DEFAULT_PORT);
	if (pastedPort && port !== DEFAULT_PORT && port !== pastedPort) {
		throw invalidField("port", `The host names port ${pastedPort}. Keep only one of the two.`);
	}
	return { host, port: pastedPort ?? port };
}

/** The list with this printer added or changed. Throws a refusal if it repeats another. */
export function withPrinter(printers, printer) {
	const earlier = printers.find(({ id }) => id === printer.id);
	const others = printers.filter((other) => other !== earlier);
	const twin = others.find((other) => hasSameAddress(other, printer));
	if (twin) throw invalidField("host", `This printer is already added, as ${twin.name}`);
	if (others.some(({ name }) => name.toLowerCase() === printer.name.toLowerCase())) {
		throw invalidField("name", "Another printer has this name");
	}

	if (!earlier) return [...printers, printer];
	const changed = {
		...printer,
		...(!hasSameAddress(earlier, printer) && UNKNOWN_ABILITIES),
		...(earlier.widthMm !== printer.widthMm && { columns: null }),
	};
	return printers.map((other) => (other === earlier ? changed : other));
}

export function withoutPrinter(printers, id) {
	return printers
		.filter((printer) => printer.id !== id)
		.map((printer) => (printer.backupId === id ? { ...printer, backupId: null } : printer));
}

function hasSameAddress(a, b) {
	return a.host === b.host && a.port === b.port && a.btAddress === b.btAddress;
}

function splitAddress(typed) {
	const [, ipv6, name, port] = typed.trim().toLowerCase().match(ADDRESS) ?? [];
	const host = ipv6 ?? (name && tidyHost(name));
	if (!host || (port && !isPort(port))) return null;
	return { host, port: port ? Number(port) : null };
}

/** A printer's self-test sheet says 192.168.001.050, which some systems would read as octal. */
function tidyHost(name) {
	if (/[a-z]/.test(name)) return name;
	const parts = name.split(".");
	const isIpv4 = parts.length === 4 && parts.every((part) => /^\d{1,3}$/.test(part) && part <= 255);
	return isIpv4 ? parts.map(Number).join(".") : null;
}

function isPort(typed) {
	return /^\d{1,5}$/.test(typed) && Number(typed) >= 1 && Number(typed) <= 65535;
}
