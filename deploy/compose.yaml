name: crewline

x-server: &server
  build: ../server
  env_file: .env
  environment:
    DATABASE_URL: postgresql://crewline:${POSTGRES_PASSWORD:?}@postgres/crewline
    REDIS_URL: redis://redis:6379/0
    PUBLIC_URL: https://${DOMAIN:?}
    # The API publishes no port, so only the proxy can set the forwarded headers.
    FORWARDED_ALLOW_IPS: '*'
  volumes:
    - files:/var/lib/crewline/files
  restart: unless-stopped
  depends_on:
    migrate: { condition: service_completed_successfully }
    redis: { condition: service_started }

services:
  proxy:
    image: caddy:2
    command: caddy reverse-proxy --from ${DOMAIN:?} --to api:8000
    ports: ['80:80', '443:443']
    volumes:
      - certificates:/data
    restart: unless-stopped

  migrate:
    <<: *server
    command: crewline migrate
    restart: 'no'
    depends_on:
      postgres: { condition: service_healthy }

  api:
    <<: *server

  worker:
    <<: *server
    command: celery --app=crewline.worker worker --pool=threads --concurrency=8

  beat:
    <<: *server
    command: celery --app=crewline.worker beat --scheduler=celery.beat:Scheduler

  telegram:
    <<: *server
    command: crewline poll-telegram
    profiles: [telegram]

  postgres:
    image: postgres:17
    environment:
      POSTGRES_USER: crewline
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: pg_isready --host 127.0.0.1 --username crewline
      interval: 5s
    restart: unless-stopped

  redis:
    image: redis:7
    command: redis-server --save ''
    restart: unless-stopped

volumes:
  certificates:
  database:
  files:
