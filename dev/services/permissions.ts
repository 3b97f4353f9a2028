/** `sessionStorage.deniedPermission = "camera"`, or another name, previews a refusal. */
export function requestBrowserPermission(
  name: "camera" | "gallery" | "location",
): Promise<boolean> {
  return Promise.resolve(sessionStorage.getItem("deniedPermission") !== name);
}
