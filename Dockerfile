# Not yet built or run with Docker. The tarball that it installs is tested.
FROM node:24-slim AS build
WORKDIR /source
COPY . .
RUN npm ci && npm pack --pack-destination /tmp

FROM node:24-slim
RUN --mount=from=build,source=/tmp,target=/built \
    npm install --global /built/hospital-cafe-*.tgz && npm cache clean --force
USER node
ENV HOST=0.0.0.0
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch('http://127.0.0.1:3000/api/ready').then((r) => process.exit(r.ok ? 0 : 1))"]
ENTRYPOINT ["hospital-cafe"]
CMD ["serve"]
