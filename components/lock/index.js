export { default as BiometricSection } from "./BiometricSection.jsx";
export { default as LockGate } from "./LockGate.jsx";
