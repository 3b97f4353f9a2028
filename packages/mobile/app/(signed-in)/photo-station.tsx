export { PhotoStationScreen as default } from "../../src/features/photos/index.ts";
