import { ConnectionError, isConnectionErrorCode, type ServerAddress } from "@homebay/shared";
import { getServices } from "../services/services.ts";

/**
 * Returns the fingerprint that the user must trust before any request goes to `address`, or null
 * when none is needed: the system trusts the certificate, or the address uses HTTP.
 */
export async function findFingerprintToPin({
  host,
  port,
  useHttps,
}: ServerAddress): Promise<string | null> {
  if (!useHttps) return null;
  try {
    const { sha256, isSystemTrusted } = await getServices().nasProxy.probeCertificate(host, port);
    return isSystemTrusted ? null : sha256;
  } catch (error) {
    const { code } = error as { code?: unknown };
    throw isConnectionErrorCode(code) ? new ConnectionError(code) : error;
  }
}
