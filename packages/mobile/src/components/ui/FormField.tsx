import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { type ReactNode, use, useState } from "react";
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from "react-hook-form";
import { TextInput, type TextInputProps, View } from "react-native";
import { tv } from "tailwind-variants";
import { withUniwind } from "uniwind";
import { useThemeColor } from "../../theme/colors.ts";
import { AppText } from "./AppText.tsx";
import { IsInSheetContext } from "./ModalSheet.tsx";

const SheetInput = withUniwind(BottomSheetTextInput);

const getFieldClasses = tv({
  slots: {
    root: "gap-1",
    box: "flex-row items-center rounded-control border border-field-border bg-surface",
    input: "min-h-11 min-w-0 flex-1 px-3 py-2 font-sans text-[16px] text-content",
  },
  variants: {
    isMono: { true: { input: "font-mono text-[15px]" } },
    isMultiline: { true: { input: "max-h-40 min-h-24 align-top" } },
    isFocused: { true: { box: "border-accent-graphic" } },
    isInvalid: { true: { box: "border-danger" } },
  },
});

interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  "value" | "onChangeText" | "onFocus" | "onBlur"
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  hint?: string;
  /** For addresses, links and codes. */
  isMono?: boolean;
  /** A control at the end of the box. */
  accessory?: ReactNode;
  onBlur?: () => void;
}

/** A react-hook-form text field with its label, and its error or hint below. */
export function FormField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isMono,
  accessory,
  onBlur,
  className,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur: markTouched } = field;
  const [isFocused, setIsFocused] = useState(false);
  const placeholderColor = useThemeColor("content-secondary");
  const Input = use(IsInSheetContext) ? SheetInput : TextInput;
  const errorMessage = fieldState.error?.message;
  const classes = getFieldClasses({
    isMono,
    isMultiline: inputProps.multiline,
    isFocused,
    isInvalid: fieldState.invalid,
  });

  function handleBlur(): void {
    setIsFocused(false);
    markTouched();
    onBlur?.();
  }

  return (
    <View className={classes.root({ className })}>
      <AppText variant="label">{label}</AppText>
      <View className={classes.box()}>
        <Input
          ref={ref}
          aria-label={label}
          className={classes.input()}
          value={value}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          autoCapitalize="none"
          autoCorrect={false}
          placeholderTextColor={placeholderColor}
          {...inputProps}
        />
        {accessory}
      </View>
      {errorMessage ? (
        <AppText role="alert" variant="caption" tone="danger">
          {errorMessage}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" tone="content-secondary">
            {hint}
          </AppText>
        )
      )}
    </View>
  );
}
