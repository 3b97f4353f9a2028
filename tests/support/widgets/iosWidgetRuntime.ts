import { createContext, runInContext } from "node:vm";

/** The replacements with which expo-widgets bundles @expo/ui for the extension. */
const STUB_NAMES = {
  expo: "expo-stub",
  "expo-modules-core": "expo-modules-core-stub",
  react: "react-stub",
  "react/jsx-runtime": "jsx-runtime-stub",
  "react/jsx-dev-runtime": "jsx-runtime-stub",
};
const EMPTY_MODULES = [
  "react-native-reanimated",
  "react-native-worklets",
  "react-native/Libraries/Components/TextInput/TextInputState",
];

function requireStub(name) {
  return jest.requireActual(`expo-widgets/bundle/${name}.ts`);
}

/** The extension's globals. `tests/native/iosWidget.test.ts` uses the Metro build instead. */
function createRuntime() {
  const globals = { ...requireStub("jsx-runtime-stub") };
  jest.isolateModules(() => {
    Object.entries(STUB_NAMES).forEach(([name, stub]) =>
      jest.doMock(name, () => requireStub(stub)),
    );
    EMPTY_MODULES.forEach((name) => jest.doMock(name, () => ({})));
    Object.assign(
      globals,
      jest.requireActual("@expo/ui/swift-ui"),
      jest.requireActual("@expo/ui/swift-ui/modifiers"),
    );
    [...Object.keys(STUB_NAMES), ...EMPTY_MODULES].forEach((name) => jest.dontMock(name));
  });
  return createContext(globals);
}

const runtime = createRuntime();

/** Evaluates a layout's source text as the widget extension does, in a context of its own. */
export function evaluateLayout(layoutSource: string, props: object, environment: object) {
  const renderLayout = runInContext(`(${layoutSource})`, runtime);
  return JSON.parse(JSON.stringify(renderLayout(props, environment)));
}
