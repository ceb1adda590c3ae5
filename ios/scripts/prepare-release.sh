#!/bin/bash
# Xcode build phase: validates the release settings and builds the boundary data.
set -euo pipefail

if [ "$CONFIGURATION" != Debug ]; then
  cd "$SRCROOT/.."
  "$NODE_BINARY" --import tsx scripts/prepare-release/main.ts ios
fi
