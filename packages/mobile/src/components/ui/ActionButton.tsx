import type { ReactNode } from "react";
import { tv, type VariantProps } from "tailwind-variants";
import { AppText } from "./AppText.tsx";
import { Spinner } from "./Spinner.tsx";
import { type IconComponent, ThemedIcon } from "./ThemedIcon.tsx";
import { type ControlProps, TouchTarget } from "./TouchTarget.tsx";

const getButtonClasses = tv({
  base: "min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2",
  variants: {
    variant: {
      accent: "bg-accent",
      outline: "border border-field-border",
      plain: "min-h-11 min-w-11 gap-1 px-2",
      danger: "bg-danger",
    },
  },
});

const LABEL_TONES = {
  accent: "on-accent",
  outline: "content",
  plain: "accent-content",
  danger: "canvas",
} as const;

export interface ActionButtonProps extends ControlProps, VariantProps<typeof getButtonClasses> {
  label: string;
  icon?: IconComponent;
  /** Shows a spinner and ignores presses. */
  isPending?: boolean;
  className?: string;
}

export function ActionButton({
  label,
  icon,
  variant = "accent",
  isPending = false,
  disabled = false,
  className,
  ...controlProps
}: ActionButtonProps): ReactNode {
  const tone = LABEL_TONES[variant];

  return (
    <TouchTarget
      aria-label={label}
      aria-busy={isPending}
      className={getButtonClasses({ variant, className })}
      disabled={disabled || isPending}
      {...controlProps}
    >
      {isPending ? <Spinner color={tone} /> : icon && <ThemedIcon icon={icon} color={tone} />}
      <AppText variant="label" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </TouchTarget>
  );
}
