import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { TextInput, View } from "react-native";
import CloseCircleFill from "react-native-remix-icon/src/icons/CloseCircleFill";
import SearchLine from "react-native-remix-icon/src/icons/SearchLine";
import { tv } from "tailwind-variants";
import { IconAction } from "../../../components/ui/IconAction.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { useThemeColor } from "../../../theme/colors.ts";

const DEBOUNCE_MS = 600;
const MAX_TEXT_LENGTH = 255;

const getBoxClasses = tv({
  base: "flex-1 flex-row items-center rounded-control bg-inset pl-3",
  variants: { disabled: { true: "opacity-50" } },
});

interface SearchFieldProps {
  label: string;
  /** The text of the current search. */
  searchText: string;
  disabled: boolean;
  /** Receives trimmed text after a pause in typing or the search key; "" ends the search. */
  onSearch: (text: string) => void;
}

export function SearchField({
  label,
  searchText,
  disabled,
  onSearch,
}: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const placeholderColor = useThemeColor("content-secondary");
  const [typedText, setTypedText] = useState(searchText);
  const [previousSearchText, setPreviousSearchText] = useState(searchText);
  const trimmedText = typedText.trim();

  // The back button and the breadcrumb also end a search.
  if (searchText !== previousSearchText) {
    setPreviousSearchText(searchText);
    if (searchText === "") setTypedText("");
  }

  const searchAfterPause = useEffectEvent(onSearch);
  useEffect(() => {
    if (disabled || trimmedText === searchText) return;
    const timer = setTimeout(() => searchAfterPause(trimmedText), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [disabled, trimmedText, searchText]);

  function clearText(): void {
    setTypedText("");
    onSearch("");
  }

  return (
    <View className={getBoxClasses({ disabled })}>
      <ThemedIcon icon={SearchLine} size={16} />
      <TextInput
        role="searchbox"
        aria-label={label}
        className="min-h-11 min-w-0 flex-1 px-2 py-2 font-sans text-[15px] text-content"
        value={typedText}
        placeholder={label}
        placeholderTextColor={placeholderColor}
        readOnly={disabled}
        maxLength={MAX_TEXT_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        onChangeText={setTypedText}
        onSubmitEditing={() => onSearch(trimmedText)}
      />
      {typedText !== "" && !disabled && (
        <IconAction
          icon={CloseCircleFill}
          label={t("files.search.clear")}
          color="content-secondary"
          onPress={clearText}
        />
      )}
    </View>
  );
}
