import "@expo/metro-runtime";
import { registerRootComponent } from "expo";
import { createApp } from "../app/App.jsx";
import { createTablet } from "../app/wiring/createTablet.js";
import { device } from "./preview/device.js";
import { followStartLink } from "./preview/startLink.js";
import { setUpDemoPrinter } from "./printer/demoPrinter.js";

const tablet = createTablet(device);

setUpDemoPrinter(tablet);
followStartLink(tablet).finally(() => registerRootComponent(createApp(tablet)));
