import { zodResolver } from "@hookform/resolvers/zod";
import { type Dispatch, type ReactNode, type SetStateAction, useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { ErrorStrip } from "../../../components/ui/ErrorStrip.tsx";
import { SegmentedControl } from "../../../components/ui/SegmentedControl.tsx";
import type { SingleMutation } from "../../../hooks/useSingleMutation.ts";
import type { TaskRequest } from "./addTasks.ts";
import { DestinationField } from "./DestinationField.tsx";
import { linkFormSchema } from "./linkForm.ts";
import { LinksField } from "./LinksField.tsx";
import { TorrentField } from "./TorrentField.tsx";
import type { TorrentFile } from "./torrentFile.ts";
import { useDestination } from "./useDestination.ts";

const SOURCE_TYPES = ["links", "torrent"] as const;

export interface TaskDraft {
  sourceType: (typeof SOURCE_TYPES)[number];
  links: string;
  torrent: TorrentFile | null;
}

interface AddTaskFormProps {
  draft: TaskDraft;
  setDraft: Dispatch<SetStateAction<TaskDraft>>;
  submission: SingleMutation<TaskRequest>;
  onPickDestination: () => void;
}

export function AddTaskForm({
  draft,
  setDraft,
  submission,
  onPickDestination,
}: AddTaskFormProps): ReactNode {
  const { t } = useTranslation();
  const { sourceType, torrent } = draft;
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const destination = useDestination();
  const form = useForm({
    resolver: zodResolver(linkFormSchema),
    defaultValues: { links: draft.links },
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => setDraft((previous) => ({ ...previous, links: values.links })),
      }),
    [form, setDraft],
  );

  function submitSource(source: TaskRequest["source"]): void {
    setHasSubmitted(true);
    submission.mutate({ source, destinationPath: destination.path });
  }

  function submitForm(): void {
    if (sourceType === "links") void form.handleSubmit(submitSource)();
    else if (torrent) submitSource(torrent);
  }

  return (
    <View className="gap-4 px-4 pt-1">
      <SegmentedControl
        options={SOURCE_TYPES.map((value) => ({
          value,
          label: t(`downloads.add.sourceTypes.${value}`),
        }))}
        value={sourceType}
        onChange={(value) => setDraft({ ...draft, sourceType: value })}
      />
      {sourceType === "links" ? (
        <LinksField form={form} />
      ) : (
        <TorrentField
          torrent={torrent}
          onChange={(value) => setDraft({ ...draft, torrent: value })}
        />
      )}
      <DestinationField
        destination={destination}
        disabled={submission.isPending}
        onPress={onPickDestination}
      />
      {hasSubmitted && <ErrorStrip error={submission.error} />}
      <ActionButton
        label={t("downloads.add.submit")}
        disabled={destination.isLoading || (sourceType === "torrent" && !torrent)}
        isPending={submission.isPending}
        requiresConnection
        onPress={submitForm}
      />
    </View>
  );
}
