import { faultsOnForm } from "../dev/testing/ruleFixtures.js";
import { apiUrlFormSchema } from "./connection.js";

test.each([
	[" HTTPS://Api.Example.test/v1/ ", "https://api.example.test/v1"],
	["https://api.example.test/Shops/North", "https://api.example.test/Shops/North"],
	["https://192.0.2.7:8443/", "https://192.0.2.7:8443"],
	["https://[::1]:8443", "https://[::1]:8443"],
])("the API URL %j is read as %s", (typed, tidy) => {
	expect(apiUrlFormSchema.validateSync({ apiUrl: typed }).apiUrl).toBe(tidy);
});

test.each(["http://x.test", "x.test", "ftp://x.test"])("%s is refused as not HTTPS", (apiUrl) => {
	expect(faultsOnForm(apiUrlFormSchema, { apiUrl })).toEqual({ apiUrl: "HTTPS required" });
});

test.each(["https://", "https://a b.test", "https://shop.test@other.test", "https://x.test?a=1"])(
	"%s is refused with an example of a good address",
	(apiUrl) => {
		expect(faultsOnForm(apiUrlFormSchema, { apiUrl }).apiUrl).toMatch("https://api.example.com");
	},
);
