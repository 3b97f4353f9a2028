import { hasPhotoStationPackage } from "@homebay/dsm/photos";
import { useQuery } from "@tanstack/react-query";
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
import { QueryFallback } from "../../../components/ui/QueryFallback.tsx";
import { useNasSession, useSignedInServer } from "../../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../../hooks/useSingleMutation.ts";
import { useRecord } from "../../../stores/storedRecord.ts";
import { LibraryTimeline } from "../timeline/LibraryTimeline.tsx";
import { type PhotoStationEndReason, usePhotoStationState } from "./photoStationSession.ts";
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

type PromptName = "notInstalled" | "momentsMissing" | PhotoStationEndReason;

function SignInPrompt({ name }: { name: PromptName }): ReactNode {
  const { t } = useTranslation();
  const isKnownInstalled = name !== "notInstalled" && name !== "momentsMissing";
  const action = {
    label: t("photos.photoStation.signIn"),
    variant: isKnownInstalled ? "accent" : "outline",
    requiresConnection: true,
    onPress: openSignInScreen,
  } as const;

  return (
    <ScrollContent>
      <EmptyPlaceholder
        icon={isKnownInstalled ? LockLine : ImageLine}
        title={t(`photos.photoStation.prompts.${name}.title`)}
        description={t(`photos.photoStation.prompts.${name}.description`)}
        action={name === "notInstalled" ? undefined : action}
      />
    </ScrollContent>
  );
}

/** DSM tells only an administrator whether Photo Station is installed. */
function FirstUsePrompt(): ReactNode {
  const { serverId, account, client, isAdmin } = useNasSession();
  const {
    data: isInstalled,
    isLoading,
    refetch,
  } = useQuery({
    queryKey: [serverId, account, "photos", "hasPhotoStation"],
    queryFn: ({ signal }) => hasPhotoStationPackage(client, signal),
    enabled: isAdmin,
  });

  if (isLoading) return <QueryFallback error={null} onRetry={refetch} />;
  if (isInstalled === undefined) return <SignInPrompt name="momentsMissing" />;
  return <SignInPrompt name={isInstalled ? "signedOut" : "notInstalled"} />;
}

/** The photos of a NAS without Moments. */
export function PhotoStationSection(): ReactNode {
  const { t } = useTranslation();
  const state = usePhotoStationState();
  const hasConnected = useRecord(getPhotoStationRecord(useNasSession())) !== null;
  const hasSavedToken = useHasSavedSecret(useSignedInServer(), "photoStation");

  if (state?.status === "signedIn") {
    return (
      <LibraryTimeline source={state.source} emptyDescription={t("photos.empty.photoStation")}>
        <AccountButton account={state.account} onSignOut={() => void state.signOut()} />
      </LibraryTimeline>
    );
  }
  if (state) return <SignInPrompt name={state.status} />;
  if (hasSavedToken) return <UnlockPrompt />;
  return hasConnected ? <SignInPrompt name="signedOut" /> : <FirstUsePrompt />;
}
