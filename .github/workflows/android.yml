name: Android

on:
  push:
    branches: [main]
  pull_request:
  workflow_dispatch:

permissions:
  contents: read

concurrency:
  group: android-${{ github.ref }}
  cancel-in-progress: true

jobs:
  build:
    runs-on: ubuntu-latest
    timeout-minutes: 60
    env:
      APK_PATH: android/app/build/outputs/apk/release/app-release.apk
      EXPO_NO_TELEMETRY: 1
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 20
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
      - uses: gradle/actions/setup-gradle@v5

      - run: npm ci
      - run: npx expo prebuild --platform android --no-install
      - name: Build the release APK, signed with the debug key
        working-directory: android
        run: ./gradlew :app:assembleRelease -PreactNativeArchitectures=arm64-v8a

      - name: Check the merged manifest for network and gallery permissions
        run: |
          "$ANDROID_HOME/cmdline-tools/latest/bin/apkanalyzer" manifest permissions "$APK_PATH" > permissions.txt
          cat permissions.txt
          if grep -E 'INTERNET|EXTERNAL_STORAGE|READ_MEDIA_|ACCESS_MEDIA_LOCATION' permissions.txt; then
            echo '::error::The release APK requests a blocked permission.'
            exit 1
          fi

      - uses: actions/upload-artifact@v6
        with:
          name: clearpost-android
          path: ${{ env.APK_PATH }}
          if-no-files-found: error
