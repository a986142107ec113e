# shellcheck shell=bash
# Runs the steps in order, with at most one more beside them to use the cores that they leave idle.

heading() { printf '\n== %s (at %d s)\n' "$1" "$SECONDS"; }

set -o errtrace
trap '[ "$BASHPID" != $$ ] || heading "FAILED: ${current:-}"' ERR

# step TITLE COMMAND…
step() {
  current=$1
  heading "$current"
  "${@:2}"
}

# aside TITLE COMMAND…: starts it at a low priority, so that it gives way to the tests.
aside() {
  aside_title=$1
  # Job control gives it a process group, through which all that it starts can be stopped.
  set -m
  (
    renice -n 10 -p "$BASHPID" >/dev/null
    "${@:2}"
  ) </dev/null &>"$scratch/aside" &
  aside_pid=$!
  set +m
}

# Waits for the step aside, prints what it said, and fails if it did.
await_aside() {
  local status=0
  wait "$aside_pid" || status=$?
  aside_pid=
  step "$aside_title" cat "$scratch/aside"
  [ "$status" = 0 ]
}

stop_aside() { [ -z "${aside_pid:-}" ] || kill -- "-$aside_pid" 2>/dev/null || true; }
