export { default as LaterButton } from "./LaterButton.jsx";
