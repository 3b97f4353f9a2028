import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import ImageLine from "react-native-remix-icon/src/icons/ImageLine";
import LockLine from "react-native-remix-icon/src/icons/LockLine";
import UserLine from "react-native-remix-icon/src/icons/UserLine";
import { useHasSavedSecret } from "../../../api/savedSecrets.ts";
import { ScrollContent } from "../../../components/layout/ScrollContent.tsx";
import { ActionButton } from "../../../components/ui/ActionButton.tsx";
import { EmptyPlaceholder } from "../../../components/ui/EmptyPlaceholder.tsx";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { useNasSession, useSignedInServer } from "../../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { useRecord } from "../../../stores/storedRecord.ts";
import { LibraryTimeline } from "../timeline/LibraryTimeline.tsx";
import { usePhotoStationState } from "./photoStationSession.ts";
import { getPhotoStationRecord, unlockPhotoStation } from "./photoStationSignIn.ts";

function openSignInScreen(): void {
  router.navigate("/photo-station");
}

function AccountButton({
  account,
  onSignOut,
}: {
  account: string;
  onSignOut: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <ActionButton
        variant="plain"
        icon={UserLine}
        label={t("photos.photoStation.title")}
        className="-ml-2"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ModalSheet title={t("photos.photoStation.title")} onClose={() => setIsSheetOpen(false)}>
          <ListGroup>
            <ListRow label={t("auth.account")} value={account} />
            <ListRow label={t("photos.photoStation.signOut")} tone="danger" onPress={onSignOut} />
          </ListGroup>
        </ModalSheet>
      )}
    </>
  );
}

function UnlockPrompt(): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();
  const session = useNasSession();
  const { mutate, isPending } = useSingleMutation({
    mutationFn: () => unlockPhotoStation(server, session),
  });

  return (
    <ScrollContent>
      <EmptyPlaceholder
        icon={LockLine}
        title={t("photos.photoStation.prompts.locked.title")}
        description={t("photos.photoStation.prompts.locked.description")}
        action={{ label: t("auth.unlock"), variant: "accent", isPending, onPress: mutate }}
      />
      <ActionButton
        variant="plain"
        label={t("photos.photoStation.usePassword")}
        onPress={openSignInScreen}
      />
    </ScrollContent>
  );
}

/** The photos of a NAS without Moments. DSM does not tell whether Photo Station is installed. */
export function PhotoStationSection(): ReactNode {
  const { t } = useTranslation();
  const state = usePhotoStationState();
  const isInstalled = useRecord(getPhotoStationRecord(useNasSession())) !== null;
  const hasSavedToken = useHasSavedSecret(useSignedInServer(), "photoStation");

  if (state?.status === "signedIn") {
    return (
      <LibraryTimeline source={state.source} emptyDescription={t("photos.empty.photoStation")}>
        <AccountButton account={state.account} onSignOut={() => void state.signOut()} />
      </LibraryTimeline>
    );
  }
  if (!state && hasSavedToken) return <UnlockPrompt />;

  const prompt = state?.status ?? (isInstalled ? "signedOut" : "notInstalled");
  return (
    <ScrollContent>
      <EmptyPlaceholder
        icon={isInstalled ? LockLine : ImageLine}
        title={t(`photos.photoStation.prompts.${prompt}.title`)}
        description={t(`photos.photoStation.prompts.${prompt}.description`)}
        action={{
          label: t("photos.photoStation.signIn"),
          variant: isInstalled ? "accent" : "outline",
          requiresConnection: true,
          onPress: openSignInScreen,
        }}
      />
    </ScrollContent>
  );
}
