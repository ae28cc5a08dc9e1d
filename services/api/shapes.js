export * from "@passbell/domain/api/shapes.js";
