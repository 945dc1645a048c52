# Untested: no Docker engine has run this file. A live server, with its settings in .env.
# For Postgres, set POSTGRES_PASSWORD and TRG_DATABASE_URL=postgres://guardian:PASSWORD@postgres/guardian there,
# and add `--profile postgres`. The app stores' key files need a volume of their own.
services:
  guardian:
    build: .
    command: serve --live
    env_file: .env
    environment:
      TRG_HOST: 0.0.0.0
      TRG_PORT: 8080
      TRG_DATA_DIR: /data
    # For a reverse proxy on this machine, which adds HTTPS.
    ports: ['127.0.0.1:8080:8080']
    volumes: ['data:/data']
    restart: unless-stopped
    stop_grace_period: 30s
    depends_on:
      postgres: { condition: service_healthy, required: false }

  postgres:
    image: postgres:15
    profiles: [postgres]
    environment:
      POSTGRES_USER: guardian
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:-}
    volumes: ['postgres:/var/lib/postgresql/data']
    restart: unless-stopped
    healthcheck:
      # Over TCP, since the image's first-run server answers on the socket alone and then stops.
      test: pg_isready -h 127.0.0.1 -U guardian
      interval: 2s

volumes:
  data:
  postgres:
