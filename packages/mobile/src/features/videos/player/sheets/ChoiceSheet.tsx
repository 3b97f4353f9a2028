import type { PropsWithChildren, ReactNode } from "react";
import { ListGroup } from "../../../../components/ui/ListGroup.tsx";
import { ListRow } from "../../../../components/ui/ListRow.tsx";
import { ModalSheet } from "../../../../components/ui/ModalSheet.tsx";
import type { LocalPlayback } from "../../playback/localPlayback.ts";

export interface PlaybackSheetProps {
  playback: LocalPlayback;
  onClose: () => void;
}

interface Choice {
  label: string;
  description?: string;
  value?: string;
  isSelected: boolean;
  onSelect: () => void;
}

interface ChoiceSheetProps extends PropsWithChildren {
  title: string;
  choices: Choice[];
  caption?: string;
  onClose: () => void;
}

/** Closes with the first choice that is pressed. The children follow the choices. */
export function ChoiceSheet({
  title,
  choices,
  caption,
  onClose,
  children,
}: ChoiceSheetProps): ReactNode {
  function selectChoice({ isSelected, onSelect }: Choice): void {
    if (!isSelected) onSelect();
    onClose();
  }

  return (
    <ModalSheet title={title} onClose={onClose}>
      <ListGroup caption={caption}>
        {choices.map((choice, index) => (
          <ListRow
            key={index}
            label={choice.label}
            description={choice.description}
            value={choice.value}
            isSelected={choice.isSelected}
            onPress={() => selectChoice(choice)}
          />
        ))}
        {children}
      </ListGroup>
    </ModalSheet>
  );
}
