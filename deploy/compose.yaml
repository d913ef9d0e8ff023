# Not run by this project's tests. From a checkout: DOMAIN=goods.example docker compose -f deploy/compose.yaml up -d
name: free-goods

services:
  server:
    build: { context: .., dockerfile: deploy/Dockerfile }
    restart: unless-stopped
    env_file: [{ path: ../.env, required: false }]
    environment:
      PUBLIC_URL: https://${DOMAIN:?name the domain that users open}
      TRUST_PROXY: 172.30.0.0/24
    volumes: [data:/data, backups:/backups]
  proxy:
    image: caddy:2
    restart: unless-stopped
    environment: { DOMAIN: "${DOMAIN}", UPSTREAM: "server:3000" }
    ports: ["80:80", "443:443"]
    volumes: ["./Caddyfile:/etc/caddy/Caddyfile:ro", certificates:/data]

networks:
  default:
    ipam: { config: [{ subnet: 172.30.0.0/24 }] }

volumes: { data: {}, backups: {}, certificates: {} }
