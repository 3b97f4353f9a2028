import type { FileEntry } from "@homebay/shared";
import { range } from "es-toolkit";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { FileEntryIcon } from "../../../components/FileEntryIcon.tsx";
import { AppText } from "../../../components/ui/AppText.tsx";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import type { NasSession } from "../../../stores/sessions.ts";
import { openImageViewer } from "../../photos/index.ts";
import { type ResultHandle, useResultOpener } from "./useResultOpener.ts";

export const PREVIEW_COUNT = 4;

interface PhotoTileProps {
  result: ResultHandle;
  entry: FileEntry;
  /** Photos after this one that the strip has no room for. */
  overflowCount: number;
}

function PhotoTile({ result, entry, overflowCount }: PhotoTileProps): ReactNode {
  const { t } = useTranslation();
  const { mutate, isPending } = useResultOpener(result);

  function openViewer(session: NasSession, entries: FileEntry[]): void {
    const index = entries.findIndex(({ path }) => path === entry.path);
    openImageViewer(session, entries, Math.max(0, index));
  }

  return (
    <TouchTarget
      aria-label={t("ask.results.viewPhoto", { name: entry.name })}
      onPress={() => mutate(openViewer)}
    >
      <FileEntryIcon entry={entry} size="tile" />
      {(isPending || overflowCount > 0) && (
        <View className="absolute inset-0 items-center justify-center rounded-control bg-black/55">
          {isPending ? (
            <Spinner color="accent" />
          ) : (
            <AppText variant="heading" className="text-white" maxFontSizeMultiplier={1.3}>
              +{overflowCount}
            </AppText>
          )}
        </View>
      )}
    </TouchTarget>
  );
}

/** The first photos of a result. A tap opens the viewer on all of them. */
export function PhotoStrip({
  result,
  entries,
}: {
  result: ResultHandle;
  entries: FileEntry[];
}): ReactNode {
  return (
    <View className="flex-row gap-1">
      {range(PREVIEW_COUNT).map((index) => {
        const entry = entries[index];
        const overflowCount = index === PREVIEW_COUNT - 1 ? result.itemCount - PREVIEW_COUNT : 0;
        return (
          <View key={index} className="flex-1">
            {entry && <PhotoTile result={result} entry={entry} overflowCount={overflowCount} />}
          </View>
        );
      })}
    </View>
  );
}
