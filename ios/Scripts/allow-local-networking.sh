#!/bin/sh
# Lets a Debug build reach Metro and the development server over HTTP.
# Info.plist has no App Transport Security exception, so other builds require HTTPS.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
