import { z } from "zod";
import { i18n } from "../../locales/i18n.ts";

/** Six digits from an authenticator, or eight from DSM's emergency email. */
const OTP_CODE_PATTERN = /^(\d{6}|\d{8})$/;

/** The password is sent exactly as typed. A code may have spaces or full-width digits. */
export const signInFormSchema = z
  .object({
    account: z.string().trim().min(1, i18n.t("auth.accountRequired")),
    password: z.string().min(1, i18n.t("auth.passwordRequired")),
    isOtpRequired: z.boolean(),
    otpCode: z.string().transform((text) => text.normalize("NFKC").replace(/\s/g, "")),
    isBiometricUnlockEnabled: z.boolean(),
  })
  .refine(({ isOtpRequired, otpCode }) => !isOtpRequired || OTP_CODE_PATTERN.test(otpCode), {
    path: ["otpCode"],
    error: i18n.t("auth.otpCodeInvalid"),
  })
  .transform(({ isOtpRequired, otpCode, ...input }) => ({
    ...input,
    otpCode: isOtpRequired ? otpCode : undefined,
  }));
