export { ServerFormScreen as default } from "../../src/features/servers/index.ts";
