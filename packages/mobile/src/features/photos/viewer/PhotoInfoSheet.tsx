import type { Photo } from "@homebay/dsm/photos";
import { formatBytes } from "@homebay/shared";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ListGroup } from "../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../components/ui/ModalSheet.tsx";
import { formatPlaybackTime } from "../../../lib/formatPlaybackTime.ts";
import { formatDay, formatWeekday } from "../photoFormat.ts";

interface PhotoInfoSheetProps {
  photo: Photo;
  onClose: () => void;
}

export function PhotoInfoSheet({ photo, onClose }: PhotoInfoSheetProps): ReactNode {
  const { t } = useTranslation();
  const { name, day, time, sizeBytes, resolution, durationSec, directoryPath } = photo;
  const details = [
    {
      label: t(directoryPath ? "photos.info.modifiedAt" : "photos.info.takenAt"),
      value: day && [formatDay(day), formatWeekday(day), time].join(" "),
    },
    { label: t("photos.info.size"), value: sizeBytes === null ? null : formatBytes(sizeBytes) },
    {
      label: t("photos.info.resolution"),
      value: resolution && `${resolution.width} × ${resolution.height}`,
    },
    {
      label: t("photos.info.duration"),
      value: durationSec === null ? null : formatPlaybackTime(durationSec),
    },
    { label: t("photos.info.directory"), value: directoryPath },
  ];

  return (
    <ModalSheet title={name} onClose={onClose}>
      <ListGroup>
        {details.map(({ label, value }) =>
          value ? <ListRow key={label} label={label} value={value} /> : null,
        )}
      </ListGroup>
    </ModalSheet>
  );
}
