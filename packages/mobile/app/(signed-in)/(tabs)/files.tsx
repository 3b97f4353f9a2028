export { FilesScreen as default } from "../../../src/features/files/index.ts";
