import type { ReactNode } from "react";
import { Text, type TextProps } from "react-native";
import { tv, type VariantProps } from "tailwind-variants";
import type { Tone } from "../../theme/colors.ts";

// Every variant sets its line height: without it, Latin and Chinese labels misalign.
const getTextClasses = tv({
  variants: {
    variant: {
      title: "font-sans text-[20px] leading-[28px] font-semibold",
      heading: "font-sans text-[16px] leading-[24px] font-semibold",
      body: "font-sans text-[16px] leading-[26px] font-normal",
      label: "font-sans text-[15px] leading-[22px] font-medium",
      caption: "font-sans text-[13px] leading-[18px] font-normal",
      reading: "font-mono text-[24px] leading-[30px] font-medium",
      data: "font-mono text-[13px] leading-[20px] font-normal",
    },
    tone: {
      content: "text-content",
      "content-secondary": "text-content-secondary",
      "accent-content": "text-accent-content",
      "on-accent": "text-on-accent",
      canvas: "text-canvas",
      success: "text-success",
      warning: "text-warning",
      danger: "text-danger",
      info: "text-info",
    } satisfies Record<Tone, string>,
  },
  defaultVariants: { variant: "body", tone: "content" },
});

type AppTextProps = TextProps & VariantProps<typeof getTextClasses>;

export function AppText({ variant, tone, className, ...textProps }: AppTextProps): ReactNode {
  return <Text className={getTextClasses({ variant, tone, className })} {...textProps} />;
}
