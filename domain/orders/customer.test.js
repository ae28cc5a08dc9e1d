import { destinationOf, nameToCall, streetOf } from "./customer.js";

describe("the name to call out", () => {
	const called = (customerName) => nameToCall({ customerName });

	test.each([
		["Priya Nair", "Priya"],
		["Mary-Jo\u00a0van Dijk", "Mary-Jo"],
		["Patel, Priya", "Priya"],
		["Patel,Mrs Priya", "Priya"],
		["田中 太郎", "田中"],
		["李 伟", "李"],
		["Cher", "Cher"],
	])("of %s is the first name", (name, expected) => {
		expect(called(name)).toBe(expected);
	});

	test.each([
		["Dr. Xavier Blom", "Xavier"],
		["Dr.Xavier Blom", "Xavier"],
		["dr.xavier blom", "xavier"],
		["  MRS   PRIYA PATEL", "PRIYA"],
		["Frau Prof. Dr. Anna Weber", "Anna"],
		["Dipl.-Ing. Jens Vogt", "Jens"],
		["Dr. med. Anna Weber", "Anna"],
		["Mme Hélène Roux", "Hélène"],
		["Sig.ra Giulia Neri", "Giulia"],
		["Sr.ª Inês Costa", "Inês"],
		["г-жа Ольга Иванова", "Ольга"],
		["J. Edgar Hoover", "Edgar"],
	])("of %s leaves out titles and initials", (name, expected) => {
		expect(called(name)).toBe(expected);
	});

	test.each([
		"Mrs Patel",
		"mrs. patel",
		"Mr and Mrs Patel",
		"Mr J Smith",
		"J. Smith",
		"M. Dupont",
		"Herr Dr. Müller",
		"Mevr. van der Berg",
		"Fam. Jansen",
		"Familie Müller",
		"The Smiths",
		"Dr.",
	])("of %s, who gave no first name, is all of it", (name) => {
		expect(called(name)).toBe(name);
	});

	test.each(["Drew", "Missy", "Don", "Van", "Al"])("keeps %s, which is no title", (name) => {
		expect(called(`${name} Morris`)).toBe(name);
	});
});

test.each([
	["14 Example Row, Flat 2, London E8 1AB", "14 Example Row"],
	["Flat 27b, The Old Biscuit Factory, 100 Marsh Crescent", "100 Marsh Crescent"],
	["Apt. 4\n350 West 14th Street\nNew York", "350 West 14th Street"],
	["12, rue Oberkampf, 75011 Paris", "12 rue Oberkampf"],
	["Calle Mayor, 12, 28013 Madrid", "Calle Mayor 12"],
	["Vesterbrogade 3A, 1620 København", "Vesterbrogade 3A"],
	["Mill Lane, York YO1 7HH", "Mill Lane"],
	["Hauptstraße, 10115 Berlin", "Hauptstraße"],
	["1600 Main Street, gate code 123", "1600 Main Street"],
	["Apt 4 B, 1600 Elm St, Albany, NY 12207", "1600 Elm St"],
	["Block 4, 2nd floor, 14 Example Row", "14 Example Row"],
	["Bât. 3, 12 rue Oberkampf", "12 rue Oberkampf"],
	["2/1, 14 Byres Road, Glasgow", "14 Byres Road"],
	["〒150-0041\n東京都渋谷区神南1-2-3", "東京都渋谷区神南1-2-3"],
	["Flat 2 14 Example Row", "Flat 2 14 Example Row"],
	["Flat 2 14 Example Row, London", "Flat 2 14 Example Row"],
])("the street of %j is %s", (address, street) => {
	expect(streetOf({ address })).toBe(street);
});

test.each([
	[{ type: "delivery", address: "14 Example Row, London" }, "14 Example Row"],
	[{ type: "dinein", tableLabel: "Terrace 12" }, "Terrace 12"],
	[{ type: "pickup", address: "14 Example Row" }, "Priya"],
])("%j goes to %s", (order, destination) => {
	expect(destinationOf({ customerName: "Priya Nair", ...order })).toBe(destination);
});
