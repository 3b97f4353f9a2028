const resolveWorklets = require("react-native-worklets/jest/resolver");

/** Gives project code uniwind's components, as its Metro plugin does, so that `className` works. */
module.exports = function resolveModule(request, options) {
  const isProjectCode = !options.basedir.includes("node_modules");
  return resolveWorklets(
    request === "react-native" && isProjectCode ? "uniwind/components" : request,
    options,
  );
};
