export { FileDetailsScreen } from "./details/FileDetailsScreen.tsx";
export { FilesScreen } from "./FilesScreen.tsx";
export { openDirectoryInFiles, openResultsInFiles } from "./filesStore.ts";
