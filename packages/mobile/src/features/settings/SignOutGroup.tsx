import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import LogoutBoxRLine from "react-native-remix-icon/src/icons/LogoutBoxRLine";
import { signOut } from "../../api/signOut.ts";
import { ConfirmationSheet } from "../../components/ui/ConfirmationSheet.tsx";
import { ListGroup } from "../../components/ui/ListGroup.tsx";
import { ListRow } from "../../components/ui/ListRow.tsx";
import { useSignedInServer } from "../../hooks/useNasSession.ts";
import { useSingleMutation } from "../../hooks/useSingleMutation.ts";

export function SignOutGroup(): ReactNode {
  const { t } = useTranslation();
  const server = useSignedInServer();
  const [isConfirming, setIsConfirming] = useState(false);
  const { mutate, isPending } = useSingleMutation({ mutationFn: signOut });

  return (
    <ListGroup>
      <ListRow
        label={t("auth.signOut")}
        value={server.account}
        tone="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmationSheet
          icon={LogoutBoxRLine}
          tone="danger"
          title={t("settings.signOut.title", { label: server.label })}
          description={t("settings.signOut.description")}
          action={{
            label: t("settings.signOut.confirm"),
            variant: "danger",
            isPending,
            onPress: () => mutate(server),
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ListGroup>
  );
}
