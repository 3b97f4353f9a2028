import type { FileEntry } from "@homebay/shared";
import { memo, type ReactNode } from "react";
import { View } from "react-native";
import ArrowRightSLine from "react-native-remix-icon/src/icons/ArrowRightSLine";
import { formatEntryName } from "../lib/entryName.ts";
import { TINT_CLASSES } from "../theme/colors.ts";
import { FileEntryIcon } from "./FileEntryIcon.tsx";
import { AppText } from "./ui/AppText.tsx";
import { CheckMark } from "./ui/CheckMark.tsx";
import { ThemedIcon } from "./ui/ThemedIcon.tsx";
import { TouchTarget } from "./ui/TouchTarget.tsx";

interface FileEntryRowProps {
  entry: FileEntry;
  /** The line below the name. */
  description?: string;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  disabled?: boolean;
  onPress: (entry: FileEntry) => void;
  onLongPress?: (entry: FileEntry) => void;
}

export const FileEntryRow = memo(function FileEntryRow({
  entry,
  description,
  isChecked,
  disabled,
  onPress,
  onLongPress,
}: FileEntryRowProps): ReactNode {
  const isCheckbox = isChecked !== undefined;
  const name = formatEntryName(entry.path);

  return (
    <TouchTarget
      role={isCheckbox ? "checkbox" : "button"}
      aria-checked={isChecked}
      aria-label={name}
      accessibilityHint={description}
      feedback="highlight"
      haptic={isCheckbox ? "selection" : "light"}
      className={isChecked ? TINT_CLASSES["accent-content"] : undefined}
      disabled={disabled}
      onPress={() => onPress(entry)}
      onLongPress={onLongPress && (() => onLongPress(entry))}
    >
      <View className="mx-4 min-h-15 flex-row items-center gap-3 border-b border-divider py-2">
        <FileEntryIcon entry={entry} />
        <View className="flex-1">
          <AppText variant="label" numberOfLines={2}>
            {name}
          </AppText>
          {description !== undefined && (
            <AppText
              variant="caption"
              tone="content-secondary"
              numberOfLines={1}
              ellipsizeMode="middle"
            >
              {description}
            </AppText>
          )}
        </View>
        {isCheckbox && <CheckMark isChecked={isChecked} />}
        {!isCheckbox && entry.isDir && <ThemedIcon icon={ArrowRightSLine} />}
      </View>
    </TouchTarget>
  );
});
