export { AskScreen } from "./AskScreen.tsx";
