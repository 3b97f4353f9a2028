export { PlayerScreen as default } from "../../src/features/videos/index.ts";
