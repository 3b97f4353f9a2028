import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { showToast } from "../../../stores/toast.ts";
import {
  type ActiveCast,
  CastSheet,
  CastStatus,
  getCastErrorMessage,
} from "../../casting/index.ts";
import { castVideo } from "../castVideo.ts";
import { OptionBar } from "./OptionBar.tsx";
import { PlayerLayout } from "./PlayerLayout.tsx";
import { SeekBar } from "./SeekBar.tsx";
import { PlaylistSheet } from "./sheets/PlaylistSheet.tsx";
import type { Transport } from "./transport.ts";
import { TransportButtons } from "./TransportButtons.tsx";

function showCastError(error: unknown): void {
  showToast(getCastErrorMessage(error), "danger");
}

function createTransport({ castSession, progress }: ActiveCast): Transport {
  return {
    ...progress,
    shouldPlay: progress.state !== "paused",
    isBuffering: progress.state === "starting" || progress.state === "buffering",
    hasEnded: false,
    setPlaying: (shouldPlay) => void castSession.setPlaying(shouldPlay).catch(showCastError),
    seek: (positionSec) => void castSession.seek(positionSec),
  };
}

/** The Player as the remote control of a TV. */
export function CastPlayer({ cast }: { cast: ActiveCast }): ReactNode {
  const [sheetName, setSheetName] = useState<"cast" | "playlist" | null>(null);
  const { path } = cast.file;
  const transport = createTransport(cast);
  const closeSheet = (): void => setSheetName(null);
  const getPositionSec = (): number => transport.positionSec;

  const bottomBar = (
    <>
      <SeekBar transport={transport} />
      <OptionBar onOpenPlaylist={() => setSheetName("playlist")} />
    </>
  );
  return (
    <>
      <PlayerLayout path={path} bottomBar={bottomBar} onOpenCastSheet={() => setSheetName("cast")}>
        <View className="items-center gap-14 pb-10 landscape:gap-6">
          <CastStatus cast={cast} />
          <TransportButtons transport={transport} />
        </View>
      </PlayerLayout>
      {sheetName === "playlist" && <PlaylistSheet path={path} onClose={closeSheet} />}
      {sheetName === "cast" && (
        <CastSheet
          onSelect={(receiver) => castVideo(cast.session, { receiver, path, getPositionSec })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
