export { MediaScreen } from "./MediaScreen.tsx";
