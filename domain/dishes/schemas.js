import * as v from "valibot";
import { choice, record, requiredText } from "../validation.js";
import { DAY_END } from "./soldOut.js";

const name = requiredText("Name");

export const soldOutSchema = record({ name, until: v.nullable(choice("Until", [DAY_END])) });
export const backInStockSchema = record({ name });
