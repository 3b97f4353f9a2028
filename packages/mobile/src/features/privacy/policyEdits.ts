import { joinPath } from "@homebay/shared";
import { type DirectorySharePolicy, findNearestPolicy } from "@homebay/shared/companion";
import { uniqBy } from "es-toolkit";

/** The policy's flags with the content kind that each controls, in the order of the table. */
export const POLICY_FLAGS = [
  { flag: "images", kind: "image" },
  { flag: "documents", kind: "document" },
  { flag: "videos", kind: "video" },
] as const;

export type PolicyEdit = { directoryPath: string } & (
  | { action: "add" | "remove" }
  | { action: "toggle"; flag: (typeof POLICY_FLAGS)[number]["flag"]; isAllowed: boolean }
);

const DEFAULT_FLAGS = { images: false, documents: false, videos: false };

/** The policy that would apply to the directory if it had none of its own. */
export function findInheritedPolicy(
  policies: DirectorySharePolicy[],
  directoryPath: string,
): DirectorySharePolicy | undefined {
  const otherPolicies = policies.filter((policy) => policy.directoryPath !== directoryPath);
  return findNearestPolicy(otherPolicies, directoryPath);
}

export function appliesToSubdirectories(policy: DirectorySharePolicy): boolean {
  return findNearestPolicy([policy], joinPath(policy.directoryPath, "subdirectory")) !== undefined;
}

/** A new policy starts with the flags that its directory inherits, so adding changes nothing yet. */
export function applyPolicyEdit(
  policies: DirectorySharePolicy[],
  edit: PolicyEdit,
): DirectorySharePolicy[] {
  const { directoryPath } = edit;
  switch (edit.action) {
    case "add": {
      const flags = findInheritedPolicy(policies, directoryPath) ?? DEFAULT_FLAGS;
      return uniqBy([...policies, { ...flags, directoryPath }], (policy) => policy.directoryPath);
    }
    case "remove":
      return policies.filter((policy) => policy.directoryPath !== directoryPath);
    case "toggle":
      return policies.map((policy) =>
        policy.directoryPath === directoryPath
          ? { ...policy, [edit.flag]: edit.isAllowed }
          : policy,
      );
  }
}
