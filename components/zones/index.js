export { default as ZoneList } from "./ZoneList.jsx";
