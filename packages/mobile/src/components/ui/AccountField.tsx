import type { ReactNode } from "react";
import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormField } from "./FormField.tsx";

interface AccountFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  onChange?: () => void;
  onSubmit: () => void;
}

export function AccountField<Values extends FieldValues, Output>({
  onSubmit,
  ...fieldProps
}: AccountFieldProps<Values, Output>): ReactNode {
  const { t } = useTranslation();

  return (
    <FormField
      {...fieldProps}
      label={t("auth.account")}
      autoComplete="username"
      enterKeyHint="next"
      submitBehavior="submit"
      onSubmitEditing={onSubmit}
    />
  );
}
