# DOMAIN=door.example.com OWNERS=you@example.com docker compose up --detach --build
#
# Caddy and the server use the host's network, so that they see each guest's own address.
# Docker's port forwarding can hide it, and the server's limits count by address.
name: virtual-queue-counter

services:
  server:
    build: .
    restart: unless-stopped
    network_mode: host
    environment:
      HOST: 127.0.0.1
      TRUST_PROXY: 127.0.0.1
      PUBLIC_URL: https://${DOMAIN:?Set DOMAIN to a name that points at this machine}
      OWNERS: ${OWNERS:?Set OWNERS to your email}
      SMTP_URL: ${SMTP_URL:-}
      MAIL_FROM: ${MAIL_FROM:-}
    ulimits:
      nofile: 262144
    volumes:
      - data:/data

  backup:
    build: .
    restart: unless-stopped
    init: true
    network_mode: none
    entrypoint: [sh, -c]
    command:
      - while :; do virtual-queue-counter backup /data/backups --keep 14; sleep 1d; done
    healthcheck:
      disable: true
    depends_on:
      server:
        condition: service_healthy
    volumes:
      - data:/data

  caddy:
    image: caddy:2
    restart: unless-stopped
    network_mode: host
    ulimits:
      nofile: 262144
    configs:
      - source: caddyfile
        target: /etc/caddy/Caddyfile
    volumes:
      - certificates:/data

configs:
  caddyfile:
    content: |
      ${DOMAIN} {
        header Strict-Transport-Security max-age=31536000
        reverse_proxy 127.0.0.1:3000
        handle_errors {
          respond "The server is not answering. Try again in a moment." 502
        }
      }

volumes:
  data:
  certificates:
