import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactNode } from "react";
import { useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { invalidateFileQueries } from "../api/fileQueries.ts";
import { useNasSession } from "../hooks/useNasSession.ts";
import { useSingleMutation } from "../hooks/useSingleMutation.ts";
import { getWriteErrorMessage } from "../lib/errorMessage.ts";
import { fileNameFormSchema } from "../lib/fileNameForm.ts";
import { ActionButton } from "./ui/ActionButton.tsx";
import { FormField } from "./ui/FormField.tsx";
import { ModalSheet } from "./ui/ModalSheet.tsx";

interface FileNameSheetProps {
  title: string;
  submitLabel: string;
  initialName?: string;
  getHint?: (name: string) => string | undefined;
  /** Makes the change on the NAS. Its error is shown below the field. */
  saveName: (name: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for the name of a file or directory. */
export function FileNameSheet({
  title,
  submitLabel,
  initialName = "",
  getHint,
  saveName,
  onClose,
}: FileNameSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(fileNameFormSchema),
    defaultValues: { name: initialName },
  });
  const typedName = useWatch({ control, name: "name" });
  const { mutate, isPending } = useSingleMutation({
    mutationFn: saveName,
    onSuccess: onClose,
    onError: (error) => setError("name", { message: getWriteErrorMessage(error) }),
    // A request that timed out may have been executed.
    onSettled: () => void invalidateFileQueries(session),
    meta: { showsOwnError: true },
  });
  const submitForm = (): void => void handleSubmit(({ name }) => mutate(name))();

  return (
    <ModalSheet title={title} isDismissible={typedName === initialName} onClose={onClose}>
      <View className="gap-4 px-4 pt-1">
        <FormField
          control={control}
          name="name"
          label={t("files.name.label")}
          hint={getHint?.(typedName)}
          autoFocus
          enterKeyHint="done"
          submitBehavior="submit"
          onSubmitEditing={submitForm}
        />
        <ActionButton
          label={submitLabel}
          isPending={isPending}
          requiresConnection
          onPress={submitForm}
        />
      </View>
    </ModalSheet>
  );
}
