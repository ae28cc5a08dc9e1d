import * as v from "valibot";
import { formRule } from "../forms.js";
import { tidied } from "../validation.js";
import { tidyInterval } from "./nights.js";
import { dayIntervals } from "./schemas.js";

const night = v.looseObject({
	intervals: tidied((typed) => typed.map(tidyInterval), dayIntervals),
});

export const weekFormSchema = formRule(v.object({ nights: v.array(night) }));

/** A null night is the usual one. */
export const specialDayFormSchema = formRule(v.looseObject({ night: v.nullable(night) }));
