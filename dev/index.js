import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "../app/App.jsx";
import { createTablet } from "../app/wiring/createTablet.js";
import { device } from "./preview/device.js";
import { followStartLink } from "./preview/startLink.js";

const tablet = createTablet(device);

followStartLink(tablet).finally(() => registerRootComponent(createApp(tablet)));
