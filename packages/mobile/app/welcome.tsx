export { WelcomeScreen as default } from "../src/features/servers/index.ts";
