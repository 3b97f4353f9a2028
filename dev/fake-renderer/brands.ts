export type RendererBrand = "generic" | "xiaomi" | "samsung" | "lg";

/** The deviations that owners and other control points have reported for a brand. */
export interface RendererQuirks {
  /** As written in the description. */
  controlUrl: string;
  hasUrlBase?: boolean;
  isFirstDescriptionEmpty?: boolean;
  rejectsConcurrentRequests?: boolean;
  rejectsEntitiesInMetadata?: boolean;
  dropsPlayAfterEnd?: boolean;
  headRequestCount?: number;
  requiresStopBeforeUri?: boolean;
  requiresMatchingMimeType?: boolean;
  requiresDlnaHeadersToSeek?: boolean;
}

export const QUIRKS_BY_BRAND: Record<RendererBrand, RendererQuirks> = {
  generic: { controlUrl: "/upnp/control/AVTransport" },
  xiaomi: { controlUrl: "_urn:schemas-upnp-org:service:AVTransport_control", hasUrlBase: true },
  samsung: {
    controlUrl: "/upnp/control/AVTransport1",
    isFirstDescriptionEmpty: true,
    rejectsConcurrentRequests: true,
    rejectsEntitiesInMetadata: true,
    dropsPlayAfterEnd: true,
    headRequestCount: 2,
    requiresDlnaHeadersToSeek: true,
  },
  lg: {
    controlUrl: "/AVTransport/control.xml",
    requiresStopBeforeUri: true,
    requiresMatchingMimeType: true,
    requiresDlnaHeadersToSeek: true,
  },
};
