export { default as TenantPicker } from "./TenantPicker.jsx";
