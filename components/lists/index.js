export { default as NotLoaded } from "./NotLoaded.jsx";
export { default as OutOfDateBanner } from "./OutOfDateBanner.jsx";
