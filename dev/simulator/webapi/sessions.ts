import { randomBytes } from "node:crypto";
import type { SimulatorAccount } from "../accounts.ts";
import { getCookie, type SimulatorRequest } from "../http/request.ts";

/** Whether a sid is bound to the address of its login, and where that address is read. */
export type IpBinding = "off" | "trustForwardedFor" | "ignoreForwardedFor";

interface Session {
  sid: string;
  account: SimulatorAccount;
  clientAddress: string;
}

export class SessionStore {
  private readonly sessions = new Map<string, Session>();
  private readonly ipBinding: IpBinding;

  constructor(ipBinding: IpBinding) {
    this.ipBinding = ipBinding;
  }

  createSession(account: SimulatorAccount, clientAddress: string): string {
    const sid = randomBytes(20).toString("base64url");
    this.sessions.set(sid, { sid, account, clientAddress });
    return sid;
  }

  findSession(request: SimulatorRequest): Session | undefined {
    return (
      this.sessions.get(request.parameters._sid ?? "") ??
      this.sessions.get(getCookie(request, "id") ?? "")
    );
  }

  deleteSession(request: SimulatorRequest): void {
    const session = this.findSession(request);
    if (session) this.sessions.delete(session.sid);
  }

  clear(): void {
    this.sessions.clear();
  }

  getClientAddress({ headers, remoteAddress }: SimulatorRequest): string {
    const forwardedFor = headers["x-forwarded-for"];
    const isTrusted = this.ipBinding === "trustForwardedFor" && typeof forwardedFor === "string";
    return isTrusted ? forwardedFor.replace(/^.*,/, "").trim() : remoteAddress;
  }

  isAddressAllowed(session: Session, request: SimulatorRequest): boolean {
    return this.ipBinding === "off" || session.clientAddress === this.getClientAddress(request);
  }
}
