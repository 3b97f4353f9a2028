import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { messages } from "./zh-CN/index.ts";

/** For code outside components; components call `useTranslation`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: "zh-CN",
  resources: { "zh-CN": { translation: messages } },
  interpolation: { escapeValue: false },
});
