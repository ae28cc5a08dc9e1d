import { seededChance } from "../demo/seededChance.js";
import { planFaults } from "./faultPlan.js";

const aFault = (overrides) => ({ hits: "tablets", every: 100, lasts: [10, 20], ...overrides });

function aPlan({ faults = [aFault()], tablets = ["tablet 1"], runLength = 300, seed = 1 } = {}) {
	return planFaults({ faults, parts: { tablets }, runLength, chance: seededChance(seed) });
}

test("the seed decides the plan", () => {
	expect(aPlan({ seed: 1 })).toEqual(aPlan({ seed: 1 }));
	expect(aPlan({ seed: 1 })).not.toEqual(aPlan({ seed: 2 }));
});

test("a fault strikes once in each whole stretch of the run", () => {
	const plan = aPlan({ faults: [aFault({ every: 100 })], runLength: 350 });

	expect(plan.map(({ startsAfter }) => Math.floor(startsAfter / 100))).toEqual([0, 1, 2]);
});

test("a fault can be kept to the end of the run", () => {
	const plan = aPlan({ faults: [aFault({ every: 100, onlyInLast: 100 })], runLength: 300 });

	expect(plan.map(({ startsAfter }) => Math.floor(startsAfter / 100))).toEqual([2]);
});

test("a part suffers one fault at a time", () => {
	const endless = aFault({ every: 100, lasts: [100, 100] });

	const plan = aPlan({ faults: [endless, endless, endless], tablets: ["1", "2"], runLength: 100 });

	expect(plan.map(({ part }) => part).sort()).toEqual(["1", "2"]);
});
