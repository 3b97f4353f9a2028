export { CertificateChangedScreen as default } from "../src/features/servers/index.ts";
