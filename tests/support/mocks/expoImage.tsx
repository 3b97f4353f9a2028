import { View } from "react-native";

/** Loads nothing. Tests read its `source` and fire its `load` and `error` events. */
export function Image(props) {
  return <View testID="expo-image" {...props} />;
}

Image.clearMemoryCache = jest.fn(async () => true);
Image.clearDiskCache = jest.fn(async () => true);
