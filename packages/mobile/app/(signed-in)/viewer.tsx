export { ViewerScreen as default } from "../../src/features/photos/index.ts";
