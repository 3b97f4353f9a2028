import { type ReactNode, useState } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import EyeLine from "react-native-remix-icon/src/icons/EyeLine";
import EyeOffLine from "react-native-remix-icon/src/icons/EyeOffLine";
import { FormField } from "./FormField.tsx";
import { IconAction } from "./IconAction.tsx";

interface PasswordFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onSubmit: () => void;
}

export function PasswordField<Values extends FieldValues, Output>({
  control,
  name,
  onSubmit,
}: PasswordFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormField
      control={control}
      name={name}
      label={t("auth.password")}
      autoComplete="current-password"
      enterKeyHint="done"
      secureTextEntry={!isVisible}
      onSubmitEditing={onSubmit}
      accessory={
        <IconAction
          icon={isVisible ? EyeOffLine : EyeLine}
          label={isVisible ? t("auth.hidePassword") : t("auth.showPassword")}
          color="content-secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
