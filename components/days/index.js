export { default as DayButton } from "./DayButton.jsx";
export { default as DayStepper } from "./DayStepper.jsx";
