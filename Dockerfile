# Untested: no Docker engine has built this file.
FROM node:22-bookworm AS build
WORKDIR /app
COPY . .
RUN make build && npm prune --omit=dev --ignore-scripts

FROM node:22-bookworm-slim
# pg_dump, for `risk-guardian backup` on Postgres. Its version is that of the server in compose.yaml.
RUN apt-get update && apt-get install -y --no-install-recommends postgresql-client-15 && rm -rf /var/lib/apt/lists/*
WORKDIR /app
COPY --from=build /app/package.json ./
COPY --from=build /app/node_modules node_modules
COPY --from=build /app/dist dist
RUN ln -s /app/dist/cli.js /usr/local/bin/risk-guardian && install -d -o node -g node -m 700 /data
USER node
ENV NODE_ENV=production TRG_HOST=0.0.0.0 TRG_DATA_DIR=/data
VOLUME /data
EXPOSE 8080
HEALTHCHECK --start-period=30s CMD ["node", "-e", "fetch('http://127.0.0.1:8080/healthz').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["risk-guardian"]
CMD ["serve"]
