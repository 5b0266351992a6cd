#!/bin/sh
# An Xcode build phase. Fails a release build whose environment is incomplete; docs/releasing.md describes the variables.
set -eu

[ "$CONFIGURATION" = Debug ] && exit 0

case "${SIXFOLD_API_URL:-}" in
  https://?*) ;;
  *)
    echo "error: SIXFOLD_API_URL must be an https URL, received '${SIXFOLD_API_URL:-}'" >&2
    exit 1
    ;;
esac

if [ "$PLATFORM_NAME" = iphoneos ] && [ -z "${DEVELOPMENT_TEAM:-}" ]; then
  echo "error: a release build for a device needs SIXFOLD_APPLE_TEAM_ID" >&2
  exit 1
fi
