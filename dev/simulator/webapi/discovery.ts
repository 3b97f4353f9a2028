import { createSuccess } from "../http/response.ts";
import type { AnonymousApi, ApiDeclaration } from "./api.ts";

function matchesQuery(name: string, query: string): boolean {
  return query === "all" || query === name || (query.endsWith(".") && name.startsWith(query));
}

function describeApi({ path, versions, requestFormat }: ApiDeclaration): object {
  return { maxVersion: versions[1], minVersion: versions[0], path, requestFormat };
}

/** `SYNO.API.Info` at `path`. It lists itself and `apis`. */
export function createDiscoveryApi(path: string, apis: ApiDeclaration[]): AnonymousApi {
  const declaration: ApiDeclaration = { name: "SYNO.API.Info", path, versions: [1, 1] };
  return {
    ...declaration,
    access: "anonymous",
    methods: {
      query: ({ parameters }) => {
        const queries = parameters.getStringList("query", ["all"]);
        const entries = [declaration, ...apis]
          .filter((api) => queries.some((query) => matchesQuery(api.name, query)))
          .map((api) => [api.name, describeApi(api)]);
        return createSuccess(Object.fromEntries(entries));
      },
    },
  };
}
