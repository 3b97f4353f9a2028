import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import DeleteBinLine from "react-native-remix-icon/src/icons/DeleteBinLine";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { IconAction } from "../../components/ui/IconAction.tsx";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";
import type { StoredServer } from "../../stores/servers.ts";
import { removeServer } from "./serverActions.ts";

interface RemoveServerButtonProps {
  server: StoredServer;
  onRemoved: () => void;
}

export function RemoveServerButton({ server, onRemoved }: RemoveServerButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const removal = useSingleMutation({ mutationFn: removeServer, onSuccess: onRemoved });

  return (
    <>
      <IconAction
        icon={DeleteBinLine}
        label={t("servers.removal.action")}
        color="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={DeleteBinLine}
          tone="danger"
          title={t("servers.removal.title", { label: server.label })}
          description={t("servers.removal.description")}
          action={{
            label: t("servers.removal.confirm"),
            variant: "danger",
            isPending: removal.isPending,
            onPress: () => removal.mutate(server),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
