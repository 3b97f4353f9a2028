export { PhotoStationScreen } from "./photo-station/PhotoStationScreen.tsx";
export { PhotosSection } from "./PhotosSection.tsx";
export { openResultsInPhotos } from "./results/photoResults.ts";
export { openImageViewer } from "./viewer/viewerContent.ts";
export { ViewerScreen } from "./viewer/ViewerScreen.tsx";
