#!/bin/sh
# Makes sure that the browser tests have a Chromium: TRG_CHROMIUM, one on PATH, or else the system's package.
set -eu

[ -z "${TRG_CHROMIUM:-}" ] || exit 0
for name in chromium chromium-browser google-chrome; do
  if command -v "$name" >/dev/null; then exit 0; fi
done

if [ "$(id -u)" = 0 ] && command -v apt-get >/dev/null; then
  echo "Installing Chromium from the system's packages"
  if apt-get update -qq && DEBIAN_FRONTEND=noninteractive apt-get install -y -qq chromium >/dev/null; then exit 0; fi
fi

echo "The browser tests need Chromium. Install it (on Debian: sudo apt-get install chromium)," >&2
echo "or set TRG_CHROMIUM to the executable of a Chromium or Chrome that you have." >&2
exit 1
