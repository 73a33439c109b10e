# Put POSTGRES_PASSWORD (letters and digits) and the server's settings in .env: see docs/operations.md.
services:
  arena:
    build: .
    restart: unless-stopped
    env_file: .env
    environment:
      DATABASE_URL: postgres://arena:${POSTGRES_PASSWORD:?Set it in .env}@database/arena
    ports:
      - 127.0.0.1:4000:4000
    volumes:
      - media:/data
    stop_grace_period: 45s
    depends_on:
      database:
        condition: service_healthy
  database:
    image: postgres:17
    shm_size: 256mb
    restart: unless-stopped
    environment:
      POSTGRES_USER: arena
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?Set it in .env}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready -h 127.0.0.1 -U arena
      interval: 3s
      retries: 20
volumes:
  media:
  database:
