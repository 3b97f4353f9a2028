export { PackageUpdatesScreen as default } from "../../../../src/features/manage/index.ts";
