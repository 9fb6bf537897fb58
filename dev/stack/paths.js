import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, "backend");
export const FRONTEND_DIRECTORY = path.join(ROOT_DIRECTORY, "frontend");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

/** Holds ignored state: stored files, logs and the exported preview. */
export const LOCAL_DIRECTORY = path.join(ROOT_DIRECTORY, ".local");
