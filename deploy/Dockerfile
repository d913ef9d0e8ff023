# Not run by this project's tests. Build from a checkout: docker build -f deploy/Dockerfile .
FROM node:24-bookworm AS build
WORKDIR /source
COPY . .
RUN npm run -s build && npm pack --pack-destination /tmp
WORKDIR /opt/free-goods
RUN echo '{ "allowScripts": { "better-sqlite3": true } }' > package.json && npm install /tmp/free-goods-*.tgz

FROM node:24-bookworm-slim
COPY --from=build /opt/free-goods /opt/free-goods
RUN install -d -o node -g node -m 700 /data /backups
ENV PATH=/opt/free-goods/node_modules/.bin:$PATH HOST=0.0.0.0 DATA_DIR=/data
USER node
WORKDIR /data
VOLUME /data
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/health').then(({ ok }) => process.exit(ok ? 0 : 1))"]
ENTRYPOINT ["free-goods"]
CMD ["serve"]
