import type { ReactNode } from "react";
import type { ColorToken } from "../../theme/colors.ts";
import { type IconComponent, ThemedIcon } from "./ThemedIcon.tsx";
import { type ControlProps, TouchTarget } from "./TouchTarget.tsx";

interface IconActionProps extends ControlProps {
  icon: IconComponent;
  /** Read by screen readers. */
  label: string;
  color?: ColorToken;
}

export function IconAction({
  icon,
  label,
  color = "content",
  ...controlProps
}: IconActionProps): ReactNode {
  return (
    <TouchTarget
      aria-label={label}
      className="size-11 items-center justify-center"
      {...controlProps}
    >
      <ThemedIcon icon={icon} color={color} />
    </TouchTarget>
  );
}
