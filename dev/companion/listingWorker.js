// A worker thread does not inherit the TypeScript loader of tsx or Jest.
require("tsx/cjs");
require("@homebay/companion/src/listingWorker.ts");
