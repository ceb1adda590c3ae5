#!/bin/bash
# Xcode build phase: writes the settings of the build environment into the built Info.plist.
# The defaults serve debug builds; prepare-release.sh rejects a release build that lacks a setting.
set -euo pipefail

set_value() { plutil -replace "$1" -string "$2" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"; }

app_version=$(cd "$SRCROOT/.." && "$NODE_BINARY" --print 'require("./package.json").version')

set_value CFBundleShortVersionString "$app_version"
set_value CFBundleVersion "${ZALAZ_BUILD_NUMBER:-1}"
set_value ZalazBackendUrl "${ZALAZ_BACKEND_URL:-http://localhost:3000}"
set_value ZalazMapsApiKey "${ZALAZ_IOS_MAPS_KEY:-unset}"
