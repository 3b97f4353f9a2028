import type { PackageId } from "./packages.ts";

export interface SimulatorAccount {
  name: string;
  password: string;
  /** Turns on two-step verification; the code never changes. */
  otpCode?: string;
  isAdmin: boolean;
  /** Packages whose application privilege the account lacks. Their APIs answer 160. */
  deniedPackages?: PackageId[];
}

export const ADMIN_ACCOUNT: SimulatorAccount = {
  name: "admin",
  password: "admin-demo",
  isAdmin: true,
};

/** Its name and password break a client that does not percent-encode exactly once. */
export const MEMBER_ACCOUNT: SimulatorAccount = {
  name: "小林",
  password: "tea+7&rice#=%41",
  isAdmin: false,
};

export const OTP_ACCOUNT: SimulatorAccount & { otpCode: string } = {
  name: "otp",
  password: "otp-demo",
  otpCode: "004217",
  isAdmin: false,
};

export const DEFAULT_ACCOUNTS: SimulatorAccount[] = [ADMIN_ACCOUNT, MEMBER_ACCOUNT, OTP_ACCOUNT];

/** DSM ignores case in account names. */
export function findAccount(
  accounts: SimulatorAccount[],
  name: string,
): SimulatorAccount | undefined {
  return accounts.find((account) => account.name.toLowerCase() === name.toLowerCase());
}
