import type { messages } from "./locales/zh-CN/index.ts";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof messages };
  }
}
