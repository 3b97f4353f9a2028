import { type ReactNode, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import AddLine from "react-native-remix-icon/src/icons/AddLine";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { useNasSession } from "../../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { showErrorToast, showToast } from "../../../stores/toast.ts";
import { AddTaskForm, type TaskDraft } from "./AddTaskForm.tsx";
import { addTasks, type TaskRequest } from "./addTasks.ts";
import { DestinationPicker } from "./DestinationPicker.tsx";
import { deleteStagedTorrent } from "./torrentFile.ts";

const EMPTY_DRAFT: TaskDraft = { sourceType: "links", links: "", torrent: null };

export function AddTaskButton(): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const [openSheet, setOpenSheet] = useState<"form" | "destination" | null>(null);
  // Outlives the form's sheet, so that leaving it loses no input.
  const [draft, setDraft] = useState(EMPTY_DRAFT);
  const submission = useSingleMutation({
    mutationFn: (request: TaskRequest) => addTasks(session, request),
    onSuccess: (_, { source }) => {
      const hasLinks = "links" in source;
      showToast(t("downloads.add.added", { taskCount: hasLinks ? source.links.length : 1 }));
      setDraft(hasLinks ? { ...draft, links: "" } : { ...draft, torrent: null });
      setOpenSheet(null);
    },
    meta: { showsOwnError: true },
  });

  const hasTorrent = draft.torrent !== null;
  useEffect(() => {
    if (!hasTorrent) return;
    return () => void deleteStagedTorrent().catch(showErrorToast);
  }, [hasTorrent]);

  function closeSheet(): void {
    // The sheet is where a failure of the pending request appears.
    if (!submission.isPending) setOpenSheet(null);
  }

  return (
    <>
      <ActionButton
        icon={AddLine}
        label={t("downloads.add.open")}
        className="min-h-11 gap-1 pl-3"
        requiresConnection
        onPress={() => setOpenSheet("form")}
      />
      {openSheet === "destination" && <DestinationPicker onClose={() => setOpenSheet("form")} />}
      {openSheet === "form" && (
        <ModalSheet
          title={t("downloads.add.title")}
          isDismissible={!submission.isPending}
          onClose={closeSheet}
        >
          <AddTaskForm
            draft={draft}
            setDraft={setDraft}
            submission={submission}
            onPickDestination={() => setOpenSheet("destination")}
          />
        </ModalSheet>
      )}
    </>
  );
}
