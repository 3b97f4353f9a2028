export { AskScreen as default } from "../../src/features/ask/index.ts";
