/** The sid can delete, whatever the mounts allow. This list is what prevents it. */
const ALLOWED_CALLS = new Set([
  "SYNO.API.Info query",
  "SYNO.Core.NormalUser get",
  "SYNO.DSM.Info getinfo",
  "SYNO.FileStation.Info get",
  "SYNO.FileStation.List list_share",
  "SYNO.FileStation.List getinfo",
  "SYNO.FileStation.Thumb get",
  "SYNO.FileStation.Download download",
  "SYNO.FileStation.CreateFolder create",
  "SYNO.FileStation.Rename rename",
  "SYNO.FileStation.CopyMove start",
  "SYNO.FileStation.CopyMove status",
]);

export class ForbiddenCallError extends Error {}

/** Inspects the encoded request, so that it holds for any code that is given the HTTP client. */
export function assertAllowedCall(url: string, body: unknown = ""): void {
  if (typeof body !== "string") throw new ForbiddenCallError("The body is not a URL-encoded form");
  const entries = [...new URL(url).searchParams, ...new URLSearchParams(body)];
  const parameters = new Map(entries);
  const call = `${parameters.get("api") ?? ""} ${parameters.get("method") ?? ""}`;

  if (parameters.size < entries.length) throw new ForbiddenCallError(`${call} repeats a parameter`);
  if (!ALLOWED_CALLS.has(call)) throw new ForbiddenCallError(`${call} is not on the allowlist`);
  // `true` destroys the target, and `false` reports success for a skipped file.
  if (parameters.has("overwrite")) throw new ForbiddenCallError(`${call} sets overwrite`);
  if (call === "SYNO.FileStation.CopyMove start" && parameters.get("remove_src") !== "true") {
    throw new ForbiddenCallError(`${call} lacks remove_src=true`);
  }
}
