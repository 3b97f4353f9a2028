import "@expo/metro-runtime";
import { AppRoot } from "@homebay/mobile/src/AppRoot.tsx";
import { registerRootComponent } from "expo";
import { prepareBrowser } from "./prepareBrowser.ts";
import { browserServices } from "./services/index.ts";

prepareBrowser();
registerRootComponent(() => <AppRoot services={browserServices} />);
