# Build from the repository root; see docs/companion.md.
# Alpine, because Node supports DSM 6.2's 3.10 kernel only with musl.
FROM node:22-alpine AS build
# better-sqlite3 is compiled where its prebuilt binary cannot be downloaded.
RUN apk add --no-cache g++ make python3
WORKDIR /build
COPY package.json package-lock.json tsconfig.base.json ./
COPY packages/shared packages/shared
COPY packages/dsm packages/dsm
COPY packages/companion packages/companion
RUN npm ci --workspace @homebay/companion --ignore-scripts --no-audit
RUN npm run build --workspace @homebay/companion
RUN npm ci --workspace @homebay/companion --omit=dev --no-audit

FROM node:22-alpine
RUN apk add --no-cache ffmpeg poppler-data poppler-utils
WORKDIR /app
COPY --from=build /build/node_modules node_modules
COPY --from=build /build/packages/companion/package.json ./
COPY --from=build /build/packages/companion/dist dist
ENV NODE_ENV=production
VOLUME /data
CMD ["node", "dist/main.js"]
