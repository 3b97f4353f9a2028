import type { PowerAction } from "@homebay/dsm/manage";
import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { POWER_ICONS, PowerSheet } from "./PowerSheet.tsx";

const POWER_ACTIONS: PowerAction[] = ["reboot", "shutdown"];

export function PowerGroup(): ReactNode {
  const { t } = useTranslation();
  const [selectedAction, setSelectedAction] = useState<PowerAction | null>(null);

  return (
    <ListGroup title={t("manage.groups.power")}>
      {POWER_ACTIONS.map((action) => (
        <ListRow
          key={action}
          icon={POWER_ICONS[action]}
          label={t(`manage.power.${action}.action`)}
          tone="danger"
          requiresConnection
          onPress={() => setSelectedAction(action)}
        />
      ))}
      {selectedAction && (
        <PowerSheet action={selectedAction} onClose={() => setSelectedAction(null)} />
      )}
    </ListGroup>
  );
}
