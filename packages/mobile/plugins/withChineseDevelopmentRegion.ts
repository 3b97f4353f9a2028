import { type ConfigPlugin, withXcodeProject } from "expo/config-plugins";

const REGION = '"zh-Hans"';

/** The part of the untyped `xcode` package that this plugin uses. */
interface XcodeProject {
  getFirstProject(): { firstProject: { developmentRegion: string } };
  addKnownRegion(region: string): void;
}

/**
 * iOS shows system text (pickers, the share sheet, a widget's relative dates) in the bundle's
 * language. The project setting supplies `CFBundleDevelopmentRegion` to the app and the extension.
 */
const withChineseDevelopmentRegion: ConfigPlugin = (config) =>
  withXcodeProject(config, (modConfig) => {
    const project = modConfig.modResults as XcodeProject;
    project.getFirstProject().firstProject.developmentRegion = REGION;
    project.addKnownRegion(REGION);
    return modConfig;
  });

export default withChineseDevelopmentRegion;
