import { create } from "zustand";
import { getErrorMessage } from "../lib/errorMessage.ts";
import type { StatusTone } from "../theme/colors.ts";

interface Toast {
  message: string;
  tone: StatusTone;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

export function showToast(message: string, tone: StatusTone = "success"): void {
  useToastStore.setState({ toast: { message, tone } });
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error), "danger");
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
