import { object, string } from "yup";

// React Native's URL class accepts almost anything, so the address is taken apart here.
const API_URL = /^(https:\/\/(?:[a-z0-9.-]+|\[[0-9a-f:]+\])(?::\d{1,5})?)((?:\/[^\s/?#\\]+)*)\/*$/i;

/** Lower-cases the scheme and host, keeps the path, and drops any closing slash. */
function tidyApiUrl(typed) {
	return typed.replace(API_URL, (_url, origin, path) => origin.toLowerCase() + path);
}

export const apiUrlFormSchema = object({
	apiUrl: string()
		.trim()
		.transform(tidyApiUrl)
		.required("Enter the API URL")
		.max(500, "That address is too long")
		.test("address", (url, { createError }) => {
			if (!url || API_URL.test(url)) return true;
			const isHttps = url.toLowerCase().startsWith("https://");
			return createError({
				message: isHttps ? "Enter an address like https://api.example.com" : "HTTPS required",
			});
		}),
});
