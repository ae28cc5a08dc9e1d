export { default as SearchDialog } from "./SearchDialog.jsx";
