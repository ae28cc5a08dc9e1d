import { registerRootComponent } from "expo";
import { createApp } from "./app/App.jsx";
import { defineBackgroundWork } from "./app/wiring/backgroundWork.js";
import { createTablet } from "./app/wiring/createTablet.js";
import { device } from "./device/index.js";

const tablet = createTablet(device);

defineBackgroundWork(tablet);
registerRootComponent(createApp(tablet));
