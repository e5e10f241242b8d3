#!/usr/bin/env bash
# Replaces the two server processes with the checked-out release, one at a time. If the first one
# does not start, the script stops and the other keeps serving.
set -euo pipefail
cd "$(dirname "$0")"

# A process opens its metrics port only after it has accepted its settings and the schema.
replace_service() {
  local service=$1 metrics_port=$2
  docker compose up --detach --no-deps "$service"
  curl --fail --silent --show-error --output /dev/null --retry 30 --retry-delay 1 --retry-all-errors \
    "http://127.0.0.1:$metrics_port/metrics"
}

docker compose build
replace_service server-2 9091
replace_service server 9090
