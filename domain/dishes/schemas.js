import * as v from "valibot";
import { choice, record, requiredText } from "../validation.js";
import { UNTIL_DAY_ENDS } from "./soldOut.js";

const name = requiredText("Name");

export const soldOutSchema = record({ name, until: v.nullable(choice("Until", [UNTIL_DAY_ENDS])) });
export const backInStockSchema = record({ name });
