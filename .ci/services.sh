# Starts MySQL, Redis, MinIO and Mailpit from $SERVICES_PREFIX on free loopback
# ports, exports their addresses, and stops them when the shell exits.

service_pids=()

find_free_port() {
  node -e 'const s = require("net").createServer().listen(0, "127.0.0.1", () => {
    process.stdout.write(String(s.address().port));
    s.close();
  })'
}

# Usage: start_service PORT PROGRAM ARGUMENT...
start_service() {
  local port=$1 program=$2
  shift 2
  "$SERVICES_PREFIX/bin/$program" "$@" >"$data_directory/$program.log" 2>&1 &
  service_pids+=($!)
  for _ in $(seq 240); do
    if (: </dev/tcp/127.0.0.1/"$port") 2>/dev/null; then
      return
    fi
    sleep 0.5
  done
  echo "$program did not listen on port $port within 120 s" >&2
  cat "$data_directory/$program.log" >&2
  return 1
}

stop_services() {
  kill "${service_pids[@]}" 2>/dev/null || true
  wait
  rm -rf "$data_directory"
}

start_services() {
  data_directory=$(mktemp -d)
  trap stop_services EXIT
  local port
  local mysql_options=(--no-defaults --user="$(id -un)" --datadir="$data_directory/mysql")

  port=$(find_free_port)
  "$SERVICES_PREFIX/bin/mysqld" "${mysql_options[@]}" --initialize-insecure
  # The data is disposable, so commits need not wait for the disk.
  start_service "$port" mysqld "${mysql_options[@]}" --bind-address=127.0.0.1 \
    --port="$port" --socket="$data_directory/mysql.sock" --mysqlx=OFF \
    --skip-log-bin --innodb-flush-log-at-trx-commit=0 --max-connections=500
  export DATABASE_URL="mysql://root@127.0.0.1:$port/treadle"

  port=$(find_free_port)
  start_service "$port" redis-server --bind 127.0.0.1 --port "$port" \
    --save '' --dir "$data_directory"
  export REDIS_URL="redis://127.0.0.1:$port"

  port=$(find_free_port)
  export S3_ACCESS_KEY_ID=treadle-ci S3_SECRET_ACCESS_KEY=treadle-ci-secret
  MINIO_UPDATE=off MINIO_BROWSER=off MINIO_ROOT_USER=$S3_ACCESS_KEY_ID \
    MINIO_ROOT_PASSWORD=$S3_SECRET_ACCESS_KEY \
    start_service "$port" minio server --address "127.0.0.1:$port" "$data_directory/minio"
  export S3_ENDPOINT="http://127.0.0.1:$port"

  port=$(find_free_port)
  local mail_api_port
  mail_api_port=$(find_free_port)
  start_service "$port" mailpit --disable-version-check --smtp-disable-rdns \
    --smtp "127.0.0.1:$port" --listen "127.0.0.1:$mail_api_port"
  export SMTP_URL="smtp://127.0.0.1:$port"
  export MAILPIT_URL="http://127.0.0.1:$mail_api_port"
}
