# shellcheck shell=bash
# Throwaway servers for the tests, under $scratch. Each function exports the settings that they read.

free_port() {
  node -e 'const s = net.createServer().listen(0, "127.0.0.1", () => (console.log(`${s.address().port}`), s.close()))'
}

postgres_bin() { find /usr/lib/postgresql/*/bin -name initdb -printf '%h\n' 2>/dev/null | sort -V | tail -1; }

# PostgreSQL refuses to run as root.
as_postgres() { (cd / && runuser -u postgres -- "$(postgres_bin)/$1" "${@:2}"); }

start_postgres() {
  local port data=$scratch/postgres
  port=$(free_port)
  install -d -o postgres "$data"
  as_postgres initdb --pgdata "$data" --auth trust --encoding UTF8 --locale C.UTF-8 --no-sync >/dev/null
  as_postgres pg_ctl start --pgdata "$data" --log "$data/log" --silent \
    --options "-p $port -k $data -c listen_addresses=127.0.0.1 -c fsync=off"
  # Not a superuser, like the account that a careful host gives the server.
  as_postgres psql --host "$data" --port "$port" --quiet --command 'create role folds login createdb createrole'
  export TEST_DATABASE_URL=postgres://folds@127.0.0.1:$port/postgres
}

start_s3() {
  local service port ports=() data=$scratch/s3
  for service in master volume filer s3; do
    port=$(free_port)
    ports+=("-$service.port=$port" "-$service.port.grpc=$(free_port)")
  done
  export TEST_S3_ENDPOINT=http://127.0.0.1:$port TEST_S3_ACCESS_KEY_ID=folds
  export TEST_S3_SECRET_ACCESS_KEY=$RANDOM$RANDOM$RANDOM
  mkdir "$data"
  AWS_ACCESS_KEY_ID=$TEST_S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$TEST_S3_SECRET_ACCESS_KEY \
    weed server -dir="$data" -ip=127.0.0.1 -ip.bind=127.0.0.1 -s3 -s3.port.iceberg=0 "${ports[@]}" \
    -master.telemetry=false -master.volumeSizeLimitMB=64 -volume.max=200 -volume.minFreeSpace=64MiB \
    >"$data/log" 2>&1 &
  s3_pid=$!
  curl --silent --output /dev/null --retry 60 --retry-delay 1 --retry-connrefused "$TEST_S3_ENDPOINT" ||
    { tail "$data/log" && false; }
}

stop_services() {
  if [ -n "${s3_pid:-}" ]; then { kill -KILL "$s3_pid" && wait "$s3_pid"; } 2>/dev/null || true; fi
  if [ -f "$scratch/postgres/postmaster.pid" ]; then
    as_postgres pg_ctl stop --pgdata "$scratch/postgres" --mode immediate --silent
  fi
}
