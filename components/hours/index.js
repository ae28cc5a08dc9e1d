export { default as HoursSection } from "./HoursSection.jsx";
