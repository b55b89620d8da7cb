ARG NODE_VERSION=24

# This image has the compiler that the SQLite driver may need.
# `npm run test:install` runs this stage's RUN lines outside Docker, so keep each on one line.
FROM node:${NODE_VERSION}-bookworm AS build
ENV PRODUCT=/opt/virtual-queue-counter
WORKDIR /source
COPY . .
RUN mkdir -p "$PRODUCT" && npm pack --pack-destination "$PRODUCT"
RUN npm install --global --prefix "$PRODUCT" --allow-scripts=better-sqlite3 "$PRODUCT"/*.tgz && rm "$PRODUCT"/*.tgz

FROM node:${NODE_VERSION}-bookworm-slim
COPY --from=build /opt/virtual-queue-counter /usr/local
ENV HOST=0.0.0.0 PORT=3000 DATA_DIR=/data
RUN install --directory --owner=node --group=node --mode=700 "$DATA_DIR"
USER node
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["virtual-queue-counter"]
CMD ["serve"]
