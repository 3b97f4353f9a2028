export { EntryRedirect as default } from "../src/features/shell/index.ts";
