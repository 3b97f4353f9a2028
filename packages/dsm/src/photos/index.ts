export { convertFileToPhoto } from "./filePhoto.ts";
export type {
  Day,
  DayCount,
  MomentsLibraryId,
  Photo,
  PhotoCursor,
  PhotoLibrary,
  PhotoPage,
  VideoTarget,
} from "./library.ts";
export { createMomentsLibrary, hasMomentsLibrary } from "./moments.ts";
export { createPhotoStationLibrary, hasPhotoStationPackage } from "./photoStation.ts";
export {
  encodePhotoStationToken,
  isPhotoStationInstalled,
  logInToPhotoStation,
  logOutOfPhotoStation,
  type PhotoStationLogin,
} from "./photoStationAuth.ts";
