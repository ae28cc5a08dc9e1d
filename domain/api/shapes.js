// What replies hold. The tablet checks replies and its cached copies against these, and lets
// unknown fields pass. A field that an earlier release's cached copy lacks must be optional.
export * from "./shapes/changes.js";
export * from "./shapes/dishes.js";
export * from "./shapes/drafts.js";
export * from "./shapes/orders.js";
export * from "./shapes/parts.js";
export * from "./shapes/reservations.js";
export * from "./shapes/sales.js";
export * from "./shapes/settings.js";
export * from "./shapes/tenants.js";
