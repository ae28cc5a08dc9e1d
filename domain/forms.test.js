import { faultsOnForm } from "../dev/testing/ruleFixtures.js";
import { formRule, signInFormSchema } from "./forms.js";
import { openingHoursSchema } from "./settings/schemas.js";

test("a form's values are tidied as the server would tidy them", () => {
	const values = signInFormSchema.validateSync({ email: " Ana@Example.com ", password: " pw " });

	expect(values).toEqual({ email: "ana@example.com", password: " pw " });
});

test("each field at fault gets the server's message", () => {
	expect(faultsOnForm(signInFormSchema, { email: "", password: "" })).toEqual({
		email: "Email is required",
		password: "Password is required",
	});
});

test("an overlap shows while another interval is still blank", () => {
	const intervals = [
		{ open: "12", close: "15" },
		{ open: "14", close: "22" },
		{ open: "23", close: "" },
	];

	expect(faultsOnForm(formRule(openingHoursSchema), { days: [{ day: 1, intervals }] })).toEqual({
		"days[0].intervals[1].open": "Intervals may not overlap",
		"days[0].intervals[2].close": "Closing time is required",
	});
});
