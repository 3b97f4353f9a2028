export { SystemLogScreen as default } from "../../../../src/features/manage/index.ts";
