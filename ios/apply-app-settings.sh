#!/bin/bash
# An Xcode build phase: validates the server address and copies the version from package.json.
set -euo pipefail

if [[ "$CONFIGURATION" == Release && "${SITEROLL_SERVER_URL:-}" != https://* ]]; then
  echo "error: A release build needs SITEROLL_SERVER_URL to start with https://" >&2
  exit 1
fi

version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
IFS=. read -r major minor patch <<<"$version"

info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
plutil -replace CFBundleShortVersionString -string "$version" "$info_plist"
plutil -replace CFBundleVersion -string "$((major * 10000 + minor * 100 + patch))" "$info_plist"
