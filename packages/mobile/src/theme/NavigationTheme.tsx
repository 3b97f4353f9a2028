import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import type { PropsWithChildren, ReactNode } from "react";
import { useUniwind } from "uniwind";
import { useThemeColor } from "./colors.ts";

/** Gives the navigators and the status bar the colors of the current theme. */
export function NavigationTheme({ children }: PropsWithChildren): ReactNode {
  const isDark = useUniwind().theme === "dark";
  const background = useThemeColor("canvas");
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}>
      <StatusBar style={isDark ? "light" : "dark"} />
      {children}
    </ThemeProvider>
  );
}
