import type { ReactNode } from "react";
import CheckboxBlankLine from "react-native-remix-icon/src/icons/CheckboxBlankLine";
import CheckboxFill from "react-native-remix-icon/src/icons/CheckboxFill";
import { ThemedIcon } from "./ThemedIcon.tsx";

/** The box of a row that has the checkbox role. */
export function CheckMark({ isChecked }: { isChecked: boolean }): ReactNode {
  if (isChecked) return <ThemedIcon icon={CheckboxFill} color="accent-graphic" size={22} />;
  return <ThemedIcon icon={CheckboxBlankLine} color="field-border" size={22} />;
}
