export { saveSession } from "./signIn.ts";
export { SignInScreen } from "./SignInScreen.tsx";
export { UnlockSection } from "./UnlockSection.tsx";
