export { FileDetailsScreen as default } from "../../src/features/files/index.ts";
