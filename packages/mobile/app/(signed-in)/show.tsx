export { ShowScreen as default } from "../../src/features/videos/index.ts";
