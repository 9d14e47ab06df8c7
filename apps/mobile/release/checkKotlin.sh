#!/usr/bin/env bash
# Usage: checkKotlin.sh lint|test
# Needs no Android SDK: ktlint parses all Kotlin, and the dictation core has no Android imports.
set -euo pipefail
cd "$(dirname "$0")/../android"

require_available() {
  local name=$1
  shift
  "$@" >/dev/null && return
  if [[ -n ${CI:-} ]]; then
    echo "$name is required in CI and was not found." >&2
    exit 1
  fi
  echo "Skipped: $name was not found. See apps/mobile/release/android.md."
  exit 0
}

# The launchers from conda-forge read CONDA_PREFIX, which only an activated environment sets.
run_tool() {
  CONDA_PREFIX=$(dirname "$(command -v "$1")")/.. "$@"
}

run_lint() {
  require_available ktlint command -v ktlint
  run_tool ktlint 'app/src/**/*.kt'
}

run_tests() {
  local junit_jar=${JUNIT_JAR:-/usr/share/java/junit4.jar}
  local package_path=java/com/tolka/app/dictation/core
  local output_directory=build/dictation-core
  require_available kotlinc command -v kotlinc
  require_available "JUnit 4 (JUNIT_JAR=$junit_jar)" test -f "$junit_jar"

  rm -rf "$output_directory"
  run_tool kotlinc -Werror -classpath "$junit_jar" -include-runtime -d "$output_directory/tests.jar" \
    "app/src/main/$package_path" "app/src/test/$package_path"

  local test_classes=()
  for test_file in "app/src/test/$package_path"/*Test.kt; do
    test_classes+=("com.tolka.app.dictation.core.$(basename "$test_file" .kt)")
  done
  java -classpath "$output_directory/tests.jar:$junit_jar" org.junit.runner.JUnitCore "${test_classes[@]}"
}

case ${1:-} in
  lint) run_lint ;;
  test) run_tests ;;
  *)
    echo "Usage: $0 lint|test" >&2
    exit 2
    ;;
esac
