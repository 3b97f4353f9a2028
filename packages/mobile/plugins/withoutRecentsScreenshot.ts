import { AndroidConfig, type ConfigPlugin, withMainActivity } from "expo/config-plugins";

const STATEMENT = "if (android.os.Build.VERSION.SDK_INT >= 33) setRecentsScreenshotEnabled(false)";

/**
 * Android shows a task's last screenshot while the app resumes, before the lock screen can draw.
 * React Native draws nothing once the activity pauses, so a cover in JavaScript comes too late.
 */
const withoutRecentsScreenshot: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const { modResults: activity } = modConfig;
    if (!activity.contents.includes(STATEMENT)) {
      activity.contents = AndroidConfig.CodeMod.appendContentsInsideDeclarationBlock(
        activity.contents,
        "override fun onCreate",
        `  ${STATEMENT}\n  `,
      );
    }
    return modConfig;
  });

export default withoutRecentsScreenshot;
