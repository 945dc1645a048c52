#!/bin/sh
# usage: ensure-installed.sh PACKAGE PROGRAM...
# Installs a Debian package that the tests need, unless one of the programs is already on PATH.
set -eu
package=$1
shift

for program in "$@"; do
  if command -v "$program" >/dev/null; then exit 0; fi
done

if [ "$(id -u)" = 0 ] && command -v apt-get >/dev/null; then
  echo "Installing $package from the system's packages"
  # One source that cannot be reached fails the update, though the others may have the package.
  apt-get update -qq || true
  export DEBIAN_FRONTEND=noninteractive
  if apt-get install -y -qq --no-install-recommends "$package" >/dev/null; then exit 0; fi
fi

echo "The tests need $1 on PATH. Install it (on Debian: sudo apt-get install $package)." >&2
exit 1
