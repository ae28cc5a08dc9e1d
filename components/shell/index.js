export { default as TopBar } from "./TopBar.jsx";
