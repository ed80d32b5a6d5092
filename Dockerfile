# The full image has the compiler that SQLite needs where it has no prebuilt binary.
FROM node:22-bookworm AS build
WORKDIR /source
COPY . .
RUN npm pack --pack-destination /tmp \
 && npm install --global --prefix /opt/junk-market /tmp/junk-market-*.tgz

FROM node:22-bookworm-slim
COPY --from=build /opt/junk-market /opt/junk-market
RUN install --directory --owner node --group node --mode 700 /srv/junk-market
ENV PATH=/opt/junk-market/bin:$PATH LISTEN_ADDRESS=0.0.0.0 PORT=3000
USER node
WORKDIR /srv/junk-market
VOLUME /srv/junk-market
EXPOSE 3000
HEALTHCHECK CMD ["node", "--eval", "fetch(`http://127.0.0.1:${process.env.PORT}/healthz`).then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["junk-market"]
