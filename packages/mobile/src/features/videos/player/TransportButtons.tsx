import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Forward10Line from "react-native-remix-icon/src/icons/Forward10Line";
import PauseFill from "react-native-remix-icon/src/icons/PauseFill";
import PlayFill from "react-native-remix-icon/src/icons/PlayFill";
import Replay10Line from "react-native-remix-icon/src/icons/Replay10Line";
import RestartLine from "react-native-remix-icon/src/icons/RestartLine";
import { Spinner } from "../../../components/ui/Spinner.tsx";
import { ThemedIcon } from "../../../components/ui/ThemedIcon.tsx";
import { TouchTarget } from "../../../components/ui/TouchTarget.tsx";
import { seekBy, type Transport } from "./transport.ts";

const MAIN_ICONS = { play: PlayFill, pause: PauseFill, replay: RestartLine };
const SKIPS = {
  rewind: { icon: Replay10Line, offsetSec: -10 },
  forward: { icon: Forward10Line, offsetSec: 10 },
};

function getMainAction({ shouldPlay, hasEnded }: Transport): keyof typeof MAIN_ICONS {
  if (hasEnded) return "replay";
  return shouldPlay ? "pause" : "play";
}

function SkipButton({
  transport,
  direction,
}: {
  transport: Transport;
  direction: keyof typeof SKIPS;
}): ReactNode {
  const { t } = useTranslation();
  const { icon, offsetSec } = SKIPS[direction];
  return (
    <TouchTarget
      aria-label={t(`videos.player.${direction}`)}
      className="size-13 items-center justify-center rounded-full bg-canvas/70"
      disabled={transport.durationSec === 0}
      onPress={() => seekBy(transport, offsetSec)}
    >
      <ThemedIcon icon={icon} color="content" size={28} />
    </TouchTarget>
  );
}

export function TransportButtons({ transport }: { transport: Transport }): ReactNode {
  const { t } = useTranslation();
  const action = getMainAction(transport);

  return (
    <View className="flex-row items-center gap-8">
      <SkipButton transport={transport} direction="rewind" />
      <TouchTarget
        aria-label={t(`videos.player.${action}`)}
        className="size-17 items-center justify-center rounded-full bg-accent"
        onPress={() => transport.setPlaying(action !== "pause")}
      >
        {transport.isBuffering && transport.shouldPlay ? (
          <Spinner color="on-accent" size="large" />
        ) : (
          <ThemedIcon icon={MAIN_ICONS[action]} color="on-accent" size={36} />
        )}
      </TouchTarget>
      <SkipButton transport={transport} direction="forward" />
    </View>
  );
}
