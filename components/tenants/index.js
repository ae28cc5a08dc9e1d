export { default as OnlyLookingBanner } from "./OnlyLookingBanner.jsx";
export { default as TenantPicker } from "./TenantPicker.jsx";
