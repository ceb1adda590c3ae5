# Build from the repository root: docker build -f backend/Dockerfile -t zalaz-backend .
FROM node:24-slim
ENV NODE_ENV=production HOST=0.0.0.0 PORT=3000
WORKDIR /app

COPY package.json package-lock.json ./
COPY backend/package.json backend/
# The root postinstall script patches packages of the phone app, which are not installed here.
RUN npm ci --workspace backend --omit=dev --ignore-scripts && npm cache clean --force

COPY contracts contracts
COPY backend/migrations backend/migrations
COPY backend/src backend/src

USER node
EXPOSE 3000
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT}/health/live`).then(response => process.exit(response.ok ? 0 : 1))"]
CMD ["node", "--import", "tsx", "backend/src/main.ts"]
