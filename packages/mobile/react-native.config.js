// Once linked, the Cast SDK starts at every launch, so it is linked only on request.
const isGoogleCastEnabled = process.env.GOOGLE_CAST === "1";

module.exports = {
  dependencies: isGoogleCastEnabled
    ? {}
    : { "react-native-google-cast": { platforms: { android: null, ios: null } } },
};
