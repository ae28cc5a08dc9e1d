import { promisify } from "node:util";
import { createHostLookup } from "./hostLookup.js";

const ADDRESSES = [{ address: "127.0.0.1", family: 4 }];
const NO_ANSWER = new Promise(() => {});

function aLookup(lookUp) {
	const lookup = promisify(createHostLookup(lookUp));
	return (host) => lookup(host, { all: true });
}

const deadFor = (deadHost) => jest.fn(async (host) => (host === deadHost ? NO_ANSWER : ADDRESSES));

test("a host that was found before doesn't wait for a dead name server", async () => {
	const lookup = aLookup(deadFor("dead.test"));
	await lookup("shop.test");

	lookup("dead.test");

	expect(await lookup("shop.test")).toEqual(ADDRESSES);
});

test("receivers take only one of Node's lookups", async () => {
	const lookUp = deadFor("dead.test");
	const lookup = aLookup(lookUp);

	for (const host of ["dead.test", "dead.test", "shop.test"]) lookup(host);
	await new Promise(setImmediate);

	expect(lookUp).toHaveBeenCalledTimes(1);
});

test("a failure is passed on, and not remembered", async () => {
	const lookup = aLookup(
		jest.fn().mockRejectedValueOnce(new Error("ENOTFOUND")).mockResolvedValue(ADDRESSES),
	);

	await expect(lookup("shop.test")).rejects.toThrow("ENOTFOUND");
	expect(await lookup("shop.test")).toEqual(ADDRESSES);
});
