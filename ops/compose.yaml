# Production deployment on one host. See docs/operation.md.
name: akuhire

x-service: &service
  restart: unless-stopped
  # Unlike the default driver, this one rotates its files.
  logging:
    driver: local

services:
  proxy:
    <<: *service
    image: caddy:2
    environment:
      DOMAIN: ${DOMAIN:?}
      SERVER_ADDRESSES: server:8080 server-2:8080
    ports:
      - '80:80'
      - '443:443'
    volumes:
      - ./Caddyfile:/etc/caddy/Caddyfile:ro
      - certificates:/data

  # Either of the two servers can be the active one. upgrade.sh replaces them in turn.
  server: &server
    <<: *service
    build: ../server
    environment:
      DATABASE_URL: postgres://akuhire:${POSTGRES_PASSWORD:?}@postgres:5432/akuhire
      VALHALLA_URL: http://valhalla:8002
      JWT_SECRET: ${JWT_SECRET:?}
      OPERATOR_API_KEY: ${OPERATOR_API_KEY:?}
      PASSENGER_API_KEY: ${PASSENGER_API_KEY:?}
      ON_CALL_PHONE: ${ON_CALL_PHONE:?}
      SMS_GATEWAY_URL: ${SMS_GATEWAY_URL:?}
      SMS_GATEWAY_SUCCESS_PATTERN: ${SMS_GATEWAY_SUCCESS_PATTERN:?}
      SMS_GATEWAY_METHOD: ${SMS_GATEWAY_METHOD:-}
      SMS_GATEWAY_HEADER: ${SMS_GATEWAY_HEADER:-}
      SMS_GATEWAY_JSON_BODY: ${SMS_GATEWAY_JSON_BODY:-}
      SMS_GATEWAY_FORM_BODY: ${SMS_GATEWAY_FORM_BODY:-}
      METRICS_ADDRESS: ':9090'
      TRUSTED_PROXIES: &subnet 172.28.0.0/24
    ports:
      - '127.0.0.1:9090:9090'
    volumes:
      - photos:/photos
      # Holds large uploads in progress, which a tmpfs would keep in memory.
      - /tmp
    read_only: true
    cap_drop: [ALL]
    security_opt: ['no-new-privileges:true']
    depends_on:
      postgres:
        condition: service_healthy

  server-2:
    <<: *server
    ports:
      - '127.0.0.1:9091:9090'
    depends_on: [server]

  postgres:
    <<: *service
    image: postgres:15
    environment:
      POSTGRES_USER: akuhire
      POSTGRES_PASSWORD: ${POSTGRES_PASSWORD:?}
    volumes:
      - database:/var/lib/postgresql/data
    healthcheck:
      test: [CMD, pg_isready, --host=127.0.0.1, --username=akuhire]
      interval: 5s
      retries: 12

  valhalla:
    <<: *service
    image: ghcr.io/valhalla/valhalla-scripted:3.9.2
    environment:
      tile_urls: https://download.geofabrik.de/asia/sri-lanka-latest.osm.pbf
    volumes:
      - road-tiles:/custom_files

networks:
  default:
    ipam:
      config:
        - subnet: *subnet

volumes:
  certificates:
  database:
  photos:
  road-tiles:
