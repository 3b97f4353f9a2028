export { AdminLayout as default } from "../../../src/features/shell/index.ts";
