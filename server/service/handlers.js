import { openApiDocument } from "./openApi.js";

let openApi;

export const serviceHandlers = {
	async checkHealth(_request, { storage }) {
		await storage.checkHealth();
		return { service: "passbell", status: "ok" };
	},

	async getOpenApi() {
		openApi ??= openApiDocument();
		return openApi;
	},
};
