import { clearTimeout, setTimeout } from "node:timers";
import type { Listener } from "../http/listener.ts";
import { DAY_MS, HOUR_MS } from "../units.ts";

const INITIAL_UPTIME_MS = 23 * DAY_MS + 5 * HOUR_MS;
/** Lets the response to `reboot` or `shutdown` leave before its connection ends. */
const POWER_OFF_DELAY_MS = 50;

/** Whether the NAS answers on its ports, and since when it has been running. */
export class PowerController {
  readonly listeners: Listener[] = [];
  bootedAtMs = Date.now() - INITIAL_UPTIME_MS;
  private isPoweredOff = false;
  /** React Native's typings, which this workspace also loads, declare a timer as a number. */
  private timers: (NodeJS.Timeout | number)[] = [];
  private readonly clearSessions: () => void;

  constructor(clearSessions: () => void) {
    this.clearSessions = clearSessions;
  }

  /** Also powers the NAS on after a shutdown, or ends a reboot early. */
  async startListening(): Promise<void> {
    this.cancelTimers();
    if (this.isPoweredOff) this.bootedAtMs = Date.now();
    this.isPoweredOff = false;
    for (const listener of this.listeners) await listener.start();
  }

  async stopListening(): Promise<void> {
    this.cancelTimers();
    await this.stopListeners();
  }

  shutDown(): void {
    this.cancelTimers();
    this.isPoweredOff = true;
    this.clearSessions();
    this.timers.push(setTimeout(() => void this.stopListeners(), POWER_OFF_DELAY_MS));
  }

  reboot(durationMs: number): void {
    this.shutDown();
    this.timers.push(setTimeout(() => void this.startListening(), POWER_OFF_DELAY_MS + durationMs));
  }

  private async stopListeners(): Promise<void> {
    await Promise.all(this.listeners.map((listener) => listener.stop()));
  }

  private cancelTimers(): void {
    for (const timer of this.timers) clearTimeout(timer);
    this.timers = [];
  }
}
