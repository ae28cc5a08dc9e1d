import { createBackgroundTasks } from "../../services/alerts/backgroundTasks.js";

/** What the system may run with no screen. An entry calls this at module scope, before any render. */
export function defineBackgroundWork({ device: { backgroundWork, clock }, current, start }) {
	backgroundWork.define(createBackgroundTasks({ clock, current, startTablet: start }));
}
