import { createNativeProject, createPrebuiltProject } from "./prebuild/nativeProject.ts";

describe.each([
  { variant: undefined, name: "家仓", applicationId: "app.homebay.mobile" },
  { variant: "preview", name: "家仓预览版", applicationId: "app.homebay.mobile.preview" },
  { variant: "development", name: "家仓开发版", applicationId: "app.homebay.mobile.dev" },
])("APP_VARIANT=$variant", ({ variant, name, applicationId }) => {
  const project = createPrebuiltProject({ APP_VARIANT: variant });

  test(`is named ${name} on both platforms`, () => {
    expect(project.readText("android/app/src/main/res/values/strings.xml")).toContain(
      `"app_name">${name}<`,
    );
    expect(project.readPlist("ios/app/Info.plist").CFBundleDisplayName).toBe(name);
  });

  test(`is identified as ${applicationId} on both platforms`, () => {
    expect(project.readText("android/app/build.gradle")).toContain(
      `applicationId '${applicationId}'`,
    );
    expect(project.readText("ios/app.xcodeproj/project.pbxproj")).toContain(
      `PRODUCT_BUNDLE_IDENTIFIER = "${applicationId}";`,
    );
  });

  test("has its own iOS app group", () => {
    const entitlements = project.readPlist("ios/app/app.entitlements");

    expect(entitlements["com.apple.security.application-groups"]).toEqual([
      `group.${applicationId}`,
    ]);
  });
});

describe("an unknown APP_VARIANT", () => {
  const project = createNativeProject({ APP_VARIANT: "staging" });

  test("fails with the valid names", () => {
    expect(() => project.readPublicConfig()).toThrow(
      'APP_VARIANT must be one of development, preview, production; received "staging".',
    );
  });
});

describe("IOS_MULTICAST=1", () => {
  const project = createPrebuiltProject({ IOS_MULTICAST: "1" });

  test("adds the multicast entitlement", () => {
    const entitlements = project.readPlist("ios/app/app.entitlements");

    expect(entitlements["com.apple.developer.networking.multicast"]).toBe(true);
  });
});
