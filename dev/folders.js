import path from "node:path";

export const DEV_FOLDER = import.meta.dirname;
export const PROJECT_FOLDER = path.dirname(DEV_FOLDER);
