import { VideoAirPlayButton } from "expo-video";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";
import AddLine from "react-native-remix-icon/src/icons/AddLine";
import AirplayLine from "react-native-remix-icon/src/icons/AirplayLine";
import RefreshLine from "react-native-remix-icon/src/icons/RefreshLine";
import Tv2Line from "react-native-remix-icon/src/icons/Tv2Line";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { MessageStrip } from "../../components/ui/MessageStrip.tsx";
import { ModalSheet } from "../../components/ui/ModalSheet.tsx";
import { Spinner } from "../../components/ui/Spinner.tsx";
import { useNasSession } from "../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import { useThemeColor } from "../../theme/colors.ts";
import { useActiveCast } from "./activeCast.ts";
import { getCastErrorMessage, isWifiUnavailable } from "./castErrorMessage.ts";
import { GoogleCastDiscovery } from "./google-cast/GoogleCastDiscovery.tsx";
import type { Receiver } from "./receiver.ts";
import { TvAddressForm } from "./TvAddressForm.tsx";
import { useReceivers } from "./useReceivers.ts";

const AIRPLAY_BUTTON_STYLE = { width: 44, height: 44 };

interface CastSheetProps {
  /** Starts the cast. The sheet closes when it resolves, and shows why when it rejects. */
  onSelect: (receiver: Receiver) => Promise<void>;
  onClose: () => void;
}

/** iOS lists AirPlay receivers only in its own picker, which only its own button opens. */
function AirPlayRow({ onPicked }: { onPicked: () => void }): ReactNode {
  const { t } = useTranslation();
  const color = useThemeColor("accent-graphic");
  return (
    <ListRow
      icon={AirplayLine}
      label={t("casting.airPlay")}
      description={t("casting.airPlayHint")}
      trailing={
        <VideoAirPlayButton
          tint={color}
          activeTint={color}
          style={AIRPLAY_BUTTON_STYLE}
          onEndPresentingRoutes={onPicked}
        />
      }
    />
  );
}

function NoReceiversRow({ multicastError }: { multicastError: Error | null }): ReactNode {
  const { t } = useTranslation();
  const hint = t(multicastError ? "casting.multicastUnavailable" : "casting.noReceiversHint");
  return (
    <ListRow
      icon={Tv2Line}
      label={t("casting.noReceivers")}
      description={isWifiUnavailable(multicastError) ? getCastErrorMessage(multicastError) : hint}
    />
  );
}

function ReceiverList({ onSelect, onClose }: CastSheetProps): ReactNode {
  const { t } = useTranslation();
  const session = useNasSession();
  const activeReceiverId = useActiveCast(session)?.receiver.id;
  const { receivers, isSearching, multicastError, searchAgain } = useReceivers(session);
  const [isAddingAddress, setIsAddingAddress] = useState(false);
  const [selectedId, setSelectedId] = useState<string>();
  const connection = useSingleMutation({
    mutationFn: onSelect,
    onMutate: (receiver) => setSelectedId(receiver.id),
    onSuccess: onClose,
    meta: { showsOwnError: true },
  });

  if (isAddingAddress) return <TvAddressForm onDone={() => setIsAddingAddress(false)} />;
  return (
    <ListGroup caption={t("casting.privacyNote")}>
      {connection.error && (
        <View className="px-4 pt-3">
          <MessageStrip tone="danger" message={getCastErrorMessage(connection.error)} />
        </View>
      )}
      {receivers.map((receiver) => (
        <ListRow
          key={receiver.id}
          icon={Tv2Line}
          label={receiver.name}
          description={`${t(`casting.protocols.${receiver.protocol}`)} · ${receiver.address}`}
          trailing={connection.isPending && receiver.id === selectedId && <Spinner />}
          isSelected={receiver.id === activeReceiverId}
          requiresConnection
          onPress={receiver.id === activeReceiverId ? onClose : () => connection.mutate(receiver)}
        />
      ))}
      {receivers.length === 0 && !isSearching && <NoReceiversRow multicastError={multicastError} />}
      {Platform.OS === "ios" && !activeReceiverId && <AirPlayRow onPicked={onClose} />}
      {isSearching ? (
        <ListRow leading={<Spinner />} label={t("casting.searching")} />
      ) : (
        <ListRow
          icon={RefreshLine}
          tone="accent-content"
          label={t("casting.searchAgain")}
          onPress={searchAgain}
        />
      )}
      <ListRow
        icon={AddLine}
        tone="accent-content"
        label={t("casting.addByAddress")}
        onPress={() => setIsAddingAddress(true)}
      />
    </ListGroup>
  );
}

export function CastSheet(props: CastSheetProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ModalSheet title={t("casting.title")} onClose={props.onClose}>
      <GoogleCastDiscovery />
      <ReceiverList {...props} />
    </ModalSheet>
  );
}
