# Not yet run with Docker. Put POSTGRES_PASSWORD (letters and digits) and the settings from
# docs/operating.md in .env, and an HTTPS proxy in front of port 3000.
services:
  cafe:
    build: .
    env_file: .env
    environment:
      DATABASE_URL: postgres://cafe:${POSTGRES_PASSWORD:?}@database/cafe
      # A proxy on the host arrives from this network's gateway.
      TRUSTED_PROXIES: 172.28.0.1
    ports: ["127.0.0.1:3000:3000"]
    depends_on:
      database: { condition: service_healthy }
    restart: unless-stopped
    stop_grace_period: 30s

  database:
    image: postgres:17
    environment:
      POSTGRES_USER: cafe
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes: ["database:/var/lib/postgresql/data"]
    healthcheck:
      test: ["CMD", "pg_isready", "--host=127.0.0.1", "--username=cafe"]
      interval: 5s
    restart: unless-stopped

networks:
  default:
    ipam:
      config: [{ subnet: 172.28.0.0/24, gateway: 172.28.0.1 }]

volumes:
  database:
