export { ShowScreen } from "./library/ShowScreen.tsx";
export { VideosSection } from "./library/VideosSection.tsx";
export { openPlayer } from "./openPlayer.ts";
export { PlayerScreen } from "./player/PlayerScreen.tsx";
