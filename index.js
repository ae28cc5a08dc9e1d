import { registerRootComponent } from "expo";
import { createApp } from "./app/App.jsx";
import { createTablet } from "./app/wiring/createTablet.js";
import { device } from "./device/index.js";

registerRootComponent(createApp(createTablet(device)));
