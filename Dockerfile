FROM node:22-bookworm-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm run build && npm pack --pack-destination /tmp

FROM node:22-bookworm-slim
COPY --from=build /tmp/arena-*.tgz /tmp/
RUN npm install --global --ignore-scripts /tmp/arena-*.tgz \
  && rm /tmp/arena-*.tgz \
  && install -d -o node -g node /data
USER node
ENV ARENA_DATA_DIR=/data HOST=0.0.0.0 PORT=4000
VOLUME /data
EXPOSE 4000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:4000/health').then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["arena"]
CMD ["serve"]
